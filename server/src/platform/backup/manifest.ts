import { z } from 'zod';
import { DATABASE_FORMAT, refuseNewer } from '../database/migrate';
import { damaged, readArchive } from './archive';

/** Goes up when the layout of the archive changes, but not when the tables do. */
export const BACKUP_FORMAT = 1;

export const MANIFEST = 'manifest.json';
export const RECORDS = 'records';
export const FILES = 'files';

const versioned = z.looseObject({ backup_format: z.int() });
const manifest = z.object({
  backup_format: z.int(),
  database_format: z.int().positive(),
  release: z.string(),
  created_at: z.iso.datetime(),
  demo: z.boolean(),
  /** For each table, its columns in the order in which its rows hold them. */
  tables: z.record(z.string(), z.array(z.string())),
});

export type Manifest = z.infer<typeof manifest>;

function parseManifest(file: string, bytes: Buffer): Manifest {
  try {
    const json = versioned.parse(JSON.parse(bytes.toString()));
    refuseNewer('The backup', json.backup_format, BACKUP_FORMAT);
    return manifest.parse(json);
  } catch (error) {
    const isUnreadable =
      error instanceof SyntaxError || error instanceof z.ZodError;
    throw isUnreadable ? damaged(file) : error;
  }
}

/** Reads the whole backup, so that one that cannot be restored is refused before any change. */
export async function verifyBackup(file: string): Promise<Manifest> {
  let found: Manifest | undefined;
  for await (const { bytes } of readArchive(file))
    found ??= parseManifest(file, bytes);
  if (!found) throw damaged(file);
  refuseNewer("The backup's database", found.database_format, DATABASE_FORMAT);
  return found;
}
