import type { Organisation } from '@/services/api';
import { formatNumber } from './format';

export type WeightUnit = Organisation['weightUnit'];

const GRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1000, lb: 453.59237 };

export function convertToGrams(value: number, unit: WeightUnit): number {
  return Math.round(value * GRAMS_PER_UNIT[unit]);
}

/** Keeps more decimals for a light animal, for which a few grams matter. */
export function convertFromGrams(grams: number, unit: WeightUnit): number {
  const value = grams / GRAMS_PER_UNIT[unit];
  return Number(value.toFixed(unit === 'kg' && Math.abs(value) < 1 ? 3 : 2));
}

export function formatWeight(grams: number, unit: WeightUnit): string {
  return `${formatNumber(convertFromGrams(grams, unit))} ${unit}`;
}
