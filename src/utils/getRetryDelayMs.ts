const FIRST_RETRY_DELAY_MS = 1000;

/** Returns an exponential delay with jitter, so that a school's devices do not all retry at once. */
export function getRetryDelayMs(
  failureCount: number,
  maxDelayMs: number,
): number {
  const ceilingMs = Math.min(
    maxDelayMs,
    FIRST_RETRY_DELAY_MS * 2 ** failureCount,
  );
  return ceilingMs * (0.5 + Math.random() / 2);
}
