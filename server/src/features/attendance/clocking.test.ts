import { HOUR_MS, MINUTE_MS } from '@shift-staff/core/shared/time';
import { randomUUID } from 'node:crypto';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { outcome } from '../../testing/client';
import {
  clock,
  fixAt,
  newCafe,
  vilnius,
  type Cafe,
} from '../../testing/fixtures';
import { startTestServer, type TestServer } from '../../testing/test-server';

let server: TestServer;
let cafe: Cafe;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set(vilnius('2027-02-08 09:00'));
  cafe = await newCafe(server);
});

const tap = (type: 'in' | 'out', fields = {}) =>
  clock(cafe.staff, type, cafe.location, fields);
const shifts = (query = '') =>
  cafe.manager.all(`/shifts?location=${cafe.location.id}${query}`);
const storedEvents = () =>
  server.sql('select * from clock_events where membership_id = $1', [
    cafe.staff.membership.id,
  ]);

async function work(from: string, to: string) {
  server.clock.set(vilnius(from));
  cafe = await newCafe(server);
  await tap('in');
  server.clock.set(vilnius(to));
  return (await tap('out')).body.shift;
}

describe('the site rule', () => {
  test('40 m away opens a shift that the manager sees, at the server’s time', async () => {
    const live = await cafe.manager.listen(cafe.location.id);
    const { body } = await tap('in', { at: vilnius('2027-02-08 08:55') });

    expect(body.event).toMatchObject({
      at: '2027-02-08T07:00:00.000Z',
      distance_m: 40,
    });
    expect(JSON.stringify(body)).not.toMatch(/lat|lng/);
    expect(await live.next('shift.opened')).toEqual({
      type: 'shift.opened',
      location_id: cafe.location.id,
      id: body.shift.id,
    });
    expect(await shifts('&state=open')).toEqual([body.shift]);
    expect((await cafe.staff.get('/me')).open_shift).toEqual(body.shift);
  });

  test.each([
    [{ lat: 54.68846, accuracy_m: 45 }, '200'],
    [{ lat: 54.68846, accuracy_m: 30 }, '422 outside_site'],
    [{ lat: 54.68864, accuracy_m: 90 }, '422 outside_site'],
    [{ accuracy_m: 100 }, '200'],
    [{ accuracy_m: 100.1 }, '422 imprecise_fix'],
    [{ accuracy_m: -1 }, '422 no_accuracy'],
    [{ accuracy_m: null }, '422 no_accuracy'],
    [{ lat: 0, lng: 0 }, '422 no_fix'],
    [{ mocked: true }, '422 mocked_fix'],
    [{ lat: 91 }, '400 malformed'],
  ])('%o gives %s, and a refusal stores nothing', async (fix, expected) => {
    expect(outcome(await tap('in', fix))).toBe(expected);
    const stored = expected === '200' ? 1 : 0;
    expect(await storedEvents()).toHaveLength(stored);
    expect(await shifts()).toHaveLength(stored);
  });

  test('a claimed distance is ignored', async () => {
    const { body } = await tap('in', { lat: 54.6908, distance_m: 5 });
    expect(body).toMatchObject({
      code: 'outside_site',
      distance_m: 400,
      message: 'Outside site area (400 m away)',
    });
  });

  test('clocking out needs the site of the open shift, whichever is selected', async () => {
    const station = await cafe.addLocation();
    await cafe.admit(cafe.staff, 'staff', station.id);
    await tap('in');

    expect((await clock(cafe.staff, 'in', station)).body).toMatchObject({
      code: 'shift_already_open',
      location_name: 'Old Town',
    });
    expect(outcome(await clock(cafe.staff, 'out', station))).toBe(
      '422 outside_site',
    );
    const { body } = await clock(cafe.staff, 'out', station, fixAt(10));
    expect(body.shift).toMatchObject({
      state: 'closed',
      location_id: cafe.location.id,
    });
    expect(await shifts()).toEqual([body.shift]);
  });

  test('a shift at another business is no obstacle', async () => {
    const other = await newCafe(server);
    await other.admit(cafe.staff);
    await tap('in');
    expect(outcome(await clock(cafe.staff, 'out', other.location))).toBe(
      '409 no_open_shift',
    );
    expect(outcome(await clock(cafe.staff, 'in', other.location))).toBe('200');
    expect((await cafe.staff.get('/me')).open_shifts).toHaveLength(2);
  });
});

