import Clock from 'lucide-react-native/icons/clock';
import { memo, useCallback, type ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { WindowEditor } from '@/hooks/use-window-editor';
import { useDeleteWindow } from '@/hooks/use-windows';
import { dayOf } from '@/src/time/day';
import { formatDay } from '@/src/time/format';
import { timeOf } from '@/src/time/instant';
import { inTimeOrder, startRange } from '@/src/windows/timing';
import type { AbsorptionWindow, Intake, IronItem } from '@/src/windows/window';

import { EventRow } from './EventRow';
import { ItemRow } from './ItemRow';
import { TimeButton } from './TimeButton';

/** Everything in the window, each with a way to correct or remove it. */
export function EntryList({
  intake,
  editor,
}: {
  intake: Intake;
  editor: WindowEditor;
}): ReactElement {
  const { window, items, events } = intake;
  const askToDelete = useDeleteWindow(window.id);

  const removeItem = useCallback(
    (item: IronItem) => {
      if (items.length > 1) editor.removeItem(item);
      else askToDelete('This is its only iron, so removing it deletes the window and its taps.');
    },
    [items.length, editor, askToDelete],
  );

  return (
    <Section title="In this window">
      <ListCard>
        {items.map((item) => (
          <ItemRow key={item.id} item={item} onChange={editor.changeItem} onRemove={removeItem} />
        ))}
        {inTimeOrder(events).map((event) => (
          <EventRow key={event.id} event={event} window={window} editor={editor} />
        ))}
        <StartRow window={window} editor={editor} />
      </ListCard>
    </Section>
  );
}

const StartRow = memo(function StartRow(props: {
  window: AbsorptionWindow;
  editor: WindowEditor;
}): ReactElement {
  const { window, editor } = props;
  return (
    <Row
      icon={Clock}
      tone="neutral"
      title="Started"
      detail={formatDay(dayOf(window.startAt), 'weekday')}
      actions={
        <TimeButton
          title="Start time"
          value={window.startAt}
          rangeAt={(now) => startRange(window.state === 'open' ? now : timeOf(window.startAt), now)}
          onChange={editor.moveStart}
        />
      }
    />
  );
});
