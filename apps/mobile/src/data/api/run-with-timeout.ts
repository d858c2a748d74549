/**
 * Aborts `operation` after `timeoutMs` or when one of `signals` aborts. The result rejects at that moment whether or
 * not `operation` reacts, so a fetch implementation that ignores the signal while it reads the body cannot hang.
 */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  signals: readonly (AbortSignal | undefined)[],
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (signals.some((signal) => signal?.aborted)) {
    throw new Error('operation was aborted before it started');
  }
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  const timer = setTimeout(abortOperation, timeoutMs);
  signals.forEach((signal) => signal?.addEventListener('abort', abortOperation));
  try {
    return await new Promise((resolve, reject) => {
      controller.signal.addEventListener('abort', () =>
        reject(new Error(`operation was aborted or exceeded timeoutMs ${timeoutMs}`)),
      );
      operation(controller.signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    signals.forEach((signal) => signal?.removeEventListener('abort', abortOperation));
  }
}
