import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { outcome, type Client } from '../../testing/client';
import {
  clock,
  fixAt,
  newCafe,
  vilnius,
  type Cafe,
} from '../../testing/fixtures';
import { startTestServer } from '../../testing/test-server';
import { correct, decide, work } from '../../testing/timesheets';

const server = await startTestServer();
afterAll(() => server.stop());

let cafe: Cafe;
let { staff, manager, owner, location } = {} as Cafe;
let missed: object;

async function openCafe(on: string) {
  at(on);
  cafe = await newCafe(server);
  ({ staff, manager, owner, location } = cafe);
  missed = { user_id: staff.id, location_id: location.id };
}
beforeEach(() => openCafe('2027-02-08 06:00'));

const at = (local: string) => server.clock.set(vilnius(local));
const mon = (time: string) => `2027-02-08 ${time}`;
const tue = (time: string) => `2027-02-09 ${time}`;
const shifts = (filter = '') =>
  manager.all(`/shifts?location=${location.id}${filter}`);
const trail = (shift: any) =>
  manager.get(`/shifts/${shift.shift_id ?? shift.id}`);
const total = async (from = '2027-02-01', to = '2027-02-28') =>
  (
    await manager.all(`/hours?location=${location.id}&from=${from}&to=${to}`)
  )[0];
const noticesOf = async (person: Client) =>
  (await person.all('/notices')).map(({ kind, details }) =>
    [kind, details.outcome ?? details.flag].join(' ').trim(),
  );

describe('a forgotten clock-out', () => {
  test('is left out until corrected to 17:10, then counts 490 with its history', async () => {
    const shift = await work(server, staff, location, mon('09:00'));
    at(tue('08:00'));
    expect(await total()).toMatchObject({
      minutes: 0,
      unfinished: 1,
      needs_review: 1,
    });
    expect(
      outcome(await manager.send('POST', `/shifts/${shift.id}/confirm`, {})),
    ).toBe('422 end_required');

    const { body: request } = await correct(
      staff,
      shift,
      mon('09:00'),
      mon('17:10'),
    );
    expect(request.state).toBe('pending');
    expect((await total()).minutes).toBe(0);
    await decide(manager, request);

    expect(await total()).toMatchObject({
      minutes: 490,
      unfinished: 0,
      needs_review: 0,
    });
    expect(await trail(shift)).toMatchObject({
      state: 'closed',
      flags: ['auto_closed', 'corrected'],
      events: [{ type: 'in', at: vilnius(mon('09:00')) }],
      corrections: [
        {
          state: 'applied',
          reason: 'My phone died',
          before_ended_at: null,
          ended_at: vilnius(mon('17:10')),
          requested_by_name: 'Tom Baker',
          decided_by_name: 'Greta Mockutė',
        },
      ],
    });
    expect(await noticesOf(staff)).toEqual([
      'correction_decided approved',
      'shift_flagged auto_closed',
    ]);
    expect(await noticesOf(manager)).toEqual([
      'correction_requested',
      'shift_flagged auto_closed',
    ]);
  });

  test('blocks no clock-in once its end is asked for, but a refused tap changes nothing', async () => {
    const shift = await work(server, staff, location, mon('17:00'));
    at(tue('07:00'));
    expect(outcome(await clock(staff, 'in', location))).toBe(
      '409 shift_already_open',
    );
    const { body: request } = await correct(staff, shift, null, mon('23:00'));
    expect(outcome(await clock(staff, 'in', location, fixAt(400)))).toBe(
      '422 outside_site',
    );
    expect((await trail(shift)).state).toBe('open');

    expect(outcome(await clock(staff, 'in', location))).toBe('200');
    expect(await noticesOf(staff)).toEqual([]);
    expect(await noticesOf(manager)).toEqual(['correction_requested']);
    await decide(manager, request);
    expect(await shifts()).toMatchObject([{ state: 'open' }, { minutes: 360 }]);
  });

  test('a shift over 12 hours waits for a second person to approve it as it is', async () => {
    const shift = await work(
      server,
      manager,
      location,
      mon('17:00'),
      tue('07:00'),
    );
    expect(await shifts('&needs_review=true')).toMatchObject([
      { id: shift.id, minutes: 840 },
    ]);
    expect(await noticesOf(owner)).toEqual(['shift_flagged long_shift']);
    const confirm = (by: Client) =>
      by.send('POST', `/shifts/${shift.id}/confirm`, {});
    expect(outcome(await confirm(manager))).toBe('403 own_hours');
    expect(outcome(await confirm(owner))).toBe('200');
    expect(outcome(await confirm(owner))).toBe('409 already_decided');
    expect(await trail(shift)).toMatchObject({
      minutes: 840,
      flags: ['long_shift'],
      needs_review: false,
      corrections: [{ kind: 'confirm', decided_by: owner.id }],
    });
  });

  test('someone deactivated at 11:25 is flagged, and can still be paid', async () => {
    const shift = await work(server, staff, location, mon('08:00'));
    at(mon('11:25'));
    await manager.patch(`/memberships/${staff.membership.id}`, {
      active: false,
    });
    expect(await shifts('&needs_review=true')).toMatchObject([
      { state: 'auto_closed', flags: ['deactivated'] },
    ]);
    expect(await noticesOf(owner)).toEqual(['shift_flagged deactivated']);
    expect(await noticesOf(manager)).toEqual([]);
    expect(outcome(await correct(staff, shift, null, mon('11:25')))).toBe(
      '403 forbidden',
    );
    await correct(manager, shift, null, mon('11:25'));
    expect(await total()).toMatchObject({
      display_name: 'Tom Baker',
      minutes: 205,
    });
  });
});

