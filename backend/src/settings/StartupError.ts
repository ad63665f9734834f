/** A misconfiguration that the operator can fix. Its message is one sentence, printed without a stack trace. */
export class StartupError extends Error {}

/** For an entry point: prints a `StartupError` and sets a failing exit code. Any other error is rethrown. */
export function reportStartupError(error: unknown): void {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
