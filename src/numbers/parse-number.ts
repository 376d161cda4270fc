import { z } from 'zod';

type Parsed = { value: number; problem?: undefined } | { value?: undefined; problem: string };

const UNIT_WORDS: Record<string, RegExp> = { mg: /^(mgs|milligram(me)?s?)$/, g: /^gram(me)?s?$/ };
const NUMBER_THEN_UNIT = /^([\d.,][\d., ]*?) ?([a-zμ][a-zμ/]*)?$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
// A thousand in Berlin and one in Boston. A wrong guess would be a thousandfold error.
const AMBIGUOUS = /^[1-9]\d{0,2}\.\d{3}$/;

/** Folds case, spacing, and the full-width, Arabic and Persian digits that some keypads type. */
function fold(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseDigits(digits: string): Parsed {
  if (AMBIGUOUS.test(digits)) {
    const readings = `${digits.replace('.', '')} or ${Number(Number(digits).toFixed(2))}`;
    return { problem: `This could mean ${readings}. Type the one you mean.` };
  }
  const [, whole, , decimals = ''] = GROUPED.exec(digits) ?? [];
  if (whole) return { value: Number(`${whole.replace(/\D/g, '')}.${decimals}`) };
  if (DECIMAL.test(digits)) return { value: Number(digits.replace(',', '.')) };
  if (digits.includes(' ')) return { problem: 'Remove the space inside the number.' };
  return { problem: 'Use one decimal point or comma at most.' };
}

/** Reads a number as people type it. The field's own unit may follow. */
export function parseNumber(typed: string, unit: string): Parsed {
  const text = fold(typed);
  if (text === '') return { problem: `Enter an amount in ${unit}.` };
  if (!/\d/.test(text)) return { problem: 'Write the amount in digits.' };
  if (/^[-−]/.test(text)) return { problem: 'The amount can’t be negative.' };

  const [, digits, typedUnit] = NUMBER_THEN_UNIT.exec(text) ?? [];
  if (!digits) return { problem: 'Use a plain number, with no letters or symbols in it.' };
  if (typedUnit && typedUnit !== fold(unit) && !UNIT_WORDS[unit]?.test(typedUnit)) {
    return { problem: `Enter the amount in ${unit}, not “${typedUnit}”.` };
  }
  return parseDigits(digits);
}

/** A form field for an amount above 0 and at most `max`. */
export function amountField(unit: string, max: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .max(40, 'That is too long for an amount.')
    .transform((typed, context) => {
      const { value, problem } = parseNumber(typed, unit);
      if (problem !== undefined) context.addIssue(problem);
      return value ?? z.NEVER;
    })
    .pipe(
      z
        .number()
        .positive(`Enter more than 0 ${unit}.`)
        .max(max, `Enter at most ${max.toLocaleString('en-US')} ${unit}.`),
    );
}
