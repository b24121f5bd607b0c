import { FormScreen } from '@/components/shared/FormScreen';
import { OptionalRecordScreen } from '@/components/shared/OptionalRecordScreen';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import {
  createMileageEntryMutation,
  getCaseOptions,
  getMileageSuggestionsOptions,
  type Case,
} from '@/services/api';
import { mileageFormSchema, toMileageFormValues } from '../mileage-form';
import { useDistanceFormat } from '../useDistanceFormat';
import { useProposedOdometer } from '../useProposedOdometer';
import { MileageFields } from './MileageFields';

function NewMileageEntryForm({ officerCase }: { officerCase: Case | null }) {
  const { distanceUnit } = useSession().organisation;
  const formatDistance = useDistanceFormat();
  const { data: suggestions } = useApiQuery(getMileageSuggestionsOptions());
  const form = useAppForm(
    mileageFormSchema,
    toMileageFormValues({
      date: useFormat().getToday(),
      case: officerCase,
      purpose: officerCase ? t('mileage.caseVisit') : undefined,
      destination: officerCase?.location,
    }),
  );
  useProposedOdometer(form, suggestions?.vehicles);
  const { save, isSaving } = useSaveAndGoBack(createMileageEntryMutation(), {
    form,
    successMessage: (entry) => t('mileage.tripSaved', { distance: formatDistance(entry.distance) }),
  });

  return (
    <FormScreen
      title={t('mileage.newTrip')}
      form={form}
      submitLabel={t('mileage.saveTrip')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((body) => save({ body }))}
    >
      <MileageFields form={form} distanceUnit={distanceUnit} suggestions={suggestions} />
    </FormScreen>
  );
}

export function NewMileageEntryScreen() {
  const params = useRouteParams<'NewMileageEntry'>();
  return (
    <OptionalRecordScreen
      title={t('mileage.newTrip')}
      recordId={params?.caseId}
      getQueryOptions={getCaseOptions}
    >
      {(officerCase) => <NewMileageEntryForm officerCase={officerCase} />}
    </OptionalRecordScreen>
  );
}
