import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { Chip } from '@/components/shared/Chip';
import { DateField } from '@/components/shared/fields/DateField';
import { TextField } from '@/components/shared/fields/TextField';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { listVaccinationProposalsOptions } from '@/services/api';
import { vaccinationFormSchema } from '../vaccination-form';

interface VaccinationScheduleFieldsProps {
  form: FormOf<typeof vaccinationFormSchema>;
  animalId: string;
  isNew: boolean;
}

/** The product and its dates. For a new record the next due date follows the schedule until the user edits it. */
export function VaccinationScheduleFields({ form, animalId, isNew }: VaccinationScheduleFieldsProps) {
  const today = useFormat().getToday();
  const [product, date] = useWatch({ control: form.control, name: ['product', 'date'] });
  const query = useApiQuery({
    ...listVaccinationProposalsOptions({ path: { id: animalId }, query: { date: date || today } }),
    enabled: isNew,
  });
  const proposals = (isNew && query.data?.proposals) || [];
  const proposal = proposals.find(
    (candidate) => candidate.product.toLowerCase() === product.trim().toLowerCase(),
  );
  const proposedDate = proposal?.nextDueDate ?? '';

  const appliedDate = useRef('');
  const applyProposedDate = useEffectEvent(() => {
    if (form.getValues('nextDueDate') !== appliedDate.current) return;
    appliedDate.current = proposedDate;
    form.setValue('nextDueDate', proposedDate);
  });
  useEffect(() => applyProposedDate(), [proposedDate]);

  return (
    <>
      <View className="gap-2">
        <TextField
          control={form.control}
          name="product"
          kind="name"
          label={t('medical.vaccinations.product')}
          hint={proposal?.notes}
        />
        <View className="flex-row flex-wrap gap-2">
          {proposals.map((candidate) => (
            <Chip
              key={candidate.product}
              label={candidate.product}
              isSelected={candidate === proposal}
              onPress={() =>
                form.setValue('product', candidate.product, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </View>
      </View>
      {proposal?.unmetMinimumAgeWeeks ? (
        <Banner
          tone="warning"
          icon="warning"
          title={t('medical.vaccinations.tooYoung', { count: proposal.unmetMinimumAgeWeeks })}
        />
      ) : null}
      <DateField control={form.control} name="date" label={t('medical.vaccinations.date')} maxDate={today} />
      <DateField
        control={form.control}
        name="nextDueDate"
        isOptional
        label={t('medical.vaccinations.nextDueDate')}
        hint={
          proposal &&
          t(proposedDate ? 'medical.vaccinations.proposalHint' : 'medical.vaccinations.noRepeatHint')
        }
      />
    </>
  );
}
