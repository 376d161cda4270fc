/** Changes the phone's time zone until the end of a logic test. */
export const travelTo = (zone: string) => globalThis.travelTo(zone);
