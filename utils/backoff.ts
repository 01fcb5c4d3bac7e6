/** firstDelayMs after the first failure, doubling with each further one up to maxDelayMs. */
export function getBackoffDelay(
  failureCount: number,
  firstDelayMs: number,
  maxDelayMs: number,
): number {
  return Math.min(firstDelayMs * 2 ** (failureCount - 1), maxDelayMs);
}
