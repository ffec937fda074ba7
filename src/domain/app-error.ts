export type AppErrorCode =
  | 'invalid-record'
  | 'item-limit'
  | 'plan-changed'
  | 'plan-not-found'
  | 'stop-has-cargo'
  | 'stop-limit'
  | 'value-too-large';

/** A violated rule. `message` is for developers; `code` selects the text that users see. */
export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}
