import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components/kit';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOutboxContents } from '@/hooks/useOutbox';
import { isUnsent } from '@/services/outbox/entries';

/** Home's count of what the server does not have yet. */
export function UnsentWork(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { items, newer, damaged } = useOutboxContents();
  const count = items.filter(isUnsent).length;
  const needsAttention =
    items.some(({ refusal }) => refusal) || newer.length + damaged.length > 0;
  if (count === 0 && !needsAttention) return null;
  return (
    <Card
      stripe={needsAttention ? 'red' : 'amber'}
      onPress={() => navigation.navigate('UnsentWork')}
    >
      <Text variant="strong">
        {needsAttention
          ? t('outbox.attention')
          : t('outbox.waiting', { count })}
      </Text>
      <Text variant="caption">
        {t(needsAttention ? 'outbox.attentionHint' : 'outbox.waitingHint')}
      </Text>
    </Card>
  );
}
