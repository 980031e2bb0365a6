import { parseDecimal } from '../shared/decimal';

export const EQUIPMENT_KINDS = ['fridge', 'freezer'] as const;
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];

export const TEMPERATURE_MIN_C = -100;
export const TEMPERATURE_MAX_C = 100;
/** For one location, retired equipment included. */
export const EQUIPMENT_MAX = 200;

export interface TemperatureRange {
  min_c: number;
  max_c: number;
}

/** What the form for new equipment starts from. */
export const USUAL_RANGES: Record<EquipmentKind, TemperatureRange> = {
  fridge: { min_c: 0, max_c: 5 },
  freezer: { min_c: -25, max_c: -18 },
};

export function isValidRange({ min_c, max_c }: TemperatureRange): boolean {
  return min_c < max_c;
}

/** Both ends belong to the range. */
export function isOutOfRange(value: number, range: TemperatureRange): boolean {
  return value < range.min_c || value > range.max_c;
}

/** Many keypads have no minus, so a freezer above zero is more often a slip than a thaw. */
export function mayLackMinus(
  value: number,
  equipment: TemperatureRange & { kind: EquipmentKind },
): boolean {
  return (
    equipment.kind === 'freezer' && value > 0 && isOutOfRange(value, equipment)
  );
}

/** Reads a temperature as people type it, with or without "°C". Null if it is none. */
export function parseTemperature(typed: string): number | null {
  const value = parseDecimal(typed.trim().replace(/°?c?$/i, ''));
  if (value === null || value < TEMPERATURE_MIN_C || value > TEMPERATURE_MAX_C)
    return null;
  // "-0" is plain zero.
  return value || 0;
}
