/** An expected failure. `message` is for developers; `userMessage` is shown on screen. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
  }
}

/** The serializable form of an error, as stored in Redux. */
export type AppError = { message: string; userMessage: string | null };

export function serializeError(error: unknown): AppError {
  return {
    message: error instanceof Error ? error.message : String(error),
    userMessage: findUserMessage(error),
  };
}

/** Returns the `userMessage` of a UserFacingError or an AppError, and null for other values. */
export function findUserMessage(error: unknown): string | null {
  const hasUserMessage = typeof error === 'object' && error !== null && 'userMessage' in error;
  return hasUserMessage && typeof error.userMessage === 'string' ? error.userMessage : null;
}
