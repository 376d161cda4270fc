import type { ReactElement, ReactNode } from 'react';

import { useRunningStore } from '@/hooks/use-running-store';
import { ServicesContext } from '@/hooks/use-services';
import { StoreContext } from '@/hooks/use-store';
import type { Services } from '@/src/services';

interface Props {
  services: Services;
  children: ReactNode;
}

/** Renders its children once the store has loaded, so that no screen needs a loading state. */
export function AppProvider({ services, children }: Props): ReactElement | null {
  const store = useRunningStore(services);
  if (!store) return null;
  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>{children}</StoreContext>
    </ServicesContext>
  );
}
