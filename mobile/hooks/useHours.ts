import type {
  Correction,
  ShiftTrail,
} from '@shift-staff/core/attendance/correction-schemas';
import { mayDecide } from '@shift-staff/core/attendance/corrections';
import type {
  HoursScope,
  PersonTotal,
  Shift,
} from '@shift-staff/core/attendance/schemas';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMe } from '@/contexts/AccountContext';
import { useWorkplace } from '@/contexts/WorkplaceContext';
import type { Formats } from '@/services/format';
import {
  fetchCorrection,
  fetchCorrections,
  fetchShift,
  fetchShifts,
  fetchTotals,
} from '@/services/hours';
import { useFormat } from './useFormat';

export const HOURS_EVENTS = [
  'shift.opened',
  'shift.closed',
  'shift.updated',
  'correction.updated',
] as const;

// Of other locations, the socket tells only through notices and the owner's overview.
const meta = {
  live: [...HOURS_EVENTS, 'notice.added', 'overview.updated'],
} as const;
const browsed = { meta: { ...meta, persist: false } };

export function useTotals(scope: HoursScope): UseQueryResult<PersonTotal[]> {
  return useQuery({
    queryKey: ['hours', scope],
    queryFn: () => fetchTotals(scope),
    ...browsed,
  });
}

export interface Timesheet {
  totals: PersonTotal[];
  shifts: Shift[];
  corrections: Correction[];
}

/** One person's period, as one query so that the total and the rows change together. */
export function useTimesheet(scope: HoursScope): UseQueryResult<Timesheet> {
  return useQuery({
    queryKey: ['timesheet', scope],
    async queryFn() {
      const [totals, shifts, corrections] = await Promise.all([
        fetchTotals(scope),
        fetchShifts(scope),
        fetchCorrections(scope),
      ]);
      return { totals, shifts, corrections };
    },
    ...browsed,
  });
}

export function useShift(
  id: string | null | undefined,
): UseQueryResult<ShiftTrail> {
  return useQuery({
    queryKey: ['shift', id],
    queryFn: id ? () => fetchShift(id) : skipToken,
    ...browsed,
  });
}

export function useCorrection(
  id: string | undefined,
): UseQueryResult<Correction> {
  return useQuery({
    queryKey: ['correction', id],
    queryFn: id ? () => fetchCorrection(id) : skipToken,
    ...browsed,
  });
}

export interface Waiting {
  requests: Correction[];
  /** Flagged shifts that no request is about. */
  flagged: Shift[];
}

function useWaiting(scope: HoursScope): UseQueryResult<Waiting> {
  return useQuery({
    queryKey: ['hours-waiting', scope],
    async queryFn() {
      const [requests, shifts] = await Promise.all([
        fetchCorrections({ ...scope, state: 'pending' }),
        fetchShifts({ ...scope, needs_review: true }),
      ]);
      const askedAbout = new Set(requests.map((request) => request.shift_id));
      return {
        requests,
        flagged: shifts.filter(({ id }) => !askedAbout.has(id)),
      };
    },
    // Several parts of Home read this, and one fetch serves them all.
    refetchOnMount: (query) => query.getObserversCount() <= 1,
    meta,
  });
}

/** What waits about the person's own hours, anywhere in this business. */
export function useOwnWaiting(): Waiting {
  const { location, membership } = useWorkplace();
  const { data } = useWaiting({
    location: location.id,
    all_locations: true,
    user: membership.user_id,
  });
  return data ?? { requests: [], flagged: [] };
}

export type ReviewItem =
  | { id: string; request: Correction; shift?: undefined }
  | { id: string; shift: Shift; request?: undefined };

/** What this manager may settle here: requests, then flagged shifts, each oldest first. */
export function useReviewList(): {
  query: UseQueryResult<Waiting>;
  items: ReviewItem[];
} {
  const { location, membership } = useWorkplace();
  const query = useWaiting({ location: location.id });
  const theirs = <Item extends { user_id: string }>(
    items: Item[] = [],
  ): Item[] =>
    items.filter(({ user_id }) => mayDecide(membership, user_id)).reverse();
  return {
    query,
    items: [
      ...theirs(query.data?.requests).map((request) => ({
        id: request.id,
        request,
      })),
      ...theirs(query.data?.flagged).map((shift) => ({ id: shift.id, shift })),
    ],
  };
}

export interface HoursPlace {
  /** In the zone of the record's location, whichever is selected. */
  format: Formats;
  /** Its name, for someone who has more than one. */
  placeName: string | undefined;
  isOwn: boolean;
  decides: boolean;
}

/** How the signed-in person stands to a shift or a request. */
export function useHoursPlace({
  location_id,
  user_id,
}: {
  location_id: string;
  user_id: string;
}): HoursPlace {
  const { user, memberships } = useMe();
  const there = memberships.find((each) => each.location_id === location_id);
  return {
    format: useFormat(there?.location.timezone),
    placeName: memberships.length > 1 ? there?.location.name : undefined,
    isOwn: user_id === user.id,
    decides: there !== undefined && mayDecide(there, user_id),
  };
}
