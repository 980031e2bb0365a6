import {
  formatInviteCode,
  normaliseInviteCode,
} from '@shift-staff/core/team/invite-code';
import { FREE_PLAN_MEMBERS, type Role } from '@shift-staff/core/team/roles';
import type { CreatedInvite } from '@shift-staff/core/team/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chips,
  ErrorNote,
  IconButton,
  Note,
  Row,
  Sheet,
  Stack,
  Text,
} from '@/components/kit';
import { showError, showToast } from '@/contexts/feedback';
import { useWorkplace } from '@/contexts/WorkplaceContext';
import { useFormat } from '@/hooks/useFormat';
import { useCreateInvite } from '@/hooks/useTeamSetup';
import { CAN_SHARE_TEXT, copyText, shareText } from '@/services/shareText';
import { RADIUS, SPACE, themed } from '@/theme';

const INVITABLE: Role[] = ['staff', 'manager'];

function InviteCode({ invite }: { invite: CreatedInvite }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { location, membership } = useWorkplace();
  const code = formatInviteCode(normaliseInviteCode(invite.code));
  const date = format.date(format.dateOf(invite.expires_at));
  const message = t('setup.inviteMessage', {
    business: membership.business_name,
    location: location.name,
    code,
    date,
  });
  return (
    <>
      <Stack gap={SPACE.xs} style={styles.ticket}>
        <Text
          testID="invite-code"
          variant="title"
          selectable
          center
          style={styles.code}
        >
          {code}
        </Text>
        <Text variant="secondary" color="body" center>
          {t(`common.roles.${invite.role}`)} ·{' '}
          {t('setup.inviteValid', { date })}
        </Text>
      </Stack>
      {invite.plan_full && (
        <Note
          tone="warning"
          message={t('setup.planFull', { limit: FREE_PLAN_MEMBERS })}
        />
      )}
      <Row>
        <Button
          grow
          variant={CAN_SHARE_TEXT ? 'secondary' : 'primary'}
          icon="copy"
          label={t('setup.inviteCopy')}
          onPress={() =>
            copyText(code).then(
              () => showToast(t('setup.inviteCopied')),
              showError,
            )
          }
        />
        {CAN_SHARE_TEXT && (
          <Button
            grow
            icon="share"
            label={t('common.share')}
            onPress={() => shareText(message)}
          />
        )}
      </Row>
    </>
  );
}

function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { location, isOwner } = useWorkplace();
  const [role, setRole] = useState<Role>('staff');
  const create = useCreateInvite();
  return (
    <Sheet title={t('setup.invite')} onClose={onClose}>
      <Text color="body">
        {t('setup.inviteTo', { location: location.name })}
      </Text>
      {create.data ? (
        <>
          <InviteCode invite={create.data} />
          <Button
            variant="link"
            label={t('setup.inviteAnother')}
            onPress={create.reset}
          />
        </>
      ) : (
        <>
          {isOwner && (
            <Chips
              showLabel
              label={t('setup.inviteRole')}
              value={role}
              onChange={setRole}
              options={INVITABLE.map((value) => ({
                value,
                label: t(`common.roles.${value}`),
              }))}
            />
          )}
          <ErrorNote error={create.error} />
          <Button
            label={t('setup.inviteCreate')}
            busy={create.isPending}
            onPress={() => create.mutate(role)}
          />
        </>
      )}
    </Sheet>
  );
}

export function InviteButton(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        filled
        icon="user-plus"
        label={t('setup.invite')}
        onPress={() => setOpen(true)}
      />
      {open && <InviteSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themed((colors) => ({
  ticket: {
    padding: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inset,
  },
  code: { letterSpacing: 2 },
}));
