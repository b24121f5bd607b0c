import { FormProvider, useFormContext } from 'react-hook-form';
import { ChipsField } from '@/components/shared/fields/ChipsField';
import { DateField } from '@/components/shared/fields/DateField';
import { DateTimeFields } from '@/components/shared/fields/DateTimeFields';
import { SelectField } from '@/components/shared/fields/SelectField';
import { TextField } from '@/components/shared/fields/TextField';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { listOfficersOptions } from '@/services/api';
import { LocationFields } from '../components/LocationFields';
import type { callFormSchema, caseFormSchema, IncidentFormValues } from '../incident-form';

function IncidentTypeField() {
  const { control } = useFormContext<IncidentFormValues>();
  const options = toOptions(t('officer.types', { returnObjects: true }));
  return <ChipsField control={control} name="type" label={t('officer.type')} options={options} />;
}

function OfficerField() {
  const { control } = useFormContext<IncidentFormValues>();
  const { user } = useSession();
  const officers = useApiQuery(listOfficersOptions()).data?.items ?? [user];
  const options = [
    { value: null, label: t('officer.unassigned') },
    ...officers.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <SelectField control={control} name="officerId" label={t('officer.officer')} options={options} />;
}

export function CallFields({ form }: { form: FormOf<typeof callFormSchema> }) {
  const { getToday } = useFormat();
  const { control } = form;
  return (
    <FormProvider {...form}>
      <IncidentTypeField />
      <ChipsField
        control={control}
        name="priority"
        label={t('calls.priority')}
        options={toOptions(t('calls.priorities', { returnObjects: true }))}
      />
      <LocationFields />
      <TextField
        control={control}
        name="description"
        label={t('calls.description')}
        placeholder={t('calls.descriptionPlaceholder')}
        multiline
      />
      <TextField
        control={control}
        name="callerName"
        label={t('calls.caller')}
        placeholder={t('calls.callerPlaceholder')}
        kind="name"
      />
      <TextField control={control} name="callerPhone" label={t('calls.callerPhone')} kind="phone" />
      <DateTimeFields control={control} dateName="date" timeName="time" maxDate={getToday()} />
      <OfficerField />
    </FormProvider>
  );
}

export function CaseFields({ form }: { form: FormOf<typeof caseFormSchema> }) {
  const { getToday } = useFormat();
  const { control } = form;
  return (
    <FormProvider {...form}>
      <TextField
        control={control}
        name="title"
        label={t('cases.title')}
        placeholder={t('cases.titlePlaceholder')}
      />
      <IncidentTypeField />
      <LocationFields />
      <TextField control={control} name="summary" label={t('cases.summary')} multiline />
      <DateField control={control} name="openedDate" label={t('cases.opened')} maxDate={getToday()} />
      <OfficerField />
    </FormProvider>
  );
}
