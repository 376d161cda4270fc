import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Note } from '@/components/ui/Note';
import { TimeButton } from '@/components/window/TimeButton';
import { useClock } from '@/hooks/use-clock';
import type { Destination } from '@/hooks/use-destination';
import { formatTime } from '@/src/time/format';
import { MINUTE, toInstant } from '@/src/time/instant';
import { startRange } from '@/src/windows/timing';

const RECENT_STARTS = [
  { minutesAgo: 0, label: 'Now' },
  { minutesAgo: 30, label: '30 min ago' },
  { minutesAgo: 60, label: '1 h ago' },
];

interface Props {
  destination: Destination;
}

/** The start time, and which window the item will go to. */
export function DestinationFields({ destination }: Props): ReactElement {
  const isForClosedWindow = destination.joins?.window.state === 'closed';
  return (
    <>
      <DestinationNote destination={destination} />
      {!isForClosedWindow && <StartField destination={destination} />}
    </>
  );
}

function DestinationNote({ destination }: Props): ReactElement | null {
  const { joins, start, isPast, replacesOpen, setReplacesOpen } = destination;
  const look = { tone: 'gain', icon: Clock } as const;
  if (joins) {
    const isOpen = joins.window.state === 'open';
    const title = `Joins the window ${isOpen ? 'open since' : 'from'} ${formatTime(joins.window.startAt)}`;
    return (
      <Note
        {...look}
        title={title}
        text={start.minutesAgo === 0 ? undefined : 'That window keeps its own start time.'}
      >
        {isOpen && (
          <Chip label="Close it and start a new one" onPress={() => setReplacesOpen(true)} />
        )}
      </Note>
    );
  }
  if (replacesOpen) {
    return (
      <Note {...look} title="Starts a new window" text="The open one closes when you confirm.">
        <Chip label="Join the open window instead" onPress={() => setReplacesOpen(false)} />
      </Note>
    );
  }
  if (!isPast) return null;
  return (
    <Note
      {...look}
      title="Gets a window of its own"
      text="Its two hours have passed, but you can still add what you had with it."
    />
  );
}

function StartField({ destination: { start, setStart } }: Props): ReactElement {
  const thisMinute = useClock((now) => now - (now % MINUTE));
  return (
    <Field label="Start time">
      <View role="radiogroup" aria-label="Start time" className="flex-row flex-wrap gap-2">
        {RECENT_STARTS.map(({ minutesAgo, label }) => (
          <Chip
            key={label}
            label={label}
            checked={start.minutesAgo === minutesAgo}
            onPress={() => setStart({ minutesAgo })}
          />
        ))}
        <TimeButton
          title="Start time"
          label={start.time === undefined ? 'Pick…' : undefined}
          checked={start.time !== undefined}
          value={toInstant(start.time ?? thisMinute)}
          rangeAt={(now) => startRange(now, now)}
          onChange={(time) => setStart({ time })}
        />
      </View>
    </Field>
  );
}
