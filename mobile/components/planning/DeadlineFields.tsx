import { instantAt, toMs } from '@shift-staff/core/shared/time';
import { RECURRENCE_RULES } from '@shift-staff/core/tasks/choices';
import {
  isCompleteSchedule,
  nextDueAt,
} from '@shift-staff/core/tasks/recurrence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chips,
  DateField,
  Fact,
  MultiChips,
  Note,
  Row,
  Select,
  Stack,
  Text,
  TimeField,
} from '@/components/kit';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { TaskForm } from '@/hooks/useTaskForm';
import {
  scheduleOf,
  type Repeat,
  type TaskValues,
} from '@/services/taskValues';
import { phoneZone } from '@/services/timeZones';
import { SPACE } from '@/theme';

const upTo = (last: number): number[] =>
  Array.from({ length: last }, (_, index) => index + 1);
const SHORTEST_MONTH_DAYS = 28;

/** What the chosen deadline or schedule will lead to. */
function Outlook({
  values,
  isPaused,
}: {
  values: TaskValues;
  isPaused: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { repeat, date, time } = values;
  if (!time) return null;
  if (repeat === 'once') {
    const hasPassed = date && toMs(instantAt(date, time, format.zone)) < now;
    return hasPassed ? (
      <Note tone="warning" message={t('planning.hasPassed')} />
    ) : null;
  }
  if (isPaused) return <Note icon="pause" message={t('planning.pausedNote')} />;
  const schedule = scheduleOf(repeat, values);
  const next =
    isCompleteSchedule(schedule) && nextDueAt(schedule, format.zone, now);
  return next ? (
    <Note
      icon="repeat"
      message={t('planning.next', { when: format.dayTime(next) })}
    />
  ) : null;
}

export function DeadlineFields({
  form,
  isPaused,
}: {
  form: TaskForm;
  isPaused: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, change, errorOf, isKindFixed } = form;
  const { repeat, day_of_month } = values;
  const repeats: Repeat[] = isKindFixed
    ? [...RECURRENCE_RULES]
    : ['once', ...RECURRENCE_RULES];
  return (
    <Stack>
      {!(isKindFixed && repeat === 'once') && (
        <Chips
          showLabel
          label={t('planning.repeat')}
          options={repeats.map((value) => ({
            value,
            label: t(`planning.repeats.${value}`),
          }))}
          value={repeat}
          onChange={(repeat) => change({ repeat })}
        />
      )}
      {repeat === 'weekly' && (
        <MultiChips
          showLabel
          gap={SPACE.xs}
          label={t('planning.weekdays')}
          options={upTo(7).map((value) => ({
            value,
            label: format.weekday(value),
          }))}
          values={values.weekdays}
          onChange={(weekdays) => change({ weekdays })}
        />
      )}
      {errorOf('weekdays') && (
        <Text variant="secondary" color="danger" role="alert">
          {errorOf('weekdays')}
        </Text>
      )}
      <Row wrap align="flex-start">
        {repeat === 'once' && (
          <View style={styles.half}>
            <DateField
              label={t('planning.dueDate')}
              value={values.date}
              error={errorOf('date')}
              onChange={(date) => change({ date })}
            />
          </View>
        )}
        {repeat === 'monthly' && (
          <View style={styles.half}>
            <Select
              label={t('planning.dayOfMonth')}
              options={upTo(31).map((value) => ({
                value,
                label: String(value),
              }))}
              value={day_of_month}
              error={errorOf('day_of_month')}
              onChange={(day_of_month) => change({ day_of_month })}
            />
          </View>
        )}
        <View style={styles.half}>
          <TimeField
            label={t('planning.dueTime')}
            value={values.time}
            error={errorOf('time')}
            onChange={(time) => change({ time })}
          />
        </View>
      </Row>
      {repeat === 'monthly' && (day_of_month ?? 0) > SHORTEST_MONTH_DAYS && (
        <Fact icon="calendar" label={t('planning.shortMonths')} />
      )}
      {phoneZone() !== format.zone && (
        <Fact icon="globe" label={t('planning.zone', { zone: format.zone })} />
      )}
      <Outlook values={values} isPaused={isPaused} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Side by side where both fit.
  half: { flexGrow: 1, flexBasis: 156 },
});
