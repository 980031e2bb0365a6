/** A problem that the operator can fix, so the command prints it without a stack trace. */
export class OperatorError extends Error {}
