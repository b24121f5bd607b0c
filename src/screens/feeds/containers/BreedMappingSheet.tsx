import { z } from 'zod';
import { SuggestionField } from '@/components/shared/fields/SuggestionField';
import { FormSheet } from '@/components/shared/FormSheet';
import { useConfirmation } from '@/context/DialogContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { textSchema } from '@/lib/form-schemas';
import {
  listSiteBreedsOptions,
  saveBreedMappingMutation,
  type FeedBreed,
  type FeedTarget,
} from '@/services/api';

const mappingFormSchema = z.object({ siteBreed: textSchema });

interface BreedMappingSheetProps {
  target: FeedTarget;
  feedBreed: FeedBreed;
  onClose: () => void;
}

export function BreedMappingSheet({ target, feedBreed, onClose }: BreedMappingSheetProps) {
  const { species, breed, isMapped } = feedBreed;
  const requestConfirmation = useConfirmation();
  const siteBreeds = useApiQuery(listSiteBreedsOptions({ query: { target, species } })).data?.items ?? [];
  const currentBreed = feedBreed.siteBreed ?? '';
  const form = useAppForm(mappingFormSchema, { siteBreed: isMapped ? currentBreed : '' });
  const { save, isSaving } = useSave(saveBreedMappingMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  const site = t(`feeds.site.${target}`);

  async function saveMapping(typedBreed: string) {
    const listedBreed = siteBreeds.find((name) => name.toLowerCase() === typedBreed.toLowerCase());
    if (typedBreed && !listedBreed) {
      const isConfirmed = await requestConfirmation({
        title: t('feeds.unlistedBreedTitle', { site }),
        message: t('feeds.unlistedBreedMessage', { site, breed: typedBreed }),
        confirmLabel: t('feeds.useBreed'),
      });
      if (!isConfirmed) return;
    }
    await save({ body: { target, species, breed, siteBreed: listedBreed ?? (typedBreed || null) } });
  }

  return (
    <FormSheet
      title={breed || t('feeds.unspecifiedBreed')}
      subtitle={t(`labels.species.${species}`)}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(({ siteBreed }) => saveMapping(siteBreed))}
      onClose={onClose}
    >
      <SuggestionField
        control={form.control}
        name="siteBreed"
        label={t('feeds.siteBreed', { site })}
        hint={t('feeds.siteBreedHint')}
        placeholder={isMapped ? undefined : currentBreed}
        suggestions={siteBreeds}
      />
    </FormSheet>
  );
}
