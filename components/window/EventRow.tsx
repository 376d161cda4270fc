import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { WindowEditor } from '@/hooks/use-window-editor';
import { describeTap } from '@/src/absorption/describe';
import { MODIFIER_LABELS } from '@/src/absorption/modifiers';
import { eventTimeRange, isCounted } from '@/src/windows/timing';
import type { AbsorptionWindow, ModifierEvent } from '@/src/windows/window';

import { MODIFIER_LOOKS } from './icons';
import { TimeButton } from './TimeButton';

interface Props {
  event: ModifierEvent;
  window: AbsorptionWindow;
  editor: WindowEditor;
}

export const EventRow = memo(function EventRow({ event, window, editor }: Props): ReactElement {
  const label = MODIFIER_LABELS[event.type];
  return (
    <Row
      {...MODIFIER_LOOKS[event.type]}
      title={label}
      detail={isCounted(window, event) ? describeTap(event.type) : 'not counted'}
      actions={
        <>
          <TimeButton
            title={`${label} time`}
            value={event.at}
            rangeAt={(now) => eventTimeRange(window, now)}
            onChange={(time) => editor.moveEvent(event, time)}
          />
          <IconButton
            label={`Remove ${label}`}
            icon={X}
            onPress={() => editor.removeEvent(event)}
          />
        </>
      }
    />
  );
});
