import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { goHome } from '@/hooks/navigation';

import { Blank } from './ui/Blank';
import { Button } from './ui/Button';
import { Screen } from './ui/Screen';

export function NotFound({ what }: { what: string }): ReactElement {
  return (
    <Screen title="Not found" dock={<Button grow label="Go to Today" onPress={goHome} />}>
      <Blank
        icon={Compass}
        title={`This ${what} isn’t here`}
        text="It may have been deleted, or the link may be wrong."
      />
    </Screen>
  );
}
