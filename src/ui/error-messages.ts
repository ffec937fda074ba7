import { AppError, type AppErrorCode } from '@/domain/app-error';
import { MAX_ITEM_COUNT, MAX_STOP_COUNT } from '@/domain/limits';

export const ERROR_MESSAGES: Record<AppErrorCode, string> = {
  'invalid-record': 'This change would leave the plan invalid.',
  'item-limit': `A plan holds up to ${MAX_ITEM_COUNT} items. Put the rest in another plan.`,
  'plan-changed': 'The plan has changed since.',
  'plan-not-found': 'This plan is no longer on this phone.',
  'stop-has-cargo': 'Move or delete this stop’s cargo first.',
  'stop-limit': `A plan holds up to ${MAX_STOP_COUNT} stops. Put the rest in another plan.`,
  'value-too-large': 'The plan is too large to store. Shorten its notes or tags.',
};

/** Returns the cause of a failed write, for users. */
export function describeSaveError(error: unknown): string {
  return error instanceof AppError
    ? ERROR_MESSAGES[error.code]
    : 'The phone’s storage may be full. Free some space and try again.';
}

/** Returns the cause of a failed file, share or print operation, as the platform reported it. */
export function describeDeviceError(error: unknown): string {
  if (error instanceof AppError) return ERROR_MESSAGES[error.code];
  // An Expo module error is a chain; its last link is the cause.
  const message = error instanceof Error ? error.message : String(error);
  return message.replace(/^[^]*Caused by: /, '');
}