describe('double taps and lost replies', () => {
  test.each(['in', 'out'] as const)(
    'twenty parallel clock-%ss count once',
    async (type) => {
      if (type === 'out') await tap('in');
      const replies = await Promise.all(
        Array.from({ length: 20 }, () => tap(type)),
      );

      const refusal =
        type === 'in' ? '409 shift_already_open' : '409 no_open_shift';
      expect(replies.map(outcome).sort()).toEqual([
        '200',
        ...Array(19).fill(refusal),
      ]);
      expect(await shifts()).toHaveLength(1);
      expect(await storedEvents()).toHaveLength(type === 'in' ? 1 : 2);
    },
  );

  test('the same request again succeeds with the first time', async () => {
    for (const type of ['in', 'out'] as const) {
      const id = randomUUID();
      const firsts = await Promise.all(
        Array.from({ length: 5 }, () => tap(type, { id })),
      );
      server.clock.advance(10_000);
      const again = await tap(type, { id, ...fixAt(400) });
      expect(again.status).toBe(200);
      for (const first of firsts) expect(first.body).toEqual(again.body);
    }
    expect(await storedEvents()).toHaveLength(2);
  });

  test('an old clock-out sent again leaves the next shift open', async () => {
    const id = randomUUID();
    await tap('in');
    await tap('out', { id });
    server.clock.advance(HOUR_MS);
    await tap('in');
    expect(outcome(await tap('out', { id }))).toBe('200');
    expect(await shifts('&state=open')).toHaveLength(1);
  });

  test('somebody else’s event id reveals nothing', async () => {
    const id = randomUUID();
    await tap('in', { id });
    expect(
      outcome(await clock(cafe.manager, 'in', cafe.location, { id })),
    ).toBe('409 id_taken');
  });
});

describe('minutes and dates', () => {
  test.each([
    ['2027-01-31 18:30', '2027-02-01 01:15', 405],
    ['2027-03-27 22:00', '2027-03-28 06:00', 420],
    ['2027-10-30 22:00', '2027-10-31 06:00', 540],
    ['2027-02-08 08:00:50', '2027-02-08 16:00:10', 480],
  ])(
    '%s to %s is %i minutes, on the day that it starts',
    async (from, to, minutes) => {
      expect(await work(from, to)).toMatchObject({ minutes, flags: [] });
      const day = from.slice(0, 10);
      expect(await shifts(`&from=${day}&to=${day}`)).toHaveLength(1);
    },
  );

  test('7 February 22:30 UTC belongs to 8 February only', async () => {
    server.clock.set('2027-02-07T22:30:00Z');
    await tap('in');
    expect(await shifts('&to=2027-02-07')).toHaveLength(0);
    expect(await shifts('&from=2027-02-08&to=2027-02-08')).toHaveLength(1);
    expect(await shifts('&from=2027-02-09')).toHaveLength(0);
  });

  test('a shift past 12 hours is flagged', async () => {
    expect(await work('2027-02-08 17:00', '2027-02-09 07:00')).toMatchObject({
      minutes: 840,
      flags: ['long_shift'],
    });
  });

  test('a forgotten shift is open at 16 hours and auto-closed a second later, with no job run', async () => {
    await tap('in');
    server.clock.set(vilnius('2027-02-09 01:00:00'));
    expect(await shifts()).toMatchObject([{ state: 'open' }]);
    server.clock.advance(1000);
    expect(outcome(await tap('out'))).toBe('409 no_open_shift');
    expect(outcome(await tap('in'))).toBe('200');
    expect(await shifts()).toMatchObject([
      { state: 'open' },
      { state: 'auto_closed', minutes: null, flags: ['auto_closed'] },
    ]);
  });

  test('pages hold every shift once', async () => {
    for (let count = 0; count < 5; count += 1) {
      await tap('in');
      await tap('out');
      server.clock.advance((count % 2) * MINUTE_MS);
    }
    expect(
      new Set((await shifts('&limit=2')).map((shift) => shift.id)).size,
    ).toBe(5);
  });
});

describe('who sees a shift', () => {
  test('staff neither read nor hear of a colleague’s', async () => {
    const live = await cafe.staff.listen(cafe.location.id);
    await clock(cafe.manager, 'in', cafe.location);
    const own = (await tap('in')).body.shift;

    expect((await live.next('shift.opened')).id).toBe(own.id);
    expect(live.messages).toEqual([]);
    expect(
      await cafe.staff.all(`/shifts?location=${cafe.location.id}`),
    ).toEqual([own]);
    const path = `/shifts?location=${cafe.location.id}&user=${cafe.manager.id}`;
    expect(outcome(await cafe.staff.send('GET', path))).toBe('403 forbidden');
  });

  test('the owner’s counts follow every location', async () => {
    const station = await cafe.addLocation();
    const live = await cafe.owner.listen(station.id);
    await tap('in');

    await live.next('overview.updated');
    expect(live.messages).toEqual([]);
    expect(
      await cafe.owner.all(`/businesses/${cafe.business.id}/working`),
    ).toMatchObject([
      { name: 'Old Town', working: 1 },
      { name: 'Station', working: 0 },
    ]);
  });
});

test('the database refuses to change a clock event', async () => {
  await tap('in');
  await expect(server.sql('update clock_events set at = at')).rejects.toThrow(
    'never change',
  );
});
