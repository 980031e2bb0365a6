import { OAuth2Server } from 'oauth2-mock-server';

export const OIDC_CLIENT_ID = 'shift-staff-test';

/** A real OpenID Connect issuer on a loopback port; `env` points a server at it. */
export async function startIssuer() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  const url = `http://127.0.0.1:${server.address().port}`;
  server.issuer.url = url;
  return {
    server,
    url,
    env: { OIDC_ISSUER: url, OIDC_CLIENT_ID, OIDC_NAME: 'Company account' },
    sign: (claims: object) =>
      server.issuer.buildToken({
        scopesOrTransform: (_header, payload) =>
          Object.assign(payload, { aud: OIDC_CLIENT_ID }, claims),
      }),
    stop: () => server.stop(),
  };
}
