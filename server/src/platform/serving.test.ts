import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { DEMO_KEY } from '../testing/client';
import { clock, fixAt, newCafe } from '../testing/fixtures';
import { startTestServer, type TestServer } from '../testing/test-server';

const lines: string[] = [];
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({
    env: { LOG_LEVEL: 'debug' },
    logTo: { write: (line) => void lines.push(line) },
  });
});
afterAll(() => server.stop());

const get = (url: string, headers = {}) => server.app.inject({ url, headers });

test('the log tells what happened to whom, and holds no token, code or coordinates', async () => {
  const { owner, staff, location } = await newCafe(server);
  const { code } = await owner.post('/invites', {
    location_id: location.id,
    role: 'staff',
  });
  await (await server.signIn('Ieva')).post('/invites/redeem', { code });
  await get(`/nowhere/${code}?token=${staff.token}`);
  await clock(staff, 'in', location, fixAt(400));
  // The database's own error quotes the row that it refused.
  await server.sql('alter table clock_events add unknown int not null');
  await clock(staff, 'in', location);
  await server.sql('alter table clock_events drop unknown');

  const ofClocking = { route: '/clock-events', user_id: staff.id };
  await vi.waitFor(() =>
    expect(lines.map((line) => JSON.parse(line))).toEqual(
      expect.arrayContaining(
        [
          { level: 'debug', route: '/invites/redeem', status: 200 },
          {
            level: 'info',
            ...ofClocking,
            status: 422,
            refusal: 'outside_site',
          },
          { level: 'info', ...ofClocking, status: 500 },
          { level: 'error', err: expect.objectContaining({ code: '23502' }) },
        ].map((fields) => expect.objectContaining(fields)),
      ),
    ),
  );
  const log = lines.join('');
  for (const secret of [staff.token, owner.token, DEMO_KEY, code, '25.2797'])
    expect(log).not.toContain(secret);
});

test.each(['/app/', '/health', '/me', '/nowhere'])(
  '%s has the security headers',
  async (url) => {
    const { headers } = await get(url);
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age'),
    });
    const policy = `${headers['content-security-policy']}`;
    expect(policy).toContain("default-src 'self';");
    expect(policy).toContain("frame-ancestors 'none'");
    expect(policy).not.toMatch(/script-src|unsafe-eval|\*/);
  },
);

test('scripts are compressed and kept for good, the page is checked each time, and data is never kept', async () => {
  const page = await get('/app/');
  expect(page.headers['cache-control']).toContain('max-age=0');
  const again = await get('/app/', { 'if-none-match': page.headers.etag });
  expect(again.statusCode).toBe(304);
  expect((await get('/me')).headers['cache-control']).toBe('no-store');

  const script = /<script src="([^"]+)"/.exec(page.body)![1]!;
  const plain = await get(script);
  for (const encoding of ['br', 'gzip']) {
    const { headers, rawPayload } = await get(script, {
      'accept-encoding': encoding,
    });
    expect(headers).toMatchObject({
      'content-encoding': encoding,
      'cache-control': expect.stringContaining('immutable'),
      vary: expect.stringMatching(/accept-encoding/i),
    });
    expect(rawPayload.length).toBeLessThan(plain.rawPayload.length / 2);
  }
});

test('a blank query parameter counts as not given', async () => {
  const { staff, location } = await newCafe(server);
  await clock(staff, 'in', location);
  const blanks = 'state=&from=&to=&user=&cursor=';
  const { items } = await staff.get(
    `/shifts?location=${location.id}&${blanks}`,
  );
  expect(items).toMatchObject([{ user_id: staff.id, state: 'open' }]);
  expect(await staff.send('GET', `/shifts?location=&${blanks}`)).toMatchObject({
    status: 400,
    body: { field: 'location' },
  });
});

test('the API document gives every route its reply, and an upload its form', async () => {
  const { paths } = await server.stranger.get('/openapi.json');
  for (const operation of Object.values<any>(paths).flatMap(Object.values)) {
    expect(operation.responses, operation.summary).toHaveProperty(
      '200.content',
    );
    expect(Object.keys(operation.responses['4XX'].content)).toEqual([
      'application/json',
    ]);
  }
  expect(
    paths['/media'].post.requestBody.content['multipart/form-data'].schema
      .required,
  ).toEqual(['file']);
});
