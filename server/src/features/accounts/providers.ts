import type { ProviderOption } from '@shift-staff/core/accounts/schemas';
import { z } from 'zod';
import { rootCause } from '../../platform/log';
import type { Settings } from '../../platform/settings';

export interface Provider extends ProviderOption {
  /** Every spelling of `iss` that its tokens use. */
  issuers: string[];
  findKeysUrl(): Promise<string>;
}

const APPLE = 'https://appleid.apple.com';
const GOOGLE = 'https://accounts.google.com';
const discovery = z.object({ jwks_uri: z.url() });

async function discoverKeysUrl(issuer: string): Promise<string> {
  const reply = await fetch(`${issuer}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(5000),
  });
  if (!reply.ok) throw new Error(`${reply.url} answered ${reply.status}`);
  return discovery.parse(await reply.json()).jwks_uri;
}

export function audiencesOf({ client_ids }: Provider): string[] {
  return Object.values(client_ids).filter((clientId) => clientId !== undefined);
}

export function configuredProviders(settings: Settings): Provider[] {
  const { OIDC_ISSUER = '', OIDC_CLIENT_ID } = settings;
  const issuer = OIDC_ISSUER.replace(/\/$/, '');
  const providers: Provider[] = [
    {
      provider: 'apple',
      name: 'Apple',
      issuer: APPLE,
      issuers: [APPLE],
      client_ids: {
        ios: settings.APPLE_BUNDLE_ID,
        web: settings.APPLE_SERVICES_ID,
      },
      findKeysUrl: async () => `${APPLE}/auth/keys`,
    },
    {
      provider: 'google',
      name: 'Google',
      issuer: GOOGLE,
      issuers: [GOOGLE, 'accounts.google.com'],
      client_ids: {
        web: settings.GOOGLE_WEB_CLIENT_ID,
        ios: settings.GOOGLE_IOS_CLIENT_ID,
        android: settings.GOOGLE_ANDROID_CLIENT_ID,
      },
      findKeysUrl: async () => 'https://www.googleapis.com/oauth2/v3/certs',
    },
    {
      provider: 'oidc',
      name: settings.OIDC_NAME,
      issuer,
      issuers: [issuer, `${issuer}/`],
      client_ids: {
        web: OIDC_CLIENT_ID,
        ios: OIDC_CLIENT_ID,
        android: OIDC_CLIENT_ID,
      },
      findKeysUrl: () => discoverKeysUrl(issuer),
    },
  ];
  return providers.filter((provider) => audiencesOf(provider).length > 0);
}

/** The server starts all the same: people who are signed in do not need the issuer. */
export async function issuerTrouble(settings: Settings): Promise<string[]> {
  const own = configuredProviders(settings).find(
    ({ provider }) => provider === 'oidc',
  );
  try {
    await own?.findKeysUrl();
    return [];
  } catch (error) {
    return [
      `Nobody can sign in through OIDC_ISSUER just now: ${(rootCause(error) as Error).message}`,
    ];
  }
}
