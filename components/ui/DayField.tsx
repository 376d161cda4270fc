import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useToday } from '@/hooks/use-clock';
import { daySchema, shiftDay, type Day } from '@/src/time/day';
import { formatDay, formatRecentDay } from '@/src/time/format';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

const EARLIEST_DAY = '1900-01-01';

interface Props extends FieldProps {
  value: Day;
  onChange: (day: Day) => void;
}

/** A calendar day that is not in the future. */
export function DayField({ value, onChange, ...field }: Props): ReactElement {
  const today = useToday();
  const recentDays = [today, shiftDay(today, -1)];
  const isPicked = !recentDays.includes(value);

  function pick(day: Day): string | void {
    if (!daySchema.safeParse(day).success || day < EARLIEST_DAY)
      return 'Enter a four-digit year from 1900 on.';
    if (day > today) return 'The date can’t be in the future.';
    onChange(day);
  }

  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {recentDays.map((day) => (
          <Chip
            key={day}
            label={formatRecentDay(day, today)}
            checked={day === value}
            onPress={() => onChange(day)}
          />
        ))}
        <PickerButton
          label={isPicked ? formatDay(value) : 'Pick…'}
          purpose="choose a date"
          icon={Calendar}
          checked={isPicked}
          title={field.label}
          mode="date"
          value={value}
          latestDay={today}
          onPick={pick}
        />
      </View>
    </Field>
  );
}
