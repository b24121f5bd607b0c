import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { DateField } from '@/components/shared/fields/DateField';
import { FormScreen } from '@/components/shared/FormScreen';
import { HoldRefusalSheet } from '@/components/shared/holds/HoldRefusalSheet';
import { ListGroup } from '@/components/shared/ListGroup';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { convertToGrams } from '@/lib/weight';
import {
  createEuthanasiaRecordMutation,
  getAnimalLostReportsOptions,
  getAnimalOptions,
  listHoldsOptions,
  type Animal,
  type ErrorBody,
  type Hold,
} from '@/services/api';
import { EuthanasiaConfirmationSheet } from '../components/EuthanasiaConfirmationSheet';
import { HoldBanners } from '../components/HoldBanners';
import { PossibleOwnerBanner } from '../components/PossibleOwnerBanner';
import { euthanasiaFormSchema, toEuthanasiaFormValues } from '../euthanasia-form';
import { DrugUseSection } from './DrugUseSection';
import { EuthanasiaFields } from './EuthanasiaFields';

interface NewEuthanasiaFormProps {
  animal: Animal;
  activeHolds: Hold[];
  /** The lost report that best fits the animal. */
  lostReportId: string | undefined;
}

function NewEuthanasiaForm({ animal, activeHolds, lostReportId }: NewEuthanasiaFormProps) {
  const navigation = useAppNavigation();
  const { user, organisation } = useSession();
  const { getToday, getCurrentTime } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const [holdRefusal, setHoldRefusal] = useState<ErrorBody | null>(null);
  const [initialValues] = useState(() => ({
    ...toEuthanasiaFormValues({ date: getToday(), authorisedBy: user, performedBy: user.name }),
    time: getCurrentTime(),
  }));
  const form = useAppForm(euthanasiaFormSchema, initialValues);
  const { save, isSaving } = useSave(createEuthanasiaRecordMutation(), {
    form,
    successMessage: t('endOfLife.euthanasia.recorded'),
    onSuccess: (record) => navigation.replace('EuthanasiaRecord', { recordId: record.id }),
    onRefusal: { active_hold: (error) => setHoldRefusal(error) },
  });

  const openConfirmationSheet = form.handleSubmit(() => {
    Keyboard.dismiss();
    setIsConfirming(true);
  });
  const saveRecord = form.handleSubmit(({ weight, ...fields }) => {
    setIsConfirming(false);
    const animalWeightGrams = weight ? convertToGrams(weight, organisation.weightUnit) : null;
    return save({ path: { id: animal.id }, body: { ...fields, animalWeightGrams } });
  });

  const warnings = (
    <>
      <HoldBanners holds={activeHolds} />
      {lostReportId !== undefined && (
        <PossibleOwnerBanner
          onOpenReport={() => {
            setIsConfirming(false);
            navigation.push('LostReport', { lostReportId });
          }}
        />
      )}
    </>
  );

  return (
    <FormScreen
      title={t('endOfLife.euthanasia.record')}
      form={form}
      submitLabel={t('endOfLife.euthanasia.review')}
      isSaving={isSaving}
      onSubmit={openConfirmationSheet}
    >
      <ListGroup>
        <AnimalLinkRow animal={animal} />
      </ListGroup>
      {warnings}
      <DateField
        control={form.control}
        name="date"
        label={t('common.date')}
        minDate={animal.intakeDate ?? undefined}
        maxDate={getToday()}
      />
      <EuthanasiaFields form={form} initialAuthoriser={user} />
      <DrugUseSection form={form} />
      {isConfirming && (
        <EuthanasiaConfirmationSheet
          animal={animal}
          hasActiveHold={activeHolds.length > 0}
          warnings={warnings}
          onConfirm={saveRecord}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <HoldRefusalSheet error={holdRefusal} onClose={() => setHoldRefusal(null)} />
    </FormScreen>
  );
}

export function NewEuthanasiaScreen() {
  const path = { id: useRouteParams<'NewEuthanasia'>().animalId };
  const animalQuery = useApiQuery(getAnimalOptions({ path }));
  const holdsQuery = useApiQuery(listHoldsOptions({ path }));
  const lostReportsQuery = useApiQuery(getAnimalLostReportsOptions({ path }));
  const { matchedReports = [], likelyMatches = [] } = lostReportsQuery.data ?? {};
  const candidateReports = [...matchedReports, ...likelyMatches.map(({ report }) => report)];
  const title = t('endOfLife.euthanasia.record');
  return (
    <QueryScreen title={title} query={animalQuery}>
      {(animal) => (
        <QueryScreen title={title} query={holdsQuery}>
          {({ items }) => (
            <QueryScreen title={title} query={lostReportsQuery}>
              {() => (
                <NewEuthanasiaForm
                  animal={animal}
                  activeHolds={items.filter(({ status }) => status === 'active')}
                  lostReportId={candidateReports.find(({ kind }) => kind === 'lost')?.id}
                />
              )}
            </QueryScreen>
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
