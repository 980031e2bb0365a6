import {
  formatInviteCode,
  normaliseInviteCode,
} from '@shift-staff/core/team/invite-code';
import type { Invite } from '@shift-staff/core/team/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuGroup, MenuRow } from '@/components/kit';
import { askToConfirm } from '@/contexts/feedback';
import { useFormat } from '@/hooks/useFormat';
import { useOpenInvites, useRevokeInvite } from '@/hooks/usePeople';

function InviteRow({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const revoke = useRevokeInvite();
  const code = formatInviteCode(normaliseInviteCode(invite.code));

  async function askToRevoke(): Promise<void> {
    const agreed = await askToConfirm({
      title: t('people.revokeTitle'),
      message: t('people.revokeMessage', { code }),
      confirmLabel: t('people.revoke'),
      cancelLabel: t('people.keep'),
      destructive: true,
    });
    if (agreed) revoke.mutate(invite.id);
  }

  return (
    <MenuRow
      title={code}
      detail={t('people.inviteDetail', {
        role: t(`common.roles.${invite.role}`),
        date: format.date(format.dateOf(invite.expires_at)),
      })}
      trailing={
        <Button
          variant="dangerLink"
          label={t('people.revoke')}
          accessibilityLabel={`${t('people.revoke')} ${code}`}
          busy={revoke.isPending}
          onPress={() => void askToRevoke()}
        />
      }
    />
  );
}

export function OpenInvites(): ReactElement | null {
  const { t } = useTranslation();
  const invites = useOpenInvites().data ?? [];
  if (invites.length === 0) return null;
  return (
    <MenuGroup label={t('people.invites')}>
      {invites.map((invite) => (
        <InviteRow key={invite.id} invite={invite} />
      ))}
    </MenuGroup>
  );
}
