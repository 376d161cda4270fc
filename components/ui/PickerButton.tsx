import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { showToast } from '@/hooks/use-toast';

import { Chip } from './Chip';
import { fromPickerDate, nativePickerProps, PickerSheet, type PickerProps } from './PickerSheet';

type Props = PickerProps & Omit<ComponentProps<typeof Chip>, 'onPress'>;

/** A chip that opens the platform's date or time picker. */
export function PickerButton({ label, icon, checked, purpose, ...picker }: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setIsSheetOpen(true);
    // Android's picker is a one-shot dialog of its own. Cancelling it reports no value.
    DateTimePickerAndroid.open({
      ...nativePickerProps(picker),
      onValueChange: (_event, date) => {
        const problem = picker.onPick(fromPickerDate(date, picker.mode));
        if (problem) showToast(problem);
      },
      onError: () => showToast('The picker didn’t open. Try again.'),
    });
  }

  return (
    <>
      <Chip label={label} icon={icon} checked={checked} purpose={purpose} onPress={open} />
      {isSheetOpen && <PickerSheet {...picker} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
