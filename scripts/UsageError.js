/** An error that the operator can correct. It is printed without a stack trace. */
export class UsageError extends Error {}
