/** A refused connection to `localhost` is an AggregateError with no message of its own. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

/** Runs a command's `main`. A failure prints one message, without a stack trace, and exits with status 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}

export function registerShutdown(shutDown: () => Promise<void>): void {
  let isShuttingDown = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm forwards the terminal's signal, so each one may arrive twice.
    process.on(signal, () => {
      if (isShuttingDown) return;
      isShuttingDown = true;
      void runMain(shutDown).then(() => process.exit(0));
    });
  }
}
