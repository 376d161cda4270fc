/**
 * Every number that the estimate uses. Raise `version` with any change: the disclaimer then
 * shows again, and closed windows keep the figures of the version that they closed under.
 */
export const MODEL = {
  version: '1.0',
  windowMinutes: 120,
  /** How long before the start an event still counts. */
  leadMinutes: 60,
  baseRate: { heme: 0.25, nonHeme: 0.1 },
  vitaminC: { factor: 2.5, foodThresholdMg: 25 },
  tea: { factor: 0.35 },
  coffee: { factor: 0.6 },
  calcium: { factor: 0.6, floor: 0.4, foodThresholdMg: 100 },
  classFactor: { low: 1, medium: 0.8, high: 0.6 },
  smallestGainMg: 0.1,
  elementalFraction: {
    ferrous_sulfate: 0.2,
    ferrous_gluconate: 0.12,
    ferrous_fumarate: 0.33,
    ferrous_bisglycinate: 0.2,
    carbonyl: 1,
    elemental_label: 1,
  },
} as const;
