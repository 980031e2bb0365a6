import type { Shift } from '@shift-staff/core/attendance/schemas';
import { SECOND_MS } from '@shift-staff/core/shared/time';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { meQuery } from '@/contexts/AccountContext';
import { askToConfirm } from '@/contexts/feedback';
import { useWorkplace } from '@/contexts/WorkplaceContext';
import { hasCode } from '@/services/apiError';
import { sendClockEvent } from '@/services/clocking';
import { buzz } from '@/services/haptics';
import { i18n } from '@/services/i18n';
import { newId } from '@/services/ids';
import { takeFix } from '@/services/position';
import { refreshQueries } from '@/services/queryCache';
import { useOwnWaiting } from './useHours';
import { useOpenShift, type OpenShift } from './useOpenShift';

/** `settling` follows a success, so that the second half of a double tap cannot undo it. */
export type ClockPhase =
  'idle' | 'locating' | 'sending' | 'retrying' | 'settling';
const SETTLE_MS = SECOND_MS;

export interface Clocking {
  open: OpenShift | null;
  phase: ClockPhase;
  /** Why the last tap failed, for as long as that is still the news. */
  failure: unknown;
  /** The shift that the last tap closed. */
  finished: Shift | null;
  clock: () => Promise<void>;
}

interface Failure {
  error: unknown;
  /** The shift that was open at the tap. */
  shiftId: string | undefined;
  /** The person's latest waiting request at the tap. A newer one has answered the failure. */
  requestId: string | undefined;
}

function explainLocation(): Promise<boolean> {
  return askToConfirm({
    title: i18n.t('clock.whyTitle'),
    message: i18n.t('clock.whyMessage'),
    confirmLabel: i18n.t('common.continue'),
    cancelLabel: i18n.t('clock.notNow'),
  });
}

async function showShift(client: QueryClient, shift: Shift): Promise<void> {
  // A reply already on its way predates this event.
  await client.cancelQueries({ queryKey: meQuery.queryKey });
  client.setQueryData(meQuery.queryKey, (me) => {
    if (!me) return me;
    const others = me.open_shifts.filter(({ id }) => id !== shift.id);
    const open_shifts = shift.state === 'open' ? [shift, ...others] : others;
    return { ...me, open_shifts, open_shift: open_shifts[0] ?? null };
  });
}

/** Once the shift has changed, an attempt that seemed to fail has in fact gone through. */
function isStillNews(
  { error, shiftId }: Failure,
  open: OpenShift | null,
  here: string,
): boolean {
  if (!hasCode(error, 'shift_already_open') || !open)
    return open?.shift.id === shiftId;
  return open.location.id !== here;
}

export function useClocking(): Clocking {
  const client = useQueryClient();
  const { location, membership } = useWorkplace();
  const open = useOpenShift();
  const requestId = useOwnWaiting().requests[0]?.id;
  const [phase, setPhase] = useState<ClockPhase>('idle');
  const [failure, setFailure] = useState<Failure | null>(null);
  const [finished, setFinished] = useState<Shift | null>(null);
  const underWay = useRef(false);

  useEffect(() => {
    if (phase !== 'settling') return;
    const timer = setTimeout(() => setPhase('idle'), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  async function record(): Promise<Shift> {
    setPhase('locating');
    const fix = await takeFix(explainLocation);
    setPhase('sending');
    const { shift } = await sendClockEvent(
      {
        id: newId(),
        type: open ? 'out' : 'in',
        location_id: (open?.location ?? location).id,
        ...fix,
      },
      membership.user_id,
      () => setPhase('retrying'),
    );
    return shift;
  }

  async function clock(): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setFailure(null);
    setFinished(null);
    try {
      const shift = await record();
      await showShift(client, shift);
      if (shift.state === 'closed') setFinished(shift);
      setPhase('settling');
      buzz('success');
    } catch (error) {
      setPhase('idle');
      if (hasCode(error, 'cancelled')) return;
      setFailure({ error, shiftId: open?.shift.id, requestId });
      buzz('error');
    } finally {
      underWay.current = false;
    }
    // After a failure too: a lost reply or another device may have changed the shift.
    void refreshQueries(client, [open ? 'shift.closed' : 'shift.opened']);
  }

  const isOld =
    failure !== null &&
    (!isStillNews(failure, open, location.id) ||
      (requestId !== undefined && requestId !== failure.requestId));
  if (isOld) setFailure(null);
  return { open, phase, failure: failure?.error, finished, clock };
}
