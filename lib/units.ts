export const lengthUnits = ['m', 'ft'] as const;
export type LengthUnit = (typeof lengthUnits)[number];

export const temperatureUnits = ['c', 'f'] as const;
export type TemperatureUnit = (typeof temperatureUnits)[number];

export const windUnits = ['ms', 'kmh', 'mph'] as const;
export type WindUnit = (typeof windUnits)[number];

/** The units that values are shown and typed in. Stored values are always m, °C and m/s. */
export interface Units {
  lengthUnit: LengthUnit;
  temperatureUnit: TemperatureUnit;
  windUnit: WindUnit;
}

export const metricUnits: Units = { lengthUnit: 'm', temperatureUnit: 'c', windUnit: 'ms' };

/** metricValue = (value − offset) × factor. */
const conversions = {
  m: { factor: 1, offset: 0 },
  cm: { factor: 0.01, offset: 0 },
  mm: { factor: 0.001, offset: 0 },
  km: { factor: 1000, offset: 0 },
  mi: { factor: 1609.344, offset: 0 },
  yd: { factor: 0.9144, offset: 0 },
  ft: { factor: 0.3048, offset: 0 },
  in: { factor: 0.0254, offset: 0 },
  c: { factor: 1, offset: 0 },
  f: { factor: 5 / 9, offset: 32 },
  ms: { factor: 1, offset: 0 },
  kmh: { factor: 1 / 3.6, offset: 0 },
  mph: { factor: 0.44704, offset: 0 },
};
export type Unit = keyof typeof conversions;

/** To m, °C or m/s. */
export function convertToMetric(value: number, unit: Unit): number {
  return (value - conversions[unit].offset) * conversions[unit].factor;
}

/** From m, °C or m/s. */
export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue / conversions[unit].factor + conversions[unit].offset;
}

/** The phone's regional settings. */
export interface RegionalSettings {
  measurementSystem: 'metric' | 'us' | 'uk';
  temperatureUnit: TemperatureUnit;
  uses24HourClock: boolean;
}

export function getRegionalUnits({ measurementSystem, temperatureUnit }: RegionalSettings): Units {
  return {
    lengthUnit: measurementSystem === 'us' ? 'ft' : 'm',
    temperatureUnit,
    windUnit: measurementSystem === 'metric' ? 'ms' : 'mph',
  };
}
