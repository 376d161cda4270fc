import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Tile, TileGrid } from '@/components/ui/Tile';
import type { WindowEditor } from '@/hooks/use-window-editor';
import { countTaps } from '@/src/absorption/factors';
import { MODIFIER_LABELS, MODIFIER_TYPES, type ModifierType } from '@/src/absorption/modifiers';
import { previewNextTap, type NextTap } from '@/src/absorption/next-tap';
import { countedTaps, isCounted } from '@/src/windows/timing';
import type { AbsorptionWindow, Intake, ModifierEvent } from '@/src/windows/window';

import { MODIFIER_LOOKS } from './icons';

export function ModifierPad({
  intake,
  editor,
}: {
  intake: Intake;
  editor: WindowEditor;
}): ReactElement {
  const { window, items, events } = intake;
  const taps = countedTaps(intake);
  return (
    <Section title="Tap what you had">
      <TileGrid>
        {MODIFIER_TYPES.map((type) => (
          <ModifierButton
            key={type}
            type={type}
            count={countTaps(taps, type)}
            lastEvent={events.findLast((event) => event.type === type && isCounted(window, event))}
            editor={editor}
            {...previewNextTap(items, taps, type)}
          />
        ))}
        <AddIronButton window={window} />
      </TileGrid>
    </Section>
  );
}

const AddIronButton = memo(function AddIronButton(props: {
  window: AbsorptionWindow;
}): ReactElement {
  const { window } = props;
  return (
    <Tile
      label="Add iron"
      icon={Plus}
      onPress={() =>
        router.navigate(
          window.state === 'open' ? '/log?kind=food' : `/log?kind=food&window=${window.id}`,
        )
      }
    />
  );
});

interface ButtonProps extends NextTap {
  type: ModifierType;
  count: number;
  lastEvent: ModifierEvent | undefined;
  editor: WindowEditor;
}

const ModifierButton = memo(function ModifierButton(props: ButtonProps): ReactElement {
  const { type, count, lastEvent, editor, hasEffect, text } = props;
  const { icon, tone } = MODIFIER_LOOKS[type];
  const label = MODIFIER_LABELS[type];
  const effect = count > 0 && hasEffect ? `another ${text}` : text;
  return (
    <Tile
      label={label}
      aria-label={`${label} ${effect}, ${count} logged`}
      icon={icon}
      tone={tone}
      highlighted={count > 0}
      onPress={() => editor.tap(type)}
      onLongPress={() => lastEvent && editor.removeEvent(lastEvent)}
    >
      {/* One line whatever it says, so that no button moves under the finger. */}
      <Text variant="small" color={hasEffect ? tone : 'muted'} numberOfLines={1}>
        {effect}
      </Text>
      {count > 0 && (
        <View
          className={`absolute right-1.5 top-1.5 min-w-5 items-center rounded-full px-1.5 py-0.5 bg-${tone}`}
        >
          <Text variant="small" color="card">
            {count}
          </Text>
        </View>
      )}
    </Tile>
  );
});
