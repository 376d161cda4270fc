import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform, useColorScheme, View } from 'react-native';

import { localDay, type Day } from '@/src/time/day';

import { FieldError } from './Field';
import { Sheet } from './Sheet';

type Mode = 'date' | 'time';

export interface PickerProps {
  title: string;
  mode: Mode;
  /** A day ("2027-01-05") or a time of day ("13:05"). */
  value: string;
  latestDay?: Day;
  /** Takes the picked value, or returns why it can't. */
  onPick: (value: string) => string | void;
}

export function nativePickerProps({
  mode,
  value,
  latestDay,
}: Omit<PickerProps, 'title' | 'onPick'>): {
  mode: Mode;
  value: Date;
  maximumDate?: Date;
} {
  return {
    mode,
    // A time sits on a day when no clocks changed, so that every minute of it exists.
    value: parseISO(mode === 'date' ? `${value}T12:00` : `2024-01-15T${value}`),
    maximumDate: latestDay ? parseISO(`${latestDay}T23:59`) : undefined,
  };
}

export function fromPickerDate(date: Date, mode: Mode): string {
  return mode === 'date' ? localDay(date) : lightFormat(date, 'HH:mm');
}

/** The picker on iOS and in the browser. Nothing changes until "Set". */
export function PickerSheet(props: PickerProps & { onClose: () => void }): ReactElement {
  const { title, mode, latestDay, onPick, onClose } = props;
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [{ value, problem }, setDraft] = useState<{ value: string; problem?: string }>({
    value: props.value,
  });

  function confirm(): void {
    const refusal = value ? onPick(value) : `Enter the whole ${mode}.`;
    if (refusal) setDraft({ value, problem: refusal });
    else onClose();
  }

  return (
    <Sheet title={title} confirmLabel="Set" onConfirm={confirm} onCancel={onClose}>
      {Platform.OS === 'web' ? (
        <input
          type={mode}
          aria-label={title}
          value={value}
          max={latestDay}
          onChange={(event) => setDraft({ value: event.target.value })}
          style={{ colorScheme }}
          className="min-h-13 rounded-button border border-muted bg-card px-4 font-body text-input text-ink"
        />
      ) : (
        <View className="items-center">
          <DateTimePicker
            {...nativePickerProps({ mode, value, latestDay })}
            display="spinner"
            themeVariant={colorScheme}
            onValueChange={(_event, date) => setDraft({ value: fromPickerDate(date, mode) })}
          />
        </View>
      )}
      {problem ? <FieldError message={problem} /> : null}
    </Sheet>
  );
}
