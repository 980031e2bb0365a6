import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/kit';
import type { Status } from '@/services/outbox/entries';

/** The badge on anything that the server does not have yet. */
export function StatusPill({
  status,
}: {
  status: Status | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'refused')
    return (
      <Pill tone="danger" icon="alert-circle" label={t('outbox.refused')} />
    );
  if (status !== 'pending' && status !== 'held') return null;
  return (
    <Pill tone="warning" icon="upload-cloud" label={t('outbox.pending')} />
  );
}
