import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFound } from '@/components/NotFound';
import { useDisclaimer } from '@/hooks/use-disclaimer';

export default function NotFoundScreen(): ReactElement {
  return useDisclaimer().isAccepted ? <NotFound what="page" /> : <Redirect href="/disclaimer" />;
}
