import { MINUTE_MS } from '@shift-staff/core/shared/time';
import { useSyncExternalStore } from 'react';
import { onWake } from '@/services/appState';
import { observable } from '@/services/observable';
import { clockOffset, serverNow } from '@/services/serverClock';

const ticks = observable(0);
let readers = 0;
let stopTicking: (() => void) | undefined;

const minuteNow = (): number => Math.floor(serverNow() / MINUTE_MS);

function startTicking(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (serverNow() % MINUTE_MS));
    ticks.set(minuteNow());
  }
  tick();
  const stops = [clockOffset.subscribe(tick), onWake(tick)];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}

function subscribe(listener: () => void): () => void {
  const unsubscribe = ticks.subscribe(listener);
  if (readers++ === 0) stopTicking = startTicking();
  return () => {
    unsubscribe();
    if (--readers === 0) stopTicking?.();
  };
}

/** The server's time cut to the minute. Only the caller redraws when the minute turns. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, minuteNow) * MINUTE_MS;
}
