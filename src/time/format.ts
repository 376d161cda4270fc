import { shiftDay, type Day } from './day';
import { wallTimeOf, type Instant } from './instant';

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

// Building a formatter is slow on Hermes, so each is built once, on first use.
const formatters: Partial<Record<Style, Intl.DateTimeFormat>> = {};

function format(wallTime: number, style: Style): string {
  formatters[style] ??= new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone: 'UTC' });
  return formatters[style].format(wallTime);
}

/** The time where it was logged, in the phone's locale. */
export function formatTime(instant: Instant): string {
  return format(wallTimeOf(instant), 'time');
}

export function formatDay(day: Day, style: Exclude<Style, 'time'> = 'date'): string {
  return format(Date.parse(day), style);
}

/** "Today", "Yesterday", "Tue, Jan 5", or the full date in another year. */
export function formatRecentDay(day: Day, today: Day): string {
  if (day === today) return 'Today';
  if (day === shiftDay(today, -1)) return 'Yesterday';
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'date');
}
