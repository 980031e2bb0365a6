import { z } from 'zod';
import { shift } from '../attendance/schemas';
import { id, instant, language, name, text } from '../shared/schemas';
import { ownMembership, role } from '../team/schemas';

export const user = z.object({
  id,
  display_name: z.string(),
  ui_lang: language,
  translate_lang: language,
  notifications: z.boolean(),
  push_token: z.string().nullable(),
});
export type User = z.infer<typeof user>;

export const userChange = z
  .object({
    display_name: name,
    ui_lang: language,
    translate_lang: language,
    notifications: z.boolean(),
    push_token: text(512).nullable(),
  })
  .partial();
export type UserChange = z.infer<typeof userChange>;

const identityProvider = z.enum(['apple', 'google', 'oidc']);
export type IdentityProvider = z.infer<typeof identityProvider>;

export const signIn = z.object({
  provider: z.enum([...identityProvider.options, 'demo']),
  token: text(8192),
  nonce: text(256).optional(),
  display_name: name.optional(),
  /** The language of a new account; an existing one keeps its own. */
  ui_lang: language.optional(),
});
export type SignIn = z.infer<typeof signIn>;

export const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

export const lateSignOut = z.object({
  token_hash: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .describe('The SHA-256 of the session token, in hexadecimal.')
    .meta({ examples: ['0'.repeat(64)] }),
});

const providerOption = z.object({
  provider: identityProvider,
  name: z.string(),
  issuer: z.string(),
  /** A platform without a client id does not offer this provider. */
  client_ids: z
    .object({ web: z.string(), ios: z.string(), android: z.string() })
    .partial(),
});
export type ProviderOption = z.infer<typeof providerOption>;

export const signInOptions = z.object({
  demo: z.boolean(),
  providers: z.array(providerOption),
});
export type SignInOptions = z.infer<typeof signInOptions>;

export const demoKey = z.object({ key: text(256) });

export const demoPerson = z.object({
  display_name: z.string(),
  role,
  location_names: z.array(z.string()),
});
export type DemoPerson = z.infer<typeof demoPerson>;

export const me = z.object({
  user,
  /** Active ones only. */
  memberships: z.array(ownMembership),
  /** The latest of `open_shifts`. */
  open_shift: shift.nullable(),
  /** At most one for each business. */
  open_shifts: z.array(shift),
  demo: z.boolean(),
  /** The server's time, which timers follow in place of the phone's. */
  now: instant,
});
export type Me = z.infer<typeof me>;
