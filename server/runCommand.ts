export function formatError(error: Error): string {
  return error instanceof AggregateError ? error.errors.map(formatError).join('; ') : error.message;
}

/** Runs an entry point. A failure prints its message, without a stack trace, and exits with status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch(error => {
    console.error(formatError(error));
    process.exit(1);
  });
}
