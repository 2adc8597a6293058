/** An expected failure. `message` names parameters and values; `userMessage` says what to do next. */
export class AppError extends Error {
  readonly code: string;
  readonly userMessage: string;

  constructor(details: { code: string; message: string; userMessage: string; cause?: unknown }) {
    super(details.message, { cause: details.cause });
    this.name = 'AppError';
    this.code = details.code;
    this.userMessage = details.userMessage;
  }
}
