import { expect, it, vi } from 'vitest';
import { QueryBatcher } from '../../src/server/db/query-batcher';

const doubleValues = async (values) => values.map((value) => value * 2);

it('resolves the inputs of one event loop turn from one batch', async () => {
  const runBatch = vi.fn(doubleValues);
  const batcher = new QueryBatcher(runBatch);
  expect(await Promise.all([1, 2, 3].map((value) => batcher.submitInput(value)))).toEqual([2, 4, 6]);
  expect(runBatch).toHaveBeenCalledOnce();
});

it('resolves more inputs than its concurrent batches hold', async () => {
  const batcher = new QueryBatcher(doubleValues);
  const values = Array.from({ length: 1000 }, (_, index) => index);
  expect(await Promise.all(values.map((value) => batcher.submitInput(value)))).toEqual(await doubleValues(values));
});

it('fails the inputs of a failed batch', async () => {
  const batcher = new QueryBatcher(() => Promise.reject(new Error('Connection lost')));
  await expect(batcher.submitInput(1)).rejects.toThrow('Connection lost');
});

it('runs the batch that follows a failed one', async () => {
  const batcher = new QueryBatcher(vi.fn(doubleValues).mockRejectedValueOnce(new Error('Connection lost')));
  await Promise.allSettled([batcher.submitInput(1)]);
  expect(await batcher.submitInput(2)).toBe(4);
});
