import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Banner } from '@/components/shared/Banner';
import { FormScreen } from '@/components/shared/FormScreen';
import { ListGroup } from '@/components/shared/ListGroup';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { createCremationMutation, getAnimalOptions, listCremationsOptions } from '@/services/api';
import { CremationFields } from '../components/CremationFields';
import { cremationFormSchema, toCremationFormValues } from '../cremation-form';
import { AnimalEndOfLifeCard } from './AnimalEndOfLifeCard';

export function NewCremationScreen() {
  const path = { id: useRouteParams<'NewCremation'>().animalId };
  const query = useApiQuery(getAnimalOptions({ path }));
  const recentCremations = useApiQuery(listCremationsOptions()).data?.items ?? [];
  const recentProviders = [...new Set(recentCremations.map(({ provider }) => provider))];
  const form = useAppForm(cremationFormSchema, toCremationFormValues({ date: useFormat().getToday() }));
  const { save, isSaving } = useSaveAndGoBack(createCremationMutation(), {
    form,
    successMessage: t('endOfLife.cremation.recorded'),
  });
  const title = t('endOfLife.cremation.record');

  return (
    <QueryScreen title={title} query={query}>
      {(animal) =>
        animal.status === 'deceased' && !animal.actions.includes('cremation') && !form.isDirty ? (
          <ScreenScaffold title={title} isNarrow>
            <Banner
              tone="neutral"
              icon="information-circle-outline"
              title={t('endOfLife.cremation.alreadyRecorded', { name: animal.displayName })}
            />
            <AnimalEndOfLifeCard animalId={animal.id} />
          </ScreenScaffold>
        ) : (
          <FormScreen
            title={title}
            form={form}
            isSaving={isSaving}
            onSubmit={form.handleSubmit((body) => save({ path, body }))}
          >
            <ListGroup>
              <AnimalLinkRow animal={animal} />
            </ListGroup>
            <CremationFields form={form} recentProviders={recentProviders} />
          </FormScreen>
        )
      }
    </QueryScreen>
  );
}
