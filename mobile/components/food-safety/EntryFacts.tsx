import { wasSentLate } from '@shift-staff/core/shared/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact, Row } from '@/components/kit';
import { useFormat } from '@/hooks/useFormat';
import { uncapitalised } from '@/services/format';
import { SPACE } from '@/theme';

interface Props {
  by: string;
  at: string;
  receivedAt: string;
}

/** When and by whom, and when the server got it if that was later. */
export function EntryFacts({ by, at, receivedAt }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row wrap style={{ rowGap: SPACE.xs }}>
      <Fact icon="clock" label={format.dayTime(at)} />
      <Fact icon="user" label={by} />
      {wasSentLate(at, receivedAt) && (
        <Fact
          icon="upload-cloud"
          label={t('foodSafety.received', {
            time: uncapitalised(format.dayTime(receivedAt)),
          })}
        />
      )}
    </Row>
  );
}
