import { doseOf, servingOf, type IronSource } from '@/src/absorption/iron-source';
import { findFood } from '@/src/foods/food';
import type { Data } from '@/src/store/collections';

import type { IronItem } from './window';

const LOOK_BACK = 60;
const MOST_SHOWN = 4;

type Logged = Pick<Data, 'windows' | 'items' | 'supplements'>;

/** The item as it would be logged today, unless its supplement or food is gone. */
function refreshed(item: IronItem, { supplements }: Logged): IronSource | undefined {
  if (item.kind === 'food') {
    const food = findFood(item.foodId);
    return food && servingOf(food, item.grams);
  }
  const supplement = supplements.find(({ id }) => id === item.supplementId);
  return supplement && doseOf(supplement, item.tabletCount);
}

export function sourceKey(source: IronSource): string {
  return source.kind === 'food' ? source.foodId : source.supplementId;
}

/** What "Log again" offers, newest first. Tablets lead, so that one big meal can't push them out. */
export function recentSources(logged: Logged): IronSource[] {
  const recentWindowIds = new Set(logged.windows.slice(-LOOK_BACK).map(({ id }) => id));
  const sources = logged.items
    .slice(-LOOK_BACK)
    .reverse()
    .filter((item) => recentWindowIds.has(item.windowId))
    .flatMap((item) => refreshed(item, logged) ?? []);
  const keys = sources.map(sourceKey);
  const distinct = sources.filter((source, index) => keys.indexOf(sourceKey(source)) === index);
  const leading = distinct.filter(({ kind }) => kind === 'supplement').slice(0, MOST_SHOWN / 2);
  return [...new Set([...leading, ...distinct])].slice(0, MOST_SHOWN);
}
