import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import type { Collection, Records } from '@/src/store/collections';

import { useRecords } from './use-store';

const paramSchema = z.string();

/** A link can repeat or omit a parameter. Anything but one plain value reads as missing. */
export function useRouteParam(name: string): string | undefined {
  return paramSchema.safeParse(useLocalSearchParams()[name]).data;
}

/** The record that the route's `id` names. */
export function useRouteRecord<C extends Collection>(collection: C): Records[C] | undefined {
  const id = useRouteParam('id');
  return useRecords(collection).find((record) => record.id === id);
}
