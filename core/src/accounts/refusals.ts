import type { RefusalTable } from '../shared/refusals';

export const accountRefusals = {
  sign_in_refused: [401, 'The sign-in token was not accepted.'],
  provider_unavailable: [503, 'The sign-in provider cannot be reached.'],
} as const satisfies RefusalTable;
