import { isLongShift } from '@shift-staff/core/attendance/shift-time';
import { toIso } from '@shift-staff/core/shared/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Stack } from '@/components/kit';
import { useWorkplace } from '@/contexts/WorkplaceContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useClocking, type Clocking, type Failure } from '@/hooks/useClocking';
import { useFormat } from '@/hooks/useFormat';
import { useTasksStillDue } from '@/hooks/useTasksStillDue';
import { hasCode } from '@/services/apiError';
import { serverNow } from '@/services/serverClock';
import { RADIUS, SPACE } from '@/theme';
import { ClockButton } from './ClockButton';
import { ClockFace } from './ClockFace';
import { ClockOutSheet, type ClockOutQuestion } from './ClockOutSheet';
import { describeFailure, settingsActionFor } from './failures';
import { SiteBar } from './SiteBar';

function Refusal({
  failure: { error, at, standingAt },
  open,
  clock,
}: { failure: Failure } & Pick<Clocking, 'open' | 'clock'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const words = describeFailure(error, useFormat());
  const openSettings = settingsActionFor(error);
  if (standingAt) {
    const location = standingAt.name;
    return (
      <>
        <SiteBar
          ok={false}
          title={words.title}
          detail={t('clock.standingAt', { location })}
        />
        <Button
          variant="link"
          icon="log-in"
          style={styles.wayThrough}
          label={t('clock.inAt', { location })}
          onPress={() => void clock(standingAt)}
        />
      </>
    );
  }
  return (
    <>
      <SiteBar ok={false} {...words} />
      {openSettings && (
        <Button
          variant="link"
          icon="settings"
          label={t('common.openSettings')}
          onPress={openSettings}
        />
      )}
      {!hasCode(error, 'shift_already_open', 'no_open_shift') && (
        <Button
          variant="link"
          style={styles.wayThrough}
          label={t(open ? 'clock.cannotClockOut' : 'clock.cannotClockIn')}
          onPress={() =>
            navigation.navigate('CorrectShift', {
              shift: open?.shift.id,
              asks: open ? 'end' : 'start',
              at: toIso(at),
              why: t(
                open ? 'clock.couldNotClockOut' : 'clock.couldNotClockIn',
                { problem: words.title },
              ),
            })
          }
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
  const { location } = useWorkplace();
  const tasks = useTasksStillDue((open?.location ?? location).id);
  const [question, setQuestion] = useState<ClockOutQuestion | null>(null);

  /** Asks the next question that applies after the one `answered`, or else clocks. */
  function proceed(answered?: ClockOutQuestion): void {
    const isLong = open && isLongShift(open.shift.started_at, serverNow());
    if (isLong && !answered) return setQuestion('forgot');
    if (open && tasks.length > 0 && answered !== 'tasks')
      return setQuestion('tasks');
    setQuestion(null);
    void clock();
  }

  if (question && !open) setQuestion(null);
  return (
    <Card flush style={styles.card}>
      <Stack gap={SPACE.gutter} style={styles.face}>
        <ClockFace open={open} />
        <ClockButton
          type={open ? 'out' : 'in'}
          phase={phase}
          onPress={() => proceed()}
        />
      </Stack>
      {failure ? (
        <Refusal {...{ failure, open, clock }} />
      ) : (
        <Confirmation open={open} finished={finished} />
      )}
      {open && question && (
        <ClockOutSheet
          {...{ question, open, tasks }}
          onContinue={() => proceed(question)}
          onClose={() => setQuestion(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.group },
  wayThrough: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  face: { padding: SPACE.gutter, paddingBottom: SPACE.section },
});
