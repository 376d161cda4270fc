// Works the date and time pickers from their native side, so the library's JavaScript runs too.
import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { press } from './launch';

interface Picking {
  mode: 'date' | 'time';
  value: Date;
  role?: string;
  cancel?: boolean;
}

/** Opens the picker behind the chip called `name`, turns it to `value`, then sets or cancels. */
export async function pick(name: string | RegExp, { mode, value, role, cancel }: Picking) {
  const picked = { timestamp: value.getTime(), utcOffset: -value.getTimezoneOffset() };
  if (Platform.OS === 'android') {
    const dialog = mode === 'date' ? NativeModules.RNCDatePicker : NativeModules.RNCTimePicker;
    dialog.open.mockResolvedValueOnce(
      cancel ? { action: 'dismissedAction' } : { action: `${mode}SetAction`, ...picked },
    );
    return press(name, role);
  }
  await press(name, role);
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: picked });
  await press(cancel ? 'Cancel' : 'Set');
}
