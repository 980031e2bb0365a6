import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { PassThrough, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface WholeFile {
  bytes: number;
  content: Readable;
}

/**
 * Writes `body` to disk before anything is sent. A failure midway is then an ordinary error
 * reply, and the stated length lets any client tell a cut-off download from a whole one.
 */
export async function spool(
  body: AsyncIterable<string>,
  opening: () => string,
  signal: AbortSignal,
): Promise<WholeFile> {
  const name = path.join(os.tmpdir(), `report-${randomUUID()}`);
  const file = await fs.open(name, 'wx+', 0o600);
  try {
    // Without a name, the file goes when it is closed, even by a crash.
    await fs.unlink(name);
    await fs.writeFile(file, body, { signal });
    const head = Buffer.from(opening());
    const { size } = await file.stat();
    const content = new PassThrough();
    content.write(head);
    // A failure destroys `content`, which is how the reader learns of it.
    pipeline(file.createReadStream({ start: 0 }), content, { signal }).catch(
      () => undefined,
    );
    return { bytes: head.length + size, content };
  } catch (error) {
    await file.close();
    throw error;
  }
}
