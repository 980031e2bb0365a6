import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FoodSafetyRow } from '@/components/food-safety/FoodSafetyRow';
import { MyHoursRow } from '@/components/hours/MyHoursRow';
import {
  Avatar,
  Card,
  LargeHeader,
  MenuGroup,
  MenuRow,
  Row,
  Screen,
  Stack,
  Text,
} from '@/components/kit';
import { ReportsRow } from '@/components/reports/ReportsRow';
import {
  JoinRow,
  NewBusinessRow,
  SettingsRow,
} from '@/components/shell/AccountRows';
import { LocationSwitcher } from '@/components/shell/LocationSwitcher';
import { ChecklistsRow } from '@/components/tasks/ChecklistsRow';
import { useMe } from '@/contexts/AccountContext';
import { useWorkplace } from '@/contexts/WorkplaceContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useMe();
  const { role, isManager, isOwner } = useWorkplace();
  return (
    <Screen
      header={
        <LargeHeader
          title={t('common.tabs.More')}
          subtitle={<LocationSwitcher />}
        />
      }
    >
      <Card>
        <Row>
          <Avatar name={user.display_name} />
          <Stack grow gap={0}>
            <Text variant="strong">{user.display_name}</Text>
            <Text variant="secondary">{t(`common.roles.${role}`)}</Text>
          </Stack>
        </Row>
      </Card>
      <MenuGroup label={t('account.work')}>
        <MyHoursRow />
        <FoodSafetyRow />
      </MenuGroup>
      {isManager && (
        <MenuGroup label={t('account.manage')}>
          <ChecklistsRow />
          <ReportsRow />
          <MenuRow
            icon="map-pin"
            iconColor="red"
            title={t('setup.locationSettings')}
            detail={t('setup.locationSettingsDetail')}
            onPress={() => navigation.navigate('LocationSettings')}
          />
          {isOwner && (
            <MenuRow
              icon="plus-square"
              title={t('setup.addLocation')}
              detail={t('setup.addLocationDetail')}
              onPress={() => navigation.navigate('NewLocation')}
            />
          )}
        </MenuGroup>
      )}
      <MenuGroup label={t('account.account')}>
        <SettingsRow />
        <JoinRow />
        <NewBusinessRow />
      </MenuGroup>
    </Screen>
  );
}
