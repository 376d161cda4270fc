import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { listNames, totalOf } from '@/src/absorption/iron-source';
import { mg, traceCaption } from '@/src/numbers/decimal';
import { formatTime } from '@/src/time/format';
import type { ClosedWindow } from '@/src/windows/window';

import { SOURCE_ICONS } from './icons';

/** A closed window in a list. It leads to the Summary. */
export const ClosedWindowRow = memo(function ClosedWindowRow({
  window,
}: {
  window: ClosedWindow;
}): ReactElement {
  const { id, startAt, contents, ironIn, absorbedMg } = window;
  const trace = traceCaption(absorbedMg);
  return (
    <Row
      icon={SOURCE_ICONS[contents[0]?.kind ?? 'food']}
      title={listNames(contents)}
      detail={`${formatTime(startAt)} · ${mg(totalOf(ironIn))} in${trace ? ` · ${trace} absorbed` : ''}`}
      value={mg(absorbedMg)}
      valueCaption="estimate"
      onPress={() => router.navigate(`/summary/${id}`)}
    />
  );
});
