import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Stack } from '@/components/kit';
import { useClocking, type Clocking } from '@/hooks/useClocking';
import { useFormat } from '@/hooks/useFormat';
import { RADIUS, SPACE } from '@/theme';
import { ClockButton } from './ClockButton';
import { ClockFace } from './ClockFace';
import { describeFailure, settingsActionFor } from './failures';
import { SiteBar } from './SiteBar';

function Refusal({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const openSettings = settingsActionFor(error);
  return (
    <>
      <SiteBar ok={false} {...describeFailure(error, useFormat())} />
      {openSettings && (
        <Button
          variant="link"
          icon="settings"
          label={t('common.openSettings')}
          onPress={openSettings}
        />
      )}
    </>
  );
}

function Confirmation({
  open,
  finished,
}: Pick<Clocking, 'open' | 'finished'>): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  // A shift opened by a correction has no distance, and was not clocked on site.
  if (open?.shift.in_distance_m != null)
    return (
      <SiteBar
        ok
        title={t('clock.clockedIn')}
        detail={t('clock.clockedInDetail', {
          distance: format.distance(open.shift.in_distance_m),
          location: open.location.name,
        })}
      />
    );
  if (open || !finished?.ended_at) return null;
  return (
    <SiteBar
      ok
      title={t('clock.clockedOut', { time: format.time(finished.ended_at) })}
      detail={t('clock.clockedOutDetail', {
        duration: format.duration(finished.minutes ?? 0),
      })}
    />
  );
}

export function ClockCard(): ReactElement {
  const { open, phase, failure, finished, clock } = useClocking();
  return (
    <Card flush style={styles.card}>
      <Stack gap={SPACE.gutter} style={styles.face}>
        <ClockFace open={open} />
        <ClockButton
          type={open ? 'out' : 'in'}
          phase={phase}
          onPress={() => void clock()}
        />
      </Stack>
      {failure ? (
        <Refusal error={failure} />
      ) : (
        <Confirmation open={open} finished={finished} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.group },
  face: { padding: SPACE.gutter, paddingBottom: SPACE.section },
});
