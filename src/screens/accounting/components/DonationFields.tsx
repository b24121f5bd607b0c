import { useWatch } from 'react-hook-form';
import { ChipsField } from '@/components/shared/fields/ChipsField';
import { DateField } from '@/components/shared/fields/DateField';
import { MoneyField } from '@/components/shared/fields/MoneyField';
import { PersonField } from '@/components/shared/fields/PersonField';
import { TextField } from '@/components/shared/fields/TextField';
import { Section } from '@/components/shared/Section';
import type { FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import type { donationFormSchema } from '../donation-form';

export function DonationFields({ form: { control } }: { form: FormOf<typeof donationFormSchema> }) {
  const { getToday } = useFormat();
  const isMoney = useWatch({ control, name: 'kind' }) === 'money';
  return (
    <>
      <ChipsField
        control={control}
        name="kind"
        label={t('donations.kind')}
        options={toOptions(t('donations.kinds', { returnObjects: true }))}
      />
      {!isMoney && (
        <TextField
          control={control}
          name="description"
          label={t('donations.goods')}
          placeholder={t('donations.goodsPlaceholder')}
        />
      )}
      <MoneyField
        control={control}
        name="amountCents"
        label={t(isMoney ? 'accounting.amount' : 'donations.estimatedValue')}
        hint={isMoney ? undefined : t('donations.estimatedValueHint')}
      />
      {isMoney && (
        <ChipsField
          control={control}
          name="method"
          label={t('accounting.method')}
          options={toOptions(t('accounting.methods', { returnObjects: true }))}
        />
      )}
      <PersonField
        control={control}
        name="person"
        label={t('donations.donor')}
        placeholder={t('donations.anonymous')}
        isOptional
      />
      <DateField control={control} name="date" label={t('common.date')} maxDate={getToday()} />
      <TextField
        control={control}
        name="notes"
        label={t('common.notes')}
        hint={t('donations.notesHint')}
        multiline
      />
      <Section title={t('donations.benefitTitle')}>
        <TextField
          control={control}
          name="benefitDescription"
          label={t('donations.benefit')}
          hint={t('donations.benefitHint')}
        />
        <MoneyField control={control} name="benefitValueCents" label={t('donations.benefitValue')} />
      </Section>
    </>
  );
}
