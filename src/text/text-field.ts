import { z } from 'zod';

/** A form field for free text. Text past the limit is refused, never cut. */
export function textField(maxLength: number): z.ZodString {
  // Spreading counts an emoji as one character, where `length` counts two.
  return z
    .string()
    .refine((text) => [...text.trim()].length <= maxLength, `Use at most ${maxLength} characters.`);
}

export const noteField = textField(500).trim();
