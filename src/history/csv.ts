import { unparse } from 'papaparse';

import { totalOf } from '@/src/absorption/iron-source';
import { fixed } from '@/src/numbers/decimal';
import type { AbsorptionWindow } from '@/src/windows/window';

import { closedOldestFirst } from './day-totals';

// Without it, Excel reads UTF-8 as a legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses text with a line break in it.
const FORMULA_START = /^[=+\-@\t\r]/;

export function historyCsv(windows: readonly AbsorptionWindow[]): string {
  const rows = closedOldestFirst(windows).map((window) => ({
    window_start: window.startAt,
    window_end: window.closedAt,
    item: window.contents.map(({ name }) => name).join('; '),
    elemental_mg: fixed(totalOf(window.ironIn), 2),
    heme_mg: fixed(window.ironIn.hemeMg, 2),
    nonheme_mg: fixed(window.ironIn.nonHemeMg, 2),
    modifiers: window.taps.join('; '),
    absorbed_mg: fixed(window.absorbedMg),
    model_version: window.modelVersion,
  }));
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_START });
}
