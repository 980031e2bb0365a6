/**
 * Runs one look-up at a time. Keys that arrive meanwhile share the next one, which starts after
 * they arrived, so no caller ever gets an answer that is older than its question.
 */
export function batched<Key, Result>(
  lookUp: (keys: Key[]) => Promise<Result>,
): (key: Key) => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  let next: { keys: Set<Key>; result: Promise<Result> } | undefined;

  return (key) => {
    if (!next) {
      const keys = new Set<Key>();
      const result = previous.then(() => {
        next = undefined;
        return lookUp([...keys]);
      });
      previous = result.catch(() => undefined);
      next = { keys, result };
    }
    next.keys.add(key);
    return next.result;
  };
}
