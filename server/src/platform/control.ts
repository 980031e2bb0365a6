import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { rootCause } from './log';
import { OperatorError } from './operator-error';

/*
 * Only one process may open an embedded database, so commands ask the server that holds it. It
 * listens on a loopback port, and the key lies in a file that only the folder's owner can read.
 */

interface Address {
  port: number;
  key: string;
}

const addressFile = (folder: string): string =>
  path.join(folder, 'control.json');

/** The caller holds the folder's lock. The returned function stops listening. */
export async function listenForCommands(
  folder: string,
  handle: (request: unknown) => Promise<unknown>,
): Promise<() => Promise<void>> {
  const key = randomBytes(32).toString('hex');
  const server = http.createServer((request, reply) => {
    const given = Buffer.from(request.headers.authorization ?? '');
    if (
      given.length !== key.length ||
      !timingSafeEqual(given, Buffer.from(key))
    )
      return void reply.writeHead(401).end();
    reply.setHeader('connection', 'close');
    json(request)
      .then(handle)
      .then(
        (result) => reply.end(JSON.stringify({ result })),
        (error: Error) =>
          reply.writeHead(500).end((rootCause(error) as Error).message),
      );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = server.address() as AddressInfo;
  const file = addressFile(folder);
  await writeFile(file, JSON.stringify({ port, key }), { mode: 0o600 });

  return async () => {
    await rm(file, { force: true });
    server.close().closeAllConnections();
  };
}

export async function askServer(
  folder: string,
  request: unknown,
): Promise<unknown> {
  const reply = await readFile(addressFile(folder), 'utf8')
    .then((text) => {
      const { port, key } = JSON.parse(text) as Address;
      return fetch(`http://127.0.0.1:${port}`, {
        method: 'POST',
        headers: { authorization: key },
        body: JSON.stringify(request),
      });
    })
    .catch(() => undefined);
  if (reply?.status === 500) throw new OperatorError(await reply.text());
  if (!reply?.ok)
    throw new OperatorError(
      `The data folder ${folder} is in use by a process that does not answer. It may be starting or stopping: try again.`,
    );
  return ((await reply.json()) as { result: unknown }).result;
}