describe('working without a clock-in', () => {
  beforeEach(() => at(mon('09:05')));

  test('an approved start opens a shift that is clocked out as usual', async () => {
    const { body: request } = await correct(staff, missed, mon('09:00'));
    expect(await shifts()).toEqual([]);
    const live = await staff.listen(location.id);
    await decide(manager, request);
    await live.next('shift.opened');
    await live.next('correction.updated');
    live.close();

    at(mon('17:00'));
    const { body } = await clock(staff, 'out', location);
    expect(body.shift).toMatchObject({
      minutes: 480,
      flags: ['added'],
      in_distance_m: null,
      out_distance_m: 40,
    });
    expect((await trail(body.shift)).events).toMatchObject([{ type: 'out' }]);
  });

  test('a start asked for at 07:56 and a clock-in at 08:10 make one shift from 07:56', async () => {
    at(mon('07:56'));
    const id = randomUUID();
    const ask = () => correct(staff, missed, mon('07:56'), null, { id });
    await ask();
    const shift = await work(
      server,
      staff,
      location,
      mon('08:10'),
      mon('16:00'),
    );
    expect((await ask()).body).toMatchObject({
      kind: 'change',
      shift_id: shift.id,
      before_started_at: vilnius(mon('08:10')),
      started_at: vilnius(mon('07:56')),
      ended_at: vilnius(mon('16:00')),
    });
    expect((await total()).minutes).toBe(470);

    await decide(manager, { id });
    expect(await total()).toMatchObject({ shifts: 1, minutes: 484 });
  });

  test('the evening half of a split shift is not stretched back to the morning’s request', async () => {
    at(mon('07:00'));
    const { body: request } = await correct(staff, missed, mon('07:00'));
    await work(server, staff, location, mon('17:00'), mon('21:00'));
    expect(outcome(await decide(manager, request))).toBe('409 shift_overlap');
    expect((await total()).minutes).toBe(240);
  });

  test('adding the end replaces the request, so nobody approves hours unseen', async () => {
    const { body: start } = await correct(staff, missed, mon('09:00'));
    at(mon('17:00'));
    const { body: whole } = await correct(
      staff,
      missed,
      mon('09:00'),
      mon('17:00'),
      { replaces: start.id },
    );
    expect(outcome(await decide(manager, start))).toBe('409 already_decided');
    const { body: applied } = await decide(manager, whole);
    expect(await trail(applied)).toMatchObject({
      minutes: 480,
      corrections: [{ state: 'replaced' }, { state: 'applied' }],
    });
  });

  test('a start approved days later waits for its end and blocks nothing', async () => {
    const { body: request } = await correct(staff, missed, mon('09:00'));
    await work(server, staff, location, tue('09:00'), tue('17:00'));
    expect(await trail((await decide(manager, request)).body)).toMatchObject({
      state: 'auto_closed',
      needs_review: true,
    });
  });

  test('a start approved after deactivation puts nobody on shift', async () => {
    const { body: request } = await correct(staff, missed, mon('09:00'));
    await manager.patch(`/memberships/${staff.membership.id}`, {
      active: false,
    });
    await decide(manager, request);
    expect(await shifts()).toMatchObject([
      { state: 'auto_closed', flags: ['added', 'deactivated'] },
    ]);
  });
});

