/** A misconfiguration that the operator can fix. Its message is one sentence, printed without a stack trace. */
export class StartupError extends Error {}
