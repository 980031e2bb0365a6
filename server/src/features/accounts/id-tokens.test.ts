import { randomUUID } from 'node:crypto';
import { afterAll, expect, test, vi } from 'vitest';
import { DEMO_KEY, outcome } from '../../testing/client';
import { startIssuer } from '../../testing/issuer';
import { startTestServer } from '../../testing/test-server';

const issuer = await startIssuer();
const impostor = await startIssuer();
const server = await startTestServer({
  now: Date.now(),
  running: true,
  env: {
    ...issuer.env,
    APPLE_BUNDLE_ID: 'lt.example.app',
    GOOGLE_IOS_CLIENT_ID: 'ios-client',
    GOOGLE_WEB_CLIENT_ID: 'web-client',
  },
});
afterAll(() => Promise.all([server.stop(), issuer.stop(), impostor.stop()]));

async function tokenRequest(claims: object = {}, signer = issuer) {
  const nonce = randomUUID();
  return {
    provider: 'oidc',
    nonce,
    token: await signer.sign({ sub: 'one', nonce, ...claims }),
  };
}
const signIn = (request: object) =>
  server.stranger.send('POST', '/auth/session', request);

/** Answers for the vendors' key addresses, so that no test leaves this machine. */
function publishKeysAt(urls: string[], reply: () => Response) {
  const realFetch = fetch;
  return vi
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, options) => {
      if (urls.includes(String(url))) return reply();
      expect(String(url)).toMatch(/^http:\/\/127\.0\.0\.1/);
      return realFetch(url, options);
    });
}

test('a person is a subject, never an email address', async () => {
  const userOf = async (claims: object) =>
    (await signIn(await tokenRequest({ email: 'a@example.com', ...claims })))
      .body.user;
  const first = await userOf({ sub: 'ieva', name: 'Ieva Kairytė' });
  expect(first.display_name).toBe('Ieva Kairytė');
  expect(await userOf({ sub: 'ieva', name: 'Another name' })).toEqual(first);
  expect((await userOf({ sub: 'rokas' })).id).not.toBe(first.id);
});

test('a token works once', async () => {
  const request = await tokenRequest();
  const replies = await Promise.all([
    signIn(request),
    signIn(request),
    signIn(request),
  ]);
  expect(replies.map(outcome).sort()).toEqual([
    '200',
    '401 sign_in_refused',
    '401 sign_in_refused',
  ]);
});

const encode = (part: object) =>
  Buffer.from(JSON.stringify(part)).toString('base64url');
async function withParts(rewrite: (parts: string[]) => string[]) {
  const request = await tokenRequest();
  return { ...request, token: rewrite(request.token.split('.')).join('.') };
}

test.each<[string, () => Promise<object>]>([
  ['another audience', () => tokenRequest({ aud: 'other-app' })],
  ['another issuer', () => tokenRequest({ iss: impostor.url })],
  ['another issuer’s key', () => tokenRequest({ iss: issuer.url }, impostor)],
  ['an expired token', () => tokenRequest({ exp: Date.now() / 1000 - 120 })],
  ['no expiry', () => tokenRequest({ exp: undefined })],
  ['no subject', () => tokenRequest({ sub: undefined })],
  ['another nonce', () => tokenRequest({ nonce: 'other' })],
  [
    'no nonce at all',
    async () => ({
      ...(await tokenRequest({ nonce: undefined })),
      nonce: undefined,
    }),
  ],
  [
    'a changed payload',
    () =>
      withParts(([header, , signature]) => [
        header!,
        encode({ sub: 'owner' }),
        signature!,
      ]),
  ],
  [
    'no signature',
    () => withParts(([, payload]) => [encode({ alg: 'none' }), payload!, '']),
  ],
  [
    'text that is no token',
    async () => ({ provider: 'oidc', token: 'hello', nonce: 'n' }),
  ],
  [
    'the demo key',
    async () => ({ provider: 'demo', token: DEMO_KEY, display_name: 'Tom' }),
  ],
])('%s is refused', async (_what, request) => {
  expect(outcome(await signIn(await request()))).toBe('401 sign_in_refused');
});

test('Apple and Google tokens go through the same checks, as different people', async ({
  onTestFinished,
}) => {
  let isUp = false;
  const keys = publishKeysAt(
    [
      'https://appleid.apple.com/auth/keys',
      'https://www.googleapis.com/oauth2/v3/certs',
    ],
    () =>
      isUp
        ? Response.json({ keys: issuer.server.issuer.keys.toJSON() })
        : new Response('', { status: 500 }),
  );
  onTestFinished(() => keys.mockRestore());
  const via = async (provider: string, iss: string, aud: string) =>
    signIn({
      ...(await tokenRequest({ iss, aud })),
      provider,
      display_name: 'Tom',
    });

  expect(
    outcome(await via('apple', 'https://appleid.apple.com', 'lt.example.app')),
  ).toBe('503 provider_unavailable');
  isUp = true;
  const apple = await via(
    'apple',
    'https://appleid.apple.com',
    'lt.example.app',
  );
  const google = await via('google', 'accounts.google.com', 'ios-client');
  expect(apple.body.user.display_name).toBe('Tom');
  expect(google.body.user.id).not.toBe(apple.body.user.id);
  expect(
    (await via('google', 'https://accounts.google.com', 'web-client')).body
      .user,
  ).toEqual(google.body.user);
  expect(outcome(await via('apple', 'accounts.google.com', 'ios-client'))).toBe(
    '401 sign_in_refused',
  );
});

test('with a provider there is no demo', async () => {
  const { demo, providers } = await server.stranger.get('/auth/providers');
  expect([demo, providers.map((each: any) => each.provider)]).toEqual([
    false,
    ['apple', 'google', 'oidc'],
  ]);
  expect(
    (await server.stranger.send('POST', '/auth/demo-people', { key: DEMO_KEY }))
      .status,
  ).toBe(401);
});
