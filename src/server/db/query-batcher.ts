import { setImmediate } from 'node:timers/promises';

const MAX_BATCH_SIZE = 64;
const MAX_CONCURRENT_BATCHES = 2;

interface QueuedInput<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/** Lets concurrent requests share one statement. A batch starts after all its inputs arrived, so none reads stale data. */
export class QueryBatcher<Input, Output> {
  private readonly queue: QueuedInput<Input, Output>[] = [];
  private activeFlushCount = 0;

  /** @param runBatch resolves to one output per input, in order */
  constructor(private readonly runBatch: (inputs: Input[]) => Promise<Output[]>) {}

  submitInput(input: Input): Promise<Output> {
    return new Promise((resolve, reject) => {
      this.queue.push({ input, resolve, reject });
      if (this.activeFlushCount < MAX_CONCURRENT_BATCHES) void this.flushQueue();
    });
  }

  private async flushQueue(): Promise<void> {
    this.activeFlushCount += 1;
    // Lets the other requests of this turn of the event loop join the batch.
    await setImmediate();
    while (this.queue.length > 0) {
      const batch = this.queue.splice(0, MAX_BATCH_SIZE);
      try {
        const outputs = await this.runBatch(batch.map(({ input }) => input));
        for (const [index, output] of outputs.entries()) batch[index]?.resolve(output);
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    this.activeFlushCount -= 1;
  }
}
