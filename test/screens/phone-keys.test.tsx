import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard, Modal, Platform } from 'react-native';

import { launch, press, type, wait } from '@/test/support/launch';

const QUESTION = 'Discard what you entered?';

async function emit(event, details?) {
  act(() => DeviceEventEmitter.emit(event, details));
  await wait();
}

test('a dialog puts away the keyboard that would cover it', async () => {
  await launch({ url: '/log' });
  type('Tablet mg', '325');
  await emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } });
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('Back');
  expect(screen.getByText(QUESTION)).toBeVisible();
  expect(dismiss).toHaveBeenCalledTimes(1);
  await emit('keyboardDidHide');
});

if (Platform.OS === 'android') {
  test('the back button returns to Today, then leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    const { path } = await launch({ url: '/log' });
    await emit('hardwareBackPress');
    expect(path()).toBe('/');
    expect(exitApp).not.toHaveBeenCalled();
    await emit('hardwareBackPress');
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('the back button asks before it discards, and a second press keeps the text', async () => {
    const { path } = await launch({ url: '/log' });
    type('Tablet mg', '325');
    await emit('hardwareBackPress');
    expect(screen.getByText(QUESTION)).toBeVisible();

    // While a dialog is open, Android sends the press to it.
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(screen.getByLabelText('Tablet mg')).toHaveDisplayValue('325');
    expect(path()).toBe('/log');
  });
}