describe('who decides', () => {
  test('only an owner’s own correction needs no second person', async () => {
    at(mon('18:00'));
    const own = (person: Client) =>
      correct(
        person,
        { ...missed, user_id: person.id },
        mon('09:00'),
        mon('17:00'),
      );
    expect((await own(owner)).body.state).toBe('applied');
    const [{ body: managers }, { body: staffs }] = [
      await own(manager),
      await own(staff),
    ];
    expect(outcome(await decide(manager, managers))).toBe('403 own_hours');
    expect(outcome(await decide(staff, staffs))).toBe('403 forbidden');
    expect(
      (await decide(await cafe.hire('Jonas', 'manager'), managers)).body.state,
    ).toBe('applied');
  });

  test('staff neither read nor touch a colleague’s hours', async () => {
    const colleague = await cafe.hire('Ieva');
    const shift = await work(
      server,
      staff,
      location,
      mon('09:00'),
      mon('17:00'),
    );
    const { body: request } = await correct(staff, shift, mon('08:30'));
    const replies = await Promise.all([
      colleague.send('GET', `/shifts/${shift.id}`),
      colleague.send('GET', `/shift-corrections/${request.id}`),
      colleague.send(
        'GET',
        `/hours?location=${location.id}&from=2027-02-01&to=2027-02-28&user=${staff.id}`,
      ),
      colleague.send('POST', `/shifts/${shift.id}/void`, { reason: 'No' }),
      colleague.send('POST', `/shift-corrections/${request.id}/withdraw`, {}),
      manager.send('POST', `/shift-corrections/${request.id}/withdraw`, {}),
      correct(colleague, shift, mon('08:00')),
    ]);
    expect(new Set(replies.map(outcome))).toEqual(new Set(['403 forbidden']));

    const asOwn = { ...shift, user_id: colleague.id };
    const hers = { ...asOwn, id: undefined };
    expect(outcome(await correct(colleague, asOwn, mon('08:00')))).toBe(
      '404 not_found',
    );
    expect(
      outcome(
        await correct(colleague, hers, mon('08:00'), null, {
          replaces: request.id,
        }),
      ),
    ).toBe('404 not_found');
    expect(
      outcome(
        await correct(colleague, hers, mon('08:00'), null, { id: request.id }),
      ),
    ).toBe('409 id_taken');
    expect(
      await colleague.all(`/shift-corrections?location=${location.id}`),
    ).toEqual([]);
  });

  test('declined and withdrawn requests change nothing and stay in the trail', async () => {
    const shift = await work(
      server,
      staff,
      location,
      mon('09:00'),
      mon('17:00'),
    );
    const { body: first } = await correct(staff, shift, mon('07:00'));
    await decide(manager, first, false, 'We opened at nine');
    expect(outcome(await decide(manager, first, false))).toBe('200');
    expect(outcome(await decide(owner, first))).toBe('409 already_decided');
    const { body: second } = await correct(staff, shift, mon('08:00'));
    await staff.post(`/shift-corrections/${second.id}/withdraw`);

    expect(await trail(shift)).toMatchObject({
      minutes: 480,
      flags: [],
      corrections: [
        { state: 'declined', decision_note: 'We opened at nine' },
        { state: 'withdrawn' },
      ],
    });
    await expect(
      server.sql(`update shift_corrections set reason = '' where id = $1`, [
        first.id,
      ]),
    ).rejects.toThrow('never change');
  });

  test('a voided shift stays listed, counts for nothing and frees its time', async () => {
    const shift = await work(
      server,
      staff,
      location,
      mon('09:00'),
      mon('17:00'),
    );
    await decide(
      manager,
      await staff.post(`/shifts/${shift.id}/void`, { reason: 'Wrong café' }),
    );
    expect(await shifts()).toMatchObject([{ state: 'void', minutes: null }]);
    expect(outcome(await correct(manager, shift, mon('08:00')))).toBe(
      '409 shift_void',
    );
    await correct(manager, missed, mon('10:00'), mon('11:00'));
    expect(await total()).toMatchObject({ minutes: 60, shifts: 1 });
  });
});

