import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

const paramSchema = z.string();

/** A link can repeat or omit a parameter. Anything but one plain value reads as missing. */
export function useRouteParam(name: string): string | undefined {
  return paramSchema.safeParse(useLocalSearchParams()[name]).data;
}
