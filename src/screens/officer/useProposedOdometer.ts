import { useEffect, useRef } from 'react';
import type { FormOf } from '@/hooks/useAppForm';
import { toNumberInput } from '@/lib/numbers';
import type { MileageSuggestions } from '@/services/api';
import type { mileageFormSchema } from './mileage-form';

/** Proposes the user's last vehicle, and the last reading of whichever vehicle is chosen. Never replaces a typed value. */
export function useProposedOdometer(
  { getValues, setValue, subscribe }: FormOf<typeof mileageFormSchema>,
  vehicles: MileageSuggestions['vehicles'] | undefined,
) {
  const proposals = useRef({ vehicle: '', startOdometer: '' });

  useEffect(() => {
    function proposeValue(name: 'vehicle' | 'startOdometer', value: string) {
      if (getValues(name) !== proposals.current[name] || value === proposals.current[name]) return;
      proposals.current[name] = value;
      setValue(name, value);
    }

    function proposeStartOdometer() {
      const vehicle = vehicles?.find(({ name }) => name === getValues('vehicle').trim());
      proposeValue('startOdometer', toNumberInput(vehicle?.lastOdometer));
    }

    proposeValue('vehicle', vehicles?.[0]?.name ?? '');
    proposeStartOdometer();
    return subscribe({ name: 'vehicle', formState: { values: true }, callback: proposeStartOdometer });
  }, [vehicles, getValues, setValue, subscribe]);
}
