/** An error with a `code` that a feature maps to the words on screen. `message` is technical. */
export class AppError<Code extends string = string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

const DISK_FULL_PATTERN = /ENOSPC|SQLITE_FULL|disk is full|no space left|enough space/i;

/** Native libraries report a full disk only in the message, so that case is matched by text. */
export function getErrorCode(error: unknown): string {
  if (error instanceof AppError) return error.code;
  if (error instanceof Error && error.cause) return getErrorCode(error.cause);
  return DISK_FULL_PATTERN.test(String(error)) ? 'disk_full' : 'unknown';
}

export type ErrorTexts<Code extends string = string> = Readonly<Record<Code, string>>;

export function getErrorCodeText(code: string | null, texts: ErrorTexts = {}): string {
  if (code !== null && code in texts) return texts[code];
  return code === 'disk_full'
    ? 'Your phone is out of storage. Free some space and try again.'
    : 'Something went wrong. Please try again.';
}

export function getErrorText(error: unknown, texts?: ErrorTexts): string {
  return getErrorCodeText(getErrorCode(error), texts);
}
