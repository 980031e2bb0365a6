import { serializeWithinLimit } from './queryCache';

test('a cache too large to store keeps the person and the newest replies that fit', () => {
  const query = (name: string, dataUpdatedAt: number, size: number) => ({
    queryKey: [name],
    state: { dataUpdatedAt, data: 'x'.repeat(size) },
  });
  const queries = [
    query('older', 2, 500_000),
    query('huge', 4, 3_000_000),
    query('newer', 3, 500_000),
    query('me', 1, 1000),
  ];
  const stored = JSON.parse(
    serializeWithinLimit({ buster: '1', clientState: { queries } } as any),
  );
  expect(stored.buster).toBe('1');
  expect(
    stored.clientState.queries.map(({ queryKey }: any) => queryKey[0]),
  ).toEqual(['me', 'newer']);
});
