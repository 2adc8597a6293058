import { createContext } from 'react';
import { AppError } from '../domain/AppError';

/** Shows the failure of an action that the user started. */
export const ErrorHandlerContext = createContext<(error: unknown) => void>((error) => {
  throw error;
});

export function hasErrorCode(error: unknown, code: string): error is AppError {
  return error instanceof AppError && error.code === code;
}

export function getUserMessage(error: unknown): string {
  if (error instanceof AppError) return error.userMessage;
  return `Something unexpected went wrong. Try again, and restart the app if it happens again. (${String(error)})`;
}
