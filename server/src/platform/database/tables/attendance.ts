import type {
  ClockEvent,
  ShiftFlag,
  ShiftState,
} from '@shift-staff/core/attendance/schemas';
import {
  boolean,
  doublePrecision,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const clockEvents = pgTable('clock_events', {
  id: uuid().primaryKey(),
  membership_id: uuid().notNull(),
  type: text().$type<ClockEvent['type']>().notNull(),
  at: instant().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  accuracy_m: doublePrecision().notNull(),
  distance_m: doublePrecision().notNull(),
});

export const shifts = pgTable('shifts', {
  id: uuid().primaryKey(),
  membership_id: uuid().notNull(),
  user_id: uuid().notNull(),
  location_id: uuid().notNull(),
  business_id: uuid().notNull(),
  in_event_id: uuid(),
  out_event_id: uuid(),
  started_at: instant().notNull(),
  ended_at: instant(),
  minutes: integer(),
  state: text().$type<ShiftState>().notNull(),
  flags: text().array().$type<ShiftFlag[]>().notNull().default([]),
  needs_review: boolean().notNull().default(false),
});
