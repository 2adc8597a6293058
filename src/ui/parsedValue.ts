import { AppError } from '../domain/AppError';
import type { ParseResult } from '../domain/input';

export function getParsedValue<Value>(result: ParseResult<Value>): Value {
  if (result.ok) return result.value;
  throw new AppError({
    code: 'invalidInput',
    message: `parse failed: ${result.userMessage}`,
    userMessage: result.userMessage,
  });
}
