import type { Location } from '@shift-staff/core/team/schemas';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database, Db } from './database/database';
import type { FileStore } from './files/file-store';
import type { Api } from './http/api';
import type { Settings } from './settings';

export interface Services {
  db: Database;
  files: FileStore;
  clock: Clock;
  settings: Settings;
  log: Logger;
}

/** Idempotent, since every process runs it at start and then on its schedule. */
export interface Job {
  name: string;
  every: 'minute' | 'hour';
  run(services: Services): Promise<unknown>;
}

export type DemoPersonKey =
  'ruta' | 'greta' | 'jonas' | 'tom' | 'ieva' | 'rokas' | 'zydrune' | 'mantas';

/** The sample business that each feature adds its history to. */
export interface DemoCafe {
  oldTown: Location;
  station: Location;
  /** User ids. */
  people: Record<DemoPersonKey, string>;
}

export interface Feature {
  routes(api: Api, services: Services): void | Promise<void>;
  jobs?: Job[];
  /** Runs once, inside the transaction `tx` that creates the demo. */
  seedDemo?(tx: Db, cafe: DemoCafe, services: Services): Promise<void>;
  /** Lines for the operator at start: what is off, and how to turn it on. */
  startNotes?(services: Services): string[] | Promise<string[]>;
}
