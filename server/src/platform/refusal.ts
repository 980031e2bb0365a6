import { REFUSALS, type RefusalCode } from '@shift-staff/core/refusals';

/** Thrown anywhere in a request, it becomes the reply `{code, message, ...details}`. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly details: Record<string, unknown> & { message?: string } = {},
  ) {
    const [status, message] = REFUSALS[code];
    super(details.message ?? message);
    this.status = status;
  }
}

export function malformed(field: string, problem: string): Refusal {
  return new Refusal('malformed', { field, message: `${field}: ${problem}` });
}

/** The only row of a look-up, or 404. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
