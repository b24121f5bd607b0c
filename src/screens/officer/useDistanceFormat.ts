import { useSession } from '@/context/SessionContext';
import { t } from '@/i18n';

/** Returns a formatter whose `unit` defaults to the organisation's. */
export function useDistanceFormat() {
  const { distanceUnit } = useSession().organisation;
  return (value: number, unit = distanceUnit) => t(`mileage.distances.${unit}`, { value });
}
