import { parse } from 'papaparse';

import { doseOf } from '@/src/absorption/iron-source';
import { progressOfDonations, replacedCurve } from '@/src/donations/progress';
import { historyCsv } from '@/src/history/csv';
import { monthlyAverages, totalsBetween } from '@/src/history/day-totals';
import { blankLabForm, labFormSchema, toLabForm, toLabResult } from '@/src/labs/lab-form';
import { seriesByUnit } from '@/src/labs/series';
import { formatDay } from '@/src/time/format';
import { HOUR } from '@/src/time/instant';
import {
  closedWindow,
  food,
  labResult,
  openWindow,
  storeOn,
  supplement,
  tablet,
} from '@/test/support/records';
import { travelTo } from '@/test/support/travel';

const START = Date.parse('2027-01-07T08:00:00+05:30');

async function csvOf(fill) {
  const store = await storeOn();
  fill(store);
  return historyCsv(store.getState().data.windows);
}

test('the CSV has a byte-order mark and one row for each closed window, oldest first', async () => {
  travelTo('Asia/Kolkata');
  const csv = await csvOf((store) => {
    closedWindow(store, START + 4 * HOUR, [tablet()], ['vitamin_c']);
    closedWindow(store, START, [tablet(), food('ground_beef_cooked', 100)], ['tea', 'milk_cheese']);
    openWindow(store, START + 8 * HOUR);
  });
  expect(csv.split('\r\n')).toEqual([
    '\uFEFFwindow_start,window_end,item,elemental_mg,heme_mg,nonheme_mg,modifiers,absorbed_mg,model_version',
    '2027-01-07T08:00:00+05:30,2027-01-07T10:00:00+05:30,"Ferrous sulfate; Ground beef, cooked",67.60,1.56,66.04,tea; milk_cheese,1.6,1.0',
    '2027-01-07T12:00:00+05:30,2027-01-07T14:00:00+05:30,Ferrous sulfate,65.00,0.00,65.00,vitamin_c,16.3,1.0',
  ]);
});

test.each([
  ['Fer "doré", 25 µg', 'Fer "doré", 25 µg'],
  ...['=1+1', '+Iron', '-x', '@home', '=A1\nB'].map((name) => [name, `'${name}`]),
])('the name %j stays whole text in a spreadsheet', async (name, cell) => {
  const [, row] = parse(
    await csvOf((store) => closedWindow(store, START, [tablet({ name })])),
  ).data;
  expect(row).toHaveLength(9);
  expect(row[2]).toBe(cell);
});

test('changing and deleting a supplement leaves its logged row alone', async () => {
  const saved = supplement();
  const csv = await csvOf((store) => {
    closedWindow(store, START, [doseOf(saved)]);
    store.commit({ collection: 'supplements', put: [{ ...saved, name: 'Other', tabletMg: 200 }] });
    store.commit({ collection: 'supplements', remove: [saved.id] });
  });
  expect(csv).toContain(',Ferrous sulfate,65.00,');
});

test('a lab result keeps its day through repeated saves and a flight', () => {
  travelTo('America/Los_Angeles');
  const resave = (result) => toLabResult(labFormSchema.parse(toLabForm(result)), START, result);
  const saved = resave(
    resave(toLabResult({ ...blankLabForm([], 'ferritin', '2027-01-01'), rawValue: '045' }, START)),
  );
  travelTo('Pacific/Auckland');
  expect(resave(saved)).toMatchObject({ takenOn: '2027-01-01', rawValue: '045' });
  expect(formatDay(saved.takenOn)).toBe(
    new Date(2027, 0, 1).toLocaleDateString(undefined, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    }),
  );
});

test('each unit has its own line, of the values that are wholly numbers', () => {
  const results = [
    ['045', 'ng/mL'],
    ['<5', 'ng/mL'],
    ['45 low', 'ng/mL'],
    ['12,80', 'µg/L'],
  ];
  expect(
    seriesByUnit(results.map(([rawValue, unit]) => labResult({ rawValue, unit }))),
  ).toMatchObject([
    { unit: 'ng/mL', points: [{ value: 45 }] },
    { unit: 'µg/L', points: [{ value: 12.8 }] },
  ]);
});

const TOTALS = new Map([
  ['2027-01-05', 8],
  ['2026-12-31', 1],
  ['2027-01-01', 2],
  ['2027-01-04', 4],
]);

test('a day counts towards the latest donation on or before it', () => {
  const [second, first] = progressOfDonations(
    [{ date: '2027-01-01' }, { date: '2027-01-05' }],
    TOTALS,
  );
  expect([first.replacedMg, second.replacedMg]).toEqual([6, 8]);
  expect(replacedCurve(first, '2027-01-07')).toEqual([
    { day: '2027-01-01', value: 2 },
    { day: '2027-01-03', value: 2 },
    { day: '2027-01-04', value: 6 },
  ]);
  expect(replacedCurve(second, '2027-01-07').at(-1)).toEqual({ day: '2027-01-07', value: 8 });
});

test('an average counts empty days, but not those before the first window', () => {
  expect(monthlyAverages(totalsBetween(TOTALS, '2026-12-01', '2027-01-07'), '2026-12-31')).toEqual([
    { day: '2026-12-01', value: 1 },
    { day: '2027-01-01', value: 2 },
  ]);
});
