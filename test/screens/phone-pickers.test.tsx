import { render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PickerButton } from '@/components/ui/PickerButton';
import { launch, NOW, press, wait } from '@/test/support/launch';
import { pick } from '@/test/support/picker';
import { openWindow, storeOn, tablet } from '@/test/support/records';

/** A picker keeps the day that it was opened with, which means nothing. */
const clock = (hour, minute) => ({ mode: 'time', value: new Date(2024, 0, 15, hour, minute) });

async function withTeaAt(now) {
  const { storage } = await launch({
    now,
    fill: (store) => openWindow(store, now, [tablet()], ['tea']),
  });
  await press(/Window open/);
  return async () => (await storeOn(storage)).getState().data.events[0].at.slice(0, 16);
}

test('a time picked across midnight lands on the day before', async () => {
  const teaTime = await withTeaAt(new Date(2027, 0, 8, 0, 5).getTime());
  await pick(/Tea time$/, clock(23, 55));
  expect(await teaTime()).toBe('2027-01-07T23:55');
  expect(screen.queryByRole('button', { name: 'Set' })).toBeNull();
});

test('cancelling changes nothing, and the picker opens again', async () => {
  const teaTime = await withTeaAt(NOW);
  await pick(/Tea time$/, { ...clock(12, 20), cancel: true });
  expect(await teaTime()).toBe('2027-01-07T12:30');
  await pick(/Tea time$/, clock(12, 25));
  expect(await teaTime()).toBe('2027-01-07T12:25');
});

test('a time out of range is refused with the range', async () => {
  const teaTime = await withTeaAt(NOW);
  await pick(/Tea time$/, clock(18, 0));
  expect(screen.getByText(/^Pick a time from .* to 12:30/)).toBeVisible();
  expect(await teaTime()).toBe('2027-01-07T12:30');
});

test.each([0, 23])('a date picked at hour %i is that day on the phone', async (hour) => {
  jest.useFakeTimers();
  const onPick = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <PickerButton label="Pick" title="Date" mode="date" value="2027-01-07" onPick={onPick} />
    </SafeAreaInsetsContext>,
  );
  await pick('Pick', { mode: 'date', value: new Date(2026, 11, 31, hour, 30) });
  expect(onPick.mock.calls).toEqual([['2026-12-31']]);
});

if (Platform.OS === 'android') {
  const { open } = NativeModules.RNCTimePicker;

  test('the dialog opens once a tap, however often the screen redraws', async () => {
    await withTeaAt(NOW);
    open.mockClear().mockReturnValueOnce(new Promise(() => {}));
    await press(/Tea time$/);
    await wait(61_000);
    expect(open).toHaveBeenCalledTimes(1);
  });

  test('a dialog that fails to open says so', async () => {
    await withTeaAt(NOW);
    open.mockRejectedValueOnce(new Error('Not attached to an Activity'));
    await press(/Tea time$/);
    expect(screen.getByText('The picker didn’t open. Try again.')).toBeVisible();
  });
}
