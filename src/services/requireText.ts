import { AppError } from '../domain/AppError';
import { parseText } from '../domain/input';
import type { TextFieldName } from '../domain/limits';

/** Returns `text` normalized, or throws an AppError with code `invalidInput`. */
export function requireText(field: TextFieldName, text: string): string {
  const result = parseText(field, text);
  if (result.ok) return result.value;
  const message = `field=${field} rejects a text of length=${text.length}`;
  throw new AppError({ code: 'invalidInput', message, userMessage: result.userMessage });
}