describe('times', () => {
  test.each([
    [tue('09:00'), null, '422 future_time'],
    [mon('09:00'), mon('18:01'), '422 future_time'],
    [mon('09:00'), mon('09:00'), '422 end_before_start'],
    ['2027-01-08 09:00', mon('17:00'), '422 shift_too_long'],
    [null, mon('17:00'), '400 malformed'],
  ])('%s to %s is refused: %s', async (from, to, refusal) => {
    at(mon('18:00'));
    for (const by of [staff, manager])
      expect(outcome(await correct(by, missed, from, to))).toBe(refusal);
  });

  test('08–12 cannot end at 13:30 beside 13–17 at the sister café, which is named', async () => {
    const station = await cafe.addLocation();
    await cafe.admit(staff, 'staff', station.id);
    const morning = await work(
      server,
      staff,
      location,
      mon('08:00'),
      mon('12:00'),
    );
    await work(server, staff, station, mon('13:00'), mon('17:00'));
    for (const by of [staff, manager])
      expect(await correct(by, morning, null, mon('13:30'))).toMatchObject({
        status: 409,
        body: { code: 'shift_overlap', location_name: 'Station' },
      });
    expect(outcome(await correct(manager, morning, null, mon('13:00')))).toBe(
      '200',
    );
  });

  test('in at the first 03:20 on 31 October and ended at 06:00 is 220 minutes', async () => {
    await openCafe('2027-10-31 03:20');
    server.clock.advance(31_000);
    const { shift } = (await clock(staff, 'in', location)).body;
    at('2027-10-31 09:00');
    await correct(manager, shift, '2027-10-31 03:20', '2027-10-31 06:00');
    expect(await trail(shift)).toMatchObject({
      minutes: 220,
      started_at: shift.started_at,
    });
    expect(
      outcome(
        await correct(manager, shift, '2027-10-31 03:20', '2027-10-31 06:00'),
      ),
    ).toBe('422 nothing_changed');
  });

  test('three shifts of 7 h 20 total exactly 22 hours', async () => {
    for (const day of ['08', '09', '10'])
      await work(
        server,
        staff,
        location,
        `2027-02-${day} 09:00`,
        `2027-02-${day} 16:20`,
      );
    expect(await total()).toMatchObject({ minutes: 22 * 60, shifts: 3 });
  });

  test('totals across locations follow each one’s calendar and the caller’s role there', async () => {
    const london = await cafe.addLocation({ timezone: 'Europe/London' });
    await cafe.admit(staff, 'staff', london.id);
    await cafe.admit(manager, 'staff', london.id);
    await work(server, staff, location, mon('09:00'), mon('10:00'));
    await work(server, staff, london, tue('00:30'), tue('01:00'));
    await work(server, staff, location, tue('01:00'), tue('05:00'));
    const monday = async (by: Client) =>
      (
        await by.all(
          `/hours?location=${location.id}&all_locations=true&from=2027-02-08&to=2027-02-08`,
        )
      )[0].minutes;
    expect([
      await monday(owner),
      await monday(staff),
      await monday(manager),
    ]).toEqual([90, 90, 60]);
  });
});

