import type { PersonTotal } from './schemas';

export type Totals = Omit<PersonTotal, 'user_id' | 'display_name'>;

/** Whole minutes are added up, and become hours only when shown. */
export function sumTotals(people: readonly Totals[]): Totals {
  const sum = (figure: keyof Totals): number =>
    people.reduce((total, person) => total + person[figure], 0);
  return {
    minutes: sum('minutes'),
    shifts: sum('shifts'),
    open: sum('open'),
    unfinished: sum('unfinished'),
    needs_review: sum('needs_review'),
  };
}
