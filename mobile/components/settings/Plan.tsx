import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, GroupLabel, Loaded, Stack, Text } from '@/components/kit';
import { fetchBusiness } from '@/services/business';
import { SPACE } from '@/theme';

export function Plan({ businessId }: { businessId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['business', businessId],
    queryFn: () => fetchBusiness(businessId),
    // Members also join at other locations, whose events do not arrive here.
    refetchOnMount: 'always',
    meta: { live: ['team.updated'] },
  });
  return (
    <Stack gap={SPACE.sm}>
      <GroupLabel label={t('settings.business')} />
      <Card>
        <Loaded query={query}>
          {({ name, plan, active_members: used, member_limit: limit }) => (
            <Stack gap={SPACE.xs}>
              <Text variant="strong">
                {name} · {t(`settings.plans.${plan}`)}
              </Text>
              <Text color="body">
                {limit === null
                  ? t('settings.members', { count: used })
                  : t('settings.membersOfLimit', { used, limit })}
              </Text>
              <Text variant="secondary">{t('settings.upgrade')}</Text>
              <Text variant="caption" selectable>
                {t('settings.businessId')}: {businessId}
              </Text>
            </Stack>
          )}
        </Loaded>
      </Card>
    </Stack>
  );
}
