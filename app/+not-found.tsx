import type { ReactElement } from 'react';

import { NotFound } from '@/components/NotFound';

export default function NotFoundScreen(): ReactElement {
  return <NotFound what="page" />;
}
