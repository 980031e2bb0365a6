import type { Settings } from '../settings';
import type { Api } from './api';

function contentPolicy({ OIDC_ISSUER }: Settings): string {
  const issuer = OIDC_ISSUER ? new URL(OIDC_ISSUER).origin : '';
  return [
    "default-src 'self'",
    // React Native for Web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob:",
    `connect-src 'self' blob: data: ${issuer}`.trim(),
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function addSecurityHeaders(api: Api, settings: Settings): void {
  const headers = {
    'content-security-policy': contentPolicy(settings),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    'referrer-policy': 'no-referrer',
    'cross-origin-resource-policy': 'same-origin',
    'permissions-policy':
      'geolocation=(self), camera=(self), microphone=(self)',
    // Browsers ignore it over plain HTTP.
    'strict-transport-security': 'max-age=31536000',
  };
  api.addHook('onRequest', (_request, reply, next) => {
    void reply.headers(headers);
    next();
  });
}
