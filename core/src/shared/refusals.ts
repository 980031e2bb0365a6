/** For each code, its HTTP status and the message that API clients get. */
export type RefusalTable = Record<string, readonly [number, string]>;

export const sharedRefusals = {
  malformed: [400, 'The request is malformed.'],
  no_session: [401, 'Sign in first.'],
  forbidden: [403, 'You do not have permission to do this.'],
  not_found: [404, 'There is no such record.'],
  id_taken: [409, 'This id already belongs to another record.'],
  too_large: [413, 'The request is too large.'],
  unsupported_type: [415, 'This kind of content is not accepted here.'],
  too_many_requests: [429, 'Too many requests. Wait a minute and retry.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The server cannot reach its storage. Retry shortly.'],
} as const satisfies RefusalTable;
