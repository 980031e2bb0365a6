import { randomUUID } from 'node:crypto';
import type { Client } from './client';
import { clock, vilnius } from './fixtures';
import type { TestServer } from './test-server';

/** Clocks a shift between two Vilnius times, moving the server's clock. Without `to` it stays open. */
export async function work(
  server: TestServer,
  person: Client,
  location: any,
  from: string,
  to?: string,
) {
  server.clock.set(vilnius(from));
  const opened = await clock(person, 'in', location);
  if (opened.status !== 200) throw new Error(JSON.stringify(opened.body));
  if (!to) return opened.body.shift;
  server.clock.set(vilnius(to));
  return (await clock(person, 'out', location)).body.shift;
}

/** Proposes Vilnius times for a shift, or for a missed one of `{user_id, location_id}`. */
export function correct(
  by: Client,
  shift: any,
  from?: string | null,
  to?: string | null,
  fields: object = {},
) {
  return by.send('POST', '/shift-corrections', {
    id: randomUUID(),
    location_id: shift.location_id,
    user_id: shift.user_id,
    shift_id: shift.id,
    started_at: from && vilnius(from),
    ended_at: to && vilnius(to),
    reason: 'My phone died',
    ...fields,
  });
}

export const decide = (
  by: Client,
  request: any,
  approve = true,
  note?: string,
) =>
  by.send('POST', `/shift-corrections/${request.id}/decision`, {
    approve,
    note,
  });
