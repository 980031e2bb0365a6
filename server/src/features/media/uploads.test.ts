import { DAY_MS, HOUR_MS } from '@shift-staff/core/shared/time';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { outcome } from '../../testing/client';
import { newCafe } from '../../testing/fixtures';
import {
  act,
  addTask,
  fileForm,
  picture,
  upload,
  uploadPhoto,
} from '../../testing/task-fixtures';
import { startTestServer } from '../../testing/test-server';

const MB = 1024 * 1024;
const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
afterAll(() => server.stop());

const cafe = await newCafe(server);
const { staff: tom, manager, location } = cafe;
const jpeg = await picture(2000, 1500);
const route = `/media?location=${location.id}&kind=photo`;

const folder = path.join(server.services.settings.DATA_DIR, 'files');
fs.mkdirSync(folder, { recursive: true });
const storedFiles = () => fs.readdirSync(folder).sort();

const PART_HEAD =
  '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

/** A form of unstated length, which the test writes piece by piece. */
function openForm(type = 'multipart/form-data; boundary=edge') {
  const request = http.request(server.url + route, {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${tom.token}`, 'content-type': type },
  });
  request.on('error', () => undefined);
  const status = async () => (await once(request, 'response'))[0].statusCode;
  return { request, status };
}

test('a photo comes back as a JPEG and as a thumbnail', async () => {
  const png = await sharp(jpeg).png().toBuffer();
  const { key } = (await upload(tom, location, png)).body;
  for (const [query, width] of [
    ['', 1600],
    ['?size=thumb', 320],
  ] as const) {
    const { body, headers } = await tom.send('GET', `/media/${key}${query}`);
    expect(await sharp(body).metadata()).toMatchObject({
      format: 'jpeg',
      width,
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  }
  expect(outcome(await manager.send('GET', `/media/${key}`))).toBe(
    '403 forbidden',
  );
});

const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

test.each([
  ['HEIC', heic, 415, { code: 'photo_format', detected: 'heic' }],
  ['text', 'Cleaned it, honest', 415, { code: 'photo_format' }],
  ['nothing', '', 415, { code: 'file_empty' }],
  ['half a JPEG', jpeg.subarray(0, 9000), 415, { code: 'photo_damaged' }],
  ['2 MB and a byte', Buffer.alloc(2 * MB + 1), 413, { max_bytes: 2 * MB }],
  ['9 MB', Buffer.alloc(9 * MB), 413, { code: 'file_too_large' }],
])(
  'proof.jpg holding %s is refused with the cause, and the task stays open',
  async (_name, bytes, status, body) => {
    const task = await addTask(cafe, { photo_required: true });
    const before = storedFiles();
    const reply = await upload(tom, location, bytes);
    expect(reply).toMatchObject({ status, body });
    expect(storedFiles()).toEqual(before);
    await act(tom, task, 'complete', { photo_key: reply.body.key });
    expect((await tom.get(`/tasks/${task.id}`)).state).toBe('open');
  },
);

test('a photo of exactly 2 MB is taken', async () => {
  const padded = Buffer.concat([jpeg], 2 * MB);
  expect(outcome(await upload(tom, location, padded))).toBe('200');
});

test('a form that is not one whole file is refused', async () => {
  const before = storedFiles();
  const send = async (body: unknown) =>
    outcome(await tom.send('POST', route, body));
  expect(await send({ file: 'x' })).toBe('415 unsupported_type');
  expect(await send(new FormData())).toBe('400 malformed');
  expect(await send(fileForm(jpeg, 'photo'))).toBe('400 malformed');

  for (const type of [undefined, 'multipart/form-data']) {
    const { request, status } = openForm(type);
    request.write(PART_HEAD);
    request.end(jpeg);
    expect(await status()).toBe(400);
  }
  expect(storedFiles()).toEqual(before);
});

test('a stream is refused at the limit, before it ends', async () => {
  const { request, status } = openForm();
  request.write(PART_HEAD);
  request.write(Buffer.alloc(2 * MB + 4096));
  expect(await status()).toBe(413);
  request.destroy();
});

test('an upload that loses its connection stores nothing', async () => {
  const before = storedFiles().length;
  const { request } = openForm();
  request.write(PART_HEAD);
  await new Promise((sent) => request.write(jpeg, sent));
  await tom.get('/me');
  request.destroy();
  await uploadPhoto(tom, location);
  expect(storedFiles()).toHaveLength(before + 2);
});

test('the same upload again gives the same key and stores nothing more', async () => {
  const id = randomUUID();
  const before = storedFiles().length;
  const replies = await Promise.all(
    [1, 2, 3].map(() => upload(tom, location, jpeg, { id })),
  );
  const { key } = replies[0]!.body;
  expect(replies.map(({ body }) => body)).toEqual(Array(3).fill({ key }));

  for (const reply of [
    await upload(tom, location, await picture(), { id }),
    await upload(manager, location, jpeg, { id }),
  ])
    expect(outcome(reply)).toBe('409 id_taken');
  expect(storedFiles()).toHaveLength(before + 2);
  expect((await sharp(await tom.get(`/media/${key}`)).metadata()).width).toBe(
    1600,
  );
});

test('a full disk gives no key, and the retry leaves nothing stray', async () => {
  const id = randomUUID();
  const full = Object.assign(new Error('No space'), { code: 'ENOSPC' });
  const { files } = server.services;
  const realPut = files.put;
  const put = vi
    .spyOn(files, 'put')
    .mockImplementationOnce(realPut)
    .mockRejectedValueOnce(full);
  const before = storedFiles();
  const refused = await upload(tom, location, jpeg, { id });
  put.mockRestore();
  expect(outcome(refused)).toBe('503 unavailable');

  const { key } = (await upload(tom, location, jpeg, { id })).body;
  expect(storedFiles()).toEqual([...before, key, `${key}.thumb`].sort());
  expect(outcome(await tom.send('GET', `/media/${key}?size=thumb`))).toBe(
    '200',
  );
});

test.each(['voice', 'document'])(
  'a %s file is kept as sent, as a download for its uploader alone',
  async (kind) => {
    const page = '<html><body>Closing procedure</body></html>';
    const { key } = (await upload(manager, location, page, { kind })).body;
    const { body, headers } = await manager.send('GET', `/media/${key}`);
    expect(body.toString()).toBe(page);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
    });
    expect(outcome(await cafe.owner.send('GET', `/media/${key}`))).toBe(
      '403 forbidden',
    );

    const sized = async (size: number) =>
      outcome(await upload(manager, location, Buffer.alloc(size), { kind }));
    expect(await sized(10 * MB)).toBe('200');
    expect(await sized(10 * MB + 1)).toBe('413 file_too_large');
  },
);

test('an unknown key is not found', async () => {
  for (const key of [randomUUID(), '..%2Fdatabase'])
    expect(outcome(await tom.send('GET', `/media/${key}`))).toBe(
      '404 not_found',
    );
});

test('after 30 days unused uploads go, and proof stays even if sent back', async () => {
  const unused = await uploadPhoto(tom, location);
  const proof = await uploadPhoto(tom, location);
  const task = await addTask(cafe);
  await act(tom, task, 'complete', { photo_key: proof });
  await act(manager, task, 'reopen', { reason: 'Blurred' });

  server.clock.advance(30 * DAY_MS);
  await server.runJobs();
  expect(outcome(await tom.send('GET', `/media/${unused}`))).toBe('200');

  server.clock.advance(HOUR_MS);
  await server.runJobs();
  expect(storedFiles()).toEqual([proof, `${proof}.thumb`]);
  expect(outcome(await act(tom, task, 'complete', { photo_key: unused }))).toBe(
    '422 photo_invalid',
  );
});
