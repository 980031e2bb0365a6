import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { Client, outcome } from '../testing/client';
import { emptyPostgresDatabase } from '../testing/databases';
import { SITE } from '../testing/fixtures';
import { startIssuer } from '../testing/issuer';
import { freePort, startPostgres } from '../testing/postgres-server';
import { said, scratchFolder, scratchServer } from '../testing/scratch';
import { runCommand } from '../testing/server-process';
import { act, addTask, uploadPhoto } from '../testing/task-fixtures';

let postgres: Awaited<ReturnType<typeof startPostgres>>;
let issuer: Awaited<ReturnType<typeof startIssuer>>;

beforeAll(async () => {
  postgres = await startPostgres();
  issuer = await startIssuer();
});
afterAll(async () => {
  postgres?.stop();
  await issuer?.stop();
});

async function asSuperuser(url: string, statement: string) {
  const admin = new pg.Client(url);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** Real records with one proof photo. */
async function recordProof(env: Record<string, string>) {
  const server = await scratchServer(env);
  const nonce = crypto.randomUUID();
  const { token } = await new Client(server.url).post('/auth/session', {
    provider: 'oidc',
    nonce,
    token: await issuer.sign({ sub: 'ona', nonce }),
  });
  const owner = new Client(server.url, token);
  const { location } = await owner.post('/businesses', {
    name: 'Café',
    location: SITE,
  });
  const task = await addTask({ manager: owner, location } as any);
  const photo_key = await uploadPhoto(owner, location);
  expect(outcome(await act(owner, task, 'complete', { photo_key }))).toBe(
    '200',
  );
  await server.stop();
  return {
    photo_key,
    fetchProof: ({ url }: { url: string }) =>
      new Client(url, token).send('GET', `/media/${photo_key}`),
  };
}

test('after a move, neither the old database nor another file store passes for the right one', async () => {
  const embedded = { ...issuer.env, DATA_DIR: scratchFolder() };
  const moved = {
    ...embedded,
    DATABASE_URL: await emptyPostgresDatabase(postgres.url),
  };
  const { photo_key, fetchProof } = await recordProof(embedded);
  const file = path.join(scratchFolder(), 'cafe.tar');
  expect(await runCommand(['backup', file], embedded)).toEqual(
    said(0, '2 files from the embedded database'),
  );
  expect(await runCommand(['restore', file], moved)).toEqual(
    said(0, 'into the PostgreSQL database'),
  );

  const otherStore = { ...moved, DATA_DIR: scratchFolder() };
  for (const command of [['serve'], ['backup', file]]) {
    expect(await runCommand(command, embedded)).toEqual(
      said(1, 'belong to another database'),
    );
    expect(await runCommand(command, otherStore)).toEqual(
      said(1, 'files are not in'),
    );
  }
  const server = await scratchServer(moved);
  expect((await fetchProof(server)).status).toBe(200);
  await server.stop();

  // The photos are lost for good, and the café must still clock in.
  expect(await runCommand(['adopt-files'], otherStore)).toEqual(
    said(0, 'now belong to'),
  );
  const bereft = await scratchServer(otherStore);
  expect(outcome(await fetchProof(bereft))).toBe('503 unavailable');
  expect((await bereft.stop()).output).toContain(
    `The proof ${photo_key} is not in`,
  );
  expect(await runCommand(['backup', file], otherStore)).toEqual(
    said(1, 'lacks 1 of the photos'),
  );
  expect(
    await runCommand(['restore', `${file}.incomplete`], {
      ...embedded,
      DATA_DIR: scratchFolder(),
    }),
  ).toEqual(said(1, '1 of the photos that the records name are missing'));
});

test('an installation made by mistake says that it is new, and replaces no backup', async () => {
  const env = {
    ...issuer.env,
    OIDC_ISSUER: `${issuer.url}/wrong`,
    DATA_DIR: scratchFolder(),
  };
  const { output } = await (await scratchServer(env)).stop();
  expect(output).toContain('This database is new');
  expect(output).toContain(`the embedded database in ${env.DATA_DIR}/records`);
  expect(output).toMatch(/OIDC_ISSUER.*answered 404/);

  const file = path.join(scratchFolder(), 'cafe.tar');
  fs.writeFileSync(file, 'last night');
  expect(await runCommand(['backup', file], env)).toEqual(
    said(1, 'There are no records here'),
  );
  expect(fs.readFileSync(file, 'utf8')).toBe('last night');
});

test('a PostgreSQL that is not prepared is refused with the way to prepare it', async () => {
  const start = (DATABASE_URL: string) =>
    runCommand([], { DATABASE_URL, DATA_DIR: scratchFolder() });
  const at = (parts: object) =>
    Object.assign(new URL(postgres.url), parts).href;
  for (const statement of [
    `create database latin encoding 'LATIN1' locale 'C' template template0`,
    'create role plain login',
    'create database no_vector owner plain',
    'create database not_theirs',
  ])
    await asSuperuser(postgres.url, statement);
  const taken = await emptyPostgresDatabase(postgres.url);
  await asSuperuser(taken, 'create table users ()');

  expect(await start(at({ pathname: 'latin' }))).toEqual(
    said(1, 'encoding must be UTF8'),
  );
  expect(await start('postgres://me:p#w/x@127.0.0.1:1/cafe')).toEqual(
    said(1, 'Percent-encode'),
  );
  for (const url of [
    taken,
    at({ username: 'plain', pathname: 'no_vector' }),
    at({ username: 'plain', pathname: 'not_theirs' }),
  ])
    expect(await start(url)).toEqual(
      said(1, 'DATABASE_URL must name a database'),
    );
});

test('the health check answers while PostgreSQL is silent', async () => {
  const url = new URL(await emptyPostgresDatabase(postgres.url));
  const [direct, relayed] = [Number(url.port), await freePort()];
  const sockets: net.Socket[] = [];
  const relay = net
    .createServer((near) => {
      const far = net.connect(direct, '127.0.0.1');
      for (const socket of [near, far])
        sockets.push(socket.on('error', () => undefined));
      near.pipe(far).pipe(near);
    })
    .listen(relayed, '127.0.0.1');
  onTestFinished(() => void relay.close());
  url.port = `${relayed}`;
  const server = await scratchServer({
    DATABASE_URL: url.href,
    DATA_DIR: scratchFolder(),
  });
  const health = async () => (await fetch(`${server.url}/health`)).status;

  expect(await health()).toBe(200);
  for (const socket of sockets) socket.pause();
  expect(await health()).toBe(503);
  for (const socket of sockets) socket.resume();
  expect(await health()).toBe(200);
});
