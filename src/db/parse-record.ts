import type * as z from 'zod/mini';

/** Returns null when `text` is absent, is not JSON or does not match `schema`. */
export function parseRecord<Value>(
  schema: z.ZodMiniType<Value>,
  text: string | null,
): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