describe('a shift that changes while a request waits', () => {
  test('a new start survives the clock-out', async () => {
    const shift = await work(server, staff, location, mon('09:20'));
    const { body: request } = await correct(staff, shift, mon('09:00'));
    at(mon('17:00'));
    await clock(staff, 'out', location);
    expect(await manager.get(`/shift-corrections/${request.id}`)).toMatchObject(
      { stale: false, ended_at: vilnius(mon('17:00')) },
    );
    await decide(manager, request);
    expect((await total()).minutes).toBe(480);
  });

  test('a request about a time that has since changed is stale', async () => {
    const shift = await work(server, staff, location, mon('09:00'));
    at(mon('12:00'));
    const requests = [
      (await correct(staff, shift, null, mon('12:00'))).body,
      await staff.post(`/shifts/${shift.id}/void`, { reason: 'Slip' }),
    ];
    at(mon('17:00'));
    await clock(staff, 'out', location);
    for (const request of requests)
      expect(outcome(await decide(manager, request))).toBe('409 shift_changed');
    expect(
      await manager.all(
        `/shift-corrections?location=${location.id}&state=pending&limit=1`,
      ),
    ).toMatchObject([{ stale: true }, { stale: true }]);
    expect((await total()).minutes).toBe(480);
  });

  test('a refused replacement leaves the request waiting', async () => {
    at(mon('12:00'));
    const { body: request } = await correct(staff, missed, mon('09:00'));
    await correct(manager, missed, mon('09:00'), mon('13:00'), {
      replaces: request.id,
    });
    expect((await staff.get(`/shift-corrections/${request.id}`)).state).toBe(
      'pending',
    );
  });
});

describe('races', () => {
  beforeEach(() => at(mon('18:00')));
  const outcomes = async (replies: Promise<any>[]) =>
    (await Promise.all(replies)).map(outcome).sort();

  test('the same correction five times at once adds one shift', async () => {
    const id = randomUUID();
    const tries = [1, 2, 3, 4, 5].map(() =>
      correct(manager, missed, mon('09:00'), mon('17:00'), { id }),
    );
    expect(await outcomes(tries)).toEqual(Array(5).fill('200'));
    expect(await shifts()).toHaveLength(1);
    expect(await noticesOf(staff)).toEqual(['correction_decided corrected']);
  });

  test('approving, declining and withdrawing at once settles it one way', async () => {
    const { body: request } = await correct(
      staff,
      missed,
      mon('09:00'),
      mon('17:00'),
    );
    const withdrawal = staff.send(
      'POST',
      `/shift-corrections/${request.id}/withdraw`,
      {},
    );
    expect(
      await outcomes([
        decide(manager, request),
        decide(owner, request, false),
        withdrawal,
      ]),
    ).toEqual(['200', '409 already_decided', '409 already_decided']);
    const { state } = await staff.get(`/shift-corrections/${request.id}`);
    expect(await shifts()).toHaveLength(state === 'applied' ? 1 : 0);
  });

  test('of overlapping requests approved at once, one is paid', async () => {
    const requests = [];
    for (const start of ['09:00', '10:00', '11:00'])
      requests.push(
        (await correct(staff, missed, mon(start), mon('17:00'))).body,
      );
    expect(
      await outcomes(requests.map((request) => decide(manager, request))),
    ).toEqual(['200', '409 shift_overlap', '409 shift_overlap']);
  });

  test('a clock event and a correction at once never disagree', async () => {
    for (let day = 10; day < 18; day += 1) {
      const on = (time: string) => `2027-02-${day} ${time}`;
      at(on('09:10'));
      const opening = await outcomes([
        correct(manager, missed, on('09:00')),
        clock(staff, 'in', location),
      ]);
      expect(opening).toEqual([
        '200',
        expect.stringMatching(/^409 shift_(overlap|already_open)/),
      ]);

      const [shift] = await shifts('&state=open');
      at(on('17:00'));
      const [moved, out] = await Promise.all([
        correct(manager, shift, on('08:00')),
        clock(staff, 'out', location),
      ]);
      expect(outcome(moved)).toBe('200');
      if (out.status !== 200) {
        expect(outcome(out)).toBe('409 shift_changed');
        await clock(staff, 'out', location);
      }
      expect((await trail(shift)).minutes).toBe(540);
    }
  });
});
