import { fixed, traceCaption } from '@/src/numbers/decimal';
import { amountField } from '@/src/numbers/parse-number';
import { formFitQuestion } from '@/src/supplements/form-fit';

const field = amountField('mg', 2000);

test.each([
  ['325', 325],
  [' 325 ', 325],
  ['325 mg', 325],
  ['325MG', 325],
  ['325\u00a0milligrams', 325],
  ['32,5', 32.5],
  ['32.5', 32.5],
  ['.5', 0.5],
  ['32.', 32],
  ['0,125', 0.125],
  ['045', 45],
  ['1,000', 1000],
  ['1,200', 1200],
  ['1 000', 1000],
  ['1,000.5', 1000.5],
  ['1.000,5', 1000.5],
  ['３２５', 325],
  ['٣٢٫٥', 32.5],
  ['۳۲۵', 325],
])('%j reads as %d', (typed, value) => {
  expect(field.parse(typed)).toBe(value);
});

test.each([
  ['', 'Enter an amount in mg.'],
  ['abc', 'Write the amount in digits.'],
  ['1e3', 'Use a plain number, with no letters or symbols in it.'],
  ['1½', 'Use a plain number, with no letters or symbols in it.'],
  ['3..5', 'Use one decimal point or comma at most.'],
  ['32 5', 'Remove the space inside the number.'],
  ['1.200', 'This could mean 1200 or 1.2. Type the one you mean.'],
  ['325 mcg', 'Enter the amount in mg, not “mcg”.'],
  ['-5', 'The amount can’t be negative.'],
  ['0', 'Enter more than 0 mg.'],
  ['2000.1', 'Enter at most 2,000 mg.'],
  ['9'.repeat(100_000), 'That is too long for an amount.'],
])('refusal %# names its cause', (typed, message) => {
  expect(field.safeParse(typed).error.issues[0].message).toBe(message);
});

test('rounding is half up, whatever the float noise', () => {
  expect([16.25, 30 * 0.1 * 0.35, 1.005 * 10, 0.049].map((value) => fixed(value))).toEqual([
    '16.3',
    '1.1',
    '10.1',
    '0.0',
  ]);
  expect([0.049, 0.05].map(traceCaption)).toEqual(['less than 0.05 mg', undefined]);
});

test.each([
  ['ferrous_sulfate', 130, undefined],
  ['ferrous_sulfate', 330, undefined],
  ['ferrous_sulfate', 65, true],
  ['ferrous_sulfate', 331, false],
  ['carbonyl', 5, false],
  ['elemental_label', 325, false],
])('%s at %d mg may be elemental: %s', (form, tabletMg, mayBeElemental) => {
  expect(formFitQuestion(form, tabletMg)?.mayBeElemental).toBe(mayBeElemental);
});
