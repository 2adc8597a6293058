export type ParseResult<T> = { ok: true; value: T } | { ok: false; userMessage: string };

export function acceptInput<T>(value: T): ParseResult<T> {
  return { ok: true, value };
}

export function rejectInput(userMessage: string): ParseResult<never> {
  return { ok: false, userMessage };
}
