import { SECOND_MS } from '../../src/domain/time';
import { describeError } from '../../src/server/describe-error';

const SHUTDOWN_TIMEOUT_MS = 60 * SECOND_MS;

/** Runs a command's `main`. A failure prints one message, without a stack trace, and exits with status 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}

function abortShutdown(): void {
  console.error(`Requests or jobs were still running ${SHUTDOWN_TIMEOUT_MS} ms after the shutdown signal.`);
  process.exit(1);
}

export function registerShutdown(shutDown: () => Promise<void>): void {
  let isShuttingDown = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm forwards the terminal's signal, so each one may arrive twice.
    process.on(signal, () => {
      if (isShuttingDown) return;
      isShuttingDown = true;
      setTimeout(abortShutdown, SHUTDOWN_TIMEOUT_MS);
      void runMain(shutDown).then(() => process.exit(0));
    });
  }
}
