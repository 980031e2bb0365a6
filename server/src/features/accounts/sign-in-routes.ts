import {
  demoKey,
  demoPerson,
  lateSignOut,
  session,
  signIn,
  signInOptions,
  type SignIn,
} from '@shift-staff/core/accounts/schemas';
import { done, pageOf } from '@shift-staff/core/shared/schemas';
import type { Services } from '../../platform/feature';
import type { Api } from '../../platform/http/api';
import { failuresPerMinute } from '../../platform/http/rate-limits';
import { readDemoKey } from '../../platform/installation';
import { wholeList } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';
import { demoIdentity, listSamplePeople, requireDemoKey } from './demo-sign-in';
import { idTokenVerifier } from './id-tokens';
import { configuredProviders } from './providers';
import { endSession, openSession, type Identity } from './sessions';

export async function signInRoutes(
  api: Api,
  services: Services,
): Promise<void> {
  const { db, settings } = services;
  const key = await readDemoKey(services);
  const providers = configuredProviders(settings);
  const verifiers = new Map(
    providers.map((each) => [each.provider, idTokenVerifier(services, each)]),
  );
  const limitGuesses = failuresPerMinute(settings.FAILURES_PER_MINUTE);

  async function identify(request: SignIn): Promise<Identity> {
    if (request.provider === 'demo') {
      requireDemoKey(key, request.token);
      return demoIdentity(request.display_name);
    }
    const verify = verifiers.get(request.provider);
    if (!verify)
      throw new Refusal('sign_in_refused', {
        message: 'This server does not use that provider.',
      });
    return verify(request);
  }

  api.get(
    '/auth/providers',
    {
      schema: {
        summary: 'The ways to sign in to this server',
        'x-access': 'public',
        response: { 200: signInOptions },
      },
    },
    () => ({ demo: key !== null, providers }),
  );

  api.post(
    '/auth/demo-people',
    {
      schema: {
        summary: 'The sample people, for whoever has the demo key',
        'x-access': 'public',
        body: demoKey,
        response: { 200: pageOf(demoPerson) },
      },
    },
    ({ body, ip }) =>
      limitGuesses(ip, async () => {
        requireDemoKey(key, body.key);
        return wholeList(await listSamplePeople(db));
      }),
  );

  api.post(
    '/auth/session',
    {
      schema: {
        summary: 'Exchange an ID token, or the demo key, for a session',
        'x-access': 'public',
        body: signIn,
        response: { 200: session },
      },
    },
    async ({ body, ip }) =>
      openSession(services, await limitGuesses(ip, () => identify(body)), body),
  );

  api.delete(
    '/auth/session',
    {
      schema: {
        summary: 'Sign out',
        'x-access': 'signed_in',
        response: { 200: done },
      },
    },
    async ({ actor }) => {
      await endSession(db, actor.token_hash);
      return { ok: true as const };
    },
  );

  api.post(
    '/auth/sign-out',
    {
      schema: {
        summary:
          'End a session by its token’s hash, for a device that signed out while offline',
        'x-access': 'public',
        body: lateSignOut,
        response: { 200: done },
      },
    },
    async ({ body, ip }) => {
      await limitGuesses(ip, () => endSession(db, body.token_hash));
      return { ok: true as const };
    },
  );
}
