/** Logs in development only: an error can contain the text of a plan. */
export function logError(message: string, error: unknown): void {
  if (__DEV__) console.warn(message, error);
}
