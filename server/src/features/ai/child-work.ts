import { Refusal } from '../../platform/refusal';
import { WorkQueue } from '../media/work-queue';

const AT_ONCE = 2;
const MAX_WAITING = 10;

const queue = new WorkQueue(AT_ONCE);

/** Each recording or document takes a core and much memory, so they take turns. */
export function inTurn<Result>(
  signal: AbortSignal,
  work: () => Promise<Result>,
): Promise<Result> {
  if (queue.backlog >= MAX_WAITING) throw new Refusal('draft_failed');
  return queue.run(() => {
    signal.throwIfAborted();
    return work();
  });
}
