import { act, fireEvent, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { formatDay } from '@/src/time/format';
import { HOUR } from '@/src/time/instant';
import { choose, launch, NOW, press, type, wait } from '@/test/support/launch';
import { closedWindow, labResult } from '@/test/support/records';

const withLabs =
  (...put) =>
  (store) =>
    store.commit({ collection: 'labs', put });

function donationAndWindow(store) {
  store.commit({
    collection: 'donations',
    put: [{ id: 'd', date: '2027-01-07', type: 'whole_blood', estLossMg: 220 }],
  });
  closedWindow(store, NOW - 3 * HOUR);
}

async function pressEach(...names) {
  for (const name of names) await press(name);
}

test('with no windows there is nothing to export', async () => {
  await launch({ url: '/history' });
  expect(screen.getByRole('button', { name: 'Nothing to export' })).toBeDisabled();
});

test('an unavailable or failing share sheet gets a message', async () => {
  const { sharing } = await launch({ url: '/history', fill: donationAndWindow });
  sharing.shareCsv.mockResolvedValueOnce('unavailable').mockRejectedValueOnce(new Error('full'));
  await press('Export CSV');
  expect(screen.getByText('Sharing isn’t available on this device.')).toBeVisible();
  await press('Export CSV');
  expect(screen.getByText(/^The export didn’t finish/)).toBeVisible();
});

test('the food richest in iron links to its record and can be logged', async () => {
  const { links } = await launch({ url: '/foods' });
  await press('By iron', 'tab');
  await pressEach(/^Fortified cereal/, 'Check source', 'Log this food');
  expect(links.open).toHaveBeenCalledWith('https://fdc.nal.usda.gov/food-details/173913/nutrients');
  expect(screen.getByLabelText('Grams')).toHaveDisplayValue('12');
});

test('a lab result is saved as typed in the last unit used, then edited and deleted', async () => {
  await launch({
    url: '/labs',
    fill: withLabs(labResult(), labResult({ analyte: 'hemoglobin', unit: 'g/L' })),
  });
  await press('Add result');
  await press('Hemoglobin', 'tab');
  await press('Save');
  expect(screen.getByText('Enter the value as it is on your report.')).toBeVisible();
  type('Value', '12,80');
  await pressEach('Save', /12,80 g\/L/);
  type('Value', '<5');
  await pressEach('Save', /<5 g\/L/);
  type('Value', '6');
  await pressEach('Delete result', 'Delete');
  expect(screen.getAllByRole('button', { name: /2027/ })).toHaveLength(2);
});

test.each([
  [['45'], 1],
  [['45', '45'], 1],
  [['0'], 1],
  [['<5'], 0],
])('charting %j on one date draws no NaN', async (values, charts) => {
  await launch({
    url: '/labs',
    fill: withLabs(...values.map((rawValue) => labResult({ rawValue }))),
  });
  expect(screen.getAllByText(`${values[0]} ng/mL`)).toHaveLength(values.length);
  expect(screen.queryAllByRole('img')).toHaveLength(charts);
  expect(
    screen
      .UNSAFE_getAllByType(Path)
      .map(({ props }) => props.d)
      .join(),
  ).not.toContain('NaN');
});

test('a donation’s type fills in its loss, and a taken date is refused', async () => {
  await launch({ url: '/donations', fill: donationAndWindow });
  await press('Add donation');
  await choose('Double red cells');
  await press('Save');
  expect(screen.getByText('A donation is already logged on this date.')).toBeVisible();
  await choose('Yesterday');
  await press('Save');
  expect(screen.getByText('0.0 / 470 mg')).toBeVisible();
});

test('a donation can be edited and deleted', async () => {
  await launch({ url: '/donations', fill: donationAndWindow });
  await pressEach(/^Whole blood/, 'Edit');
  type('Estimated iron loss', '250 mg');
  await press('Save');
  expect(screen.getByText('6.5 / 250 mg')).toBeVisible();
  await pressEach('Delete donation', 'Delete');
  expect(screen.getByText('No donations yet.')).toBeVisible();
});

test.each([
  ['editing', ['Edit', /^Tea/, 'Done', 'Done'], '2.3 / 220 mg'],
  ['deleting', ['Delete window', 'Delete'], '0.0 / 220 mg'],
])('%s a window updates its donation', async (_, steps, progress) => {
  await launch({ fill: donationAndWindow });
  await pressEach(/mg in/, ...steps, 'Donations');
  expect(screen.getByText(progress)).toBeVisible();
});

test('a unit that the user chose survives a change of test', async () => {
  await launch({ url: '/labs/new' });
  await choose('g/L');
  await press('Hemoglobin', 'tab');
  expect(screen.getByRole('radio', { name: 'g/L' })).toBeChecked();
});

test('two quick taps on Save store one result and leave one screen', async () => {
  const { path } = await launch({ url: '/labs' });
  await press('Add result');
  type('Value', '45');
  const save = screen.getByRole('button', { name: 'Save' });
  act(() => [save, save].forEach((button) => fireEvent.press(button)));
  await wait();
  expect(path()).toBe('/labs');
  expect(screen.getAllByText('45 ng/mL')).toHaveLength(1);
});

test('a form left open overnight offers the new day', async () => {
  await launch({ url: '/donations' });
  await press('Add donation');
  jest.setSystemTime(NOW + 19 * HOUR);
  await wait(1000);
  await choose('Today');
  await press('Save');
  expect(screen.getByText(formatDay('2027-01-08'))).toBeVisible();
});
