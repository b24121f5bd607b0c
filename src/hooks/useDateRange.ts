import { useState } from 'react';
import { getPresetRange, type DateRangePreset } from '@/lib/date-ranges';
import { useFormat } from './useFormat';

/** Holds the value of a DateRangeChips control. */
export function useDateRange(initialPreset: DateRangePreset) {
  const { getToday } = useFormat();
  return useState(() => getPresetRange(initialPreset, getToday()));
}
