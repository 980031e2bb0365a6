import { LANGUAGES } from '@shift-staff/core/shared/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chips,
  MenuGroup,
  MenuRow,
  PageHeader,
  Screen,
} from '@/components/kit';
import { useMe } from '@/contexts/AccountContext';
import { useChangeUser, useSignOut } from '@/hooks/useAccount';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useMe();
  const changeUser = useChangeUser();
  const signOut = useSignOut();
  return (
    <Screen header={<PageHeader title={t('account.settings')} />}>
      <Card>
        <Chips
          showLabel
          label={t('account.language')}
          value={user.ui_lang}
          onChange={(ui_lang) => changeUser.mutate({ ui_lang })}
          options={LANGUAGES.map((value) => ({
            value,
            label: t(`common.languages.${value}`),
          }))}
        />
      </Card>
      <MenuGroup>
        <MenuRow
          danger
          icon="log-out"
          title={t('account.signOut')}
          trailing={null}
          onPress={() => void signOut()}
        />
      </MenuGroup>
    </Screen>
  );
}
