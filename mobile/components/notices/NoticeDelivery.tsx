import type { Notice } from '@shift-staff/core/notices/schemas';
import { SECOND_MS } from '@shift-staff/core/shared/time';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, IconButton, Row, Touch } from '@/components/kit';
import { useNoticeDelivery } from '@/hooks/useNoticeDelivery';
import { useOpenNotice } from '@/hooks/useNotices';
import { COLUMN, RAISED_SHADOW, SPACE } from '@/theme';
import { NoticeText, stripeOf } from './NoticeText';

const SHOWN_MS = 7 * SECOND_MS;

/** Food may be spoiling, so that banner stays until it is answered. */
const isUrgent = (notice: Notice | null): boolean =>
  notice?.kind === 'reading_out_of_range';

/** The banner that a new notice puts over any screen. */
export function NoticeDelivery(): ReactElement | null {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const open = useOpenNotice();
  const [notice, setNotice] = useState<Notice | null>(null);
  useNoticeDelivery((next) =>
    setNotice((shown) => (isUrgent(shown) && !isUrgent(next) ? shown : next)),
  );

  useEffect(() => {
    if (!notice || isUrgent(notice)) return undefined;
    const timer = setTimeout(() => setNotice(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <View role="alert" style={[styles.place, { top: top + SPACE.sm }]}>
      <Card stripe={stripeOf(notice)} style={styles.card}>
        <Row gap={0}>
          <Touch
            style={styles.opener}
            onPress={() => {
              setNotice(null);
              open(notice);
            }}
          >
            <NoticeText notice={notice} />
          </Touch>
          <IconButton
            icon="x"
            color="muted"
            label={t('notices.dismiss')}
            onPress={() => setNotice(null)}
          />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.md, right: SPACE.md },
  card: {
    ...COLUMN,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.xs,
    boxShadow: RAISED_SHADOW,
  },
  opener: { flex: 1 },
});
