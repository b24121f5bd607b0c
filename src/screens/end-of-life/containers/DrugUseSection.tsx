import { useFieldArray } from 'react-hook-form';
import { AppText } from '@/components/shared/AppText';
import { DateField } from '@/components/shared/fields/DateField';
import { TextField } from '@/components/shared/fields/TextField';
import { Section } from '@/components/shared/Section';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { FormOf } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n';
import { listDrugBottlesOptions } from '@/services/api';
import { DrugUseCard } from '../components/DrugUseCard';
import type { euthanasiaFormSchema } from '../euthanasia-form';

const MAX_BOTTLE_COUNT = 200;

export function DrugUseSection({ form }: { form: FormOf<typeof euthanasiaFormSchema> }) {
  const { control } = form;
  const navigation = useAppNavigation();
  const { weightUnit } = useSession().organisation;
  const { fields, append, remove } = useFieldArray({ control, name: 'drugs' });
  const bottles = useApiQuery(listDrugBottlesOptions({ query: { isEmpty: false, limit: MAX_BOTTLE_COUNT } }))
    .data?.items;

  function addDrug() {
    const onlyBottle = bottles?.length === 1 ? bottles[0] : undefined;
    append({ bottleId: onlyBottle?.id ?? null, quantity: '', wastedQuantity: '', witness: '' });
  }

  return (
    <Section
      title={t('endOfLife.euthanasia.drugsUsed')}
      action={
        bottles?.length === 0
          ? {
              icon: 'add',
              label: t('endOfLife.drugLog.addBottle'),
              onPress: () => navigation.navigate('NewDrugBottle'),
            }
          : bottles && { icon: 'add', label: t('endOfLife.euthanasia.addDrug'), onPress: addDrug }
      }
    >
      <AppText color="textMuted">{t('endOfLife.euthanasia.drugsHint')}</AppText>
      {fields.map((field, index) => (
        <DrugUseCard
          key={field.id}
          form={form}
          index={index}
          bottles={bottles ?? []}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length > 0 && (
        <>
          <DateField control={control} name="time" mode="time" label={t('common.time')} isOptional />
          <TextField
            control={control}
            name="weight"
            label={t('endOfLife.drugLog.weight')}
            hint={t('endOfLife.drugLog.weightHint')}
            kind="decimal"
            unit={weightUnit}
          />
        </>
      )}
    </Section>
  );
}
