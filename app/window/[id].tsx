import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { GainCard } from '@/components/summary/GainCard';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EntryList } from '@/components/window/EntryList';
import { EstimateCard } from '@/components/window/EstimateCard';
import { ModifierPad } from '@/components/window/ModifierPad';
import { WithRecord } from '@/components/WithRecord';
import { useRouteParam } from '@/hooks/use-route-param';
import { useWindowEditor } from '@/hooks/use-window-editor';
import { useIntake } from '@/hooks/use-windows';
import { biggestGainLine } from '@/src/absorption/biggest-gain';
import { estimate } from '@/src/absorption/estimate';
import { countedTaps } from '@/src/windows/timing';
import type { Intake } from '@/src/windows/window';

export default function WindowRoute(): ReactElement {
  return (
    <WithRecord what="window" record={useIntake(useRouteParam('id'))}>
      {(intake) => <WindowScreen key={intake.window.id} intake={intake} />}
    </WithRecord>
  );
}

function WindowScreen({ intake }: { intake: Intake }): ReactElement {
  const { window, items } = intake;
  const editor = useWindowEditor(window);
  const taps = countedTaps(intake);
  if (items.length === 0) return <UnreadableWindow />;

  const dock =
    window.state === 'open' ? (
      <Button grow variant="tinted" label="Close now" onPress={editor.closeNow} />
    ) : (
      <Button grow label="Done" onPress={editor.finish} />
    );
  return (
    <Screen title="Window" dock={dock}>
      <EstimateCard window={window} result={estimate(items, taps)} />
      <ModifierPad intake={intake} editor={editor} />
      {/* Below the buttons, because its length changes with each tap. */}
      <GainCard soFar line={biggestGainLine(items, taps)} />
      <EntryList intake={intake} editor={editor} />
    </Screen>
  );
}

function UnreadableWindow(): ReactElement {
  return (
    <Screen title="Window">
      <Blank
        icon={Info}
        title="This window can’t be edited"
        text="What was logged in it couldn’t be read, so its figures are kept as they are."
      />
    </Screen>
  );
}
