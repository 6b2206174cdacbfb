/** Settles like `operation`, unless `timeoutMs` passes first. It does not cancel `operation`. */
export function rejectAfterTimeout<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`The operation timed out after ${timeoutMs} ms.`)), timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
