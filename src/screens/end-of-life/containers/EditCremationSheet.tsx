import { useState } from 'react';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { formatNameWithId } from '@/components/shared/animals/animal-text';
import { Button } from '@/components/shared/Button';
import { FormSheet } from '@/components/shared/FormSheet';
import { SaveReasonSheet } from '@/components/shared/SaveReasonSheet';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { updateCremationMutation, voidCremationMutation, type Cremation } from '@/services/api';
import { CremationFields } from '../components/CremationFields';
import { cremationFormSchema, toCremationFormValues } from '../cremation-form';

export function EditCremationSheet({ cremation, onClose }: { cremation: Cremation; onClose: () => void }) {
  const [isVoiding, setIsVoiding] = useState(false);
  const form = useRecordForm(cremationFormSchema, cremation, toCremationFormValues);
  const { save, isSaving } = useSave(updateCremationMutation(), {
    form,
    successMessage: t('common.saved'),
    onSuccess: onClose,
  });
  const path = { id: cremation.id };

  if (isVoiding) {
    return (
      <SaveReasonSheet
        title={t('endOfLife.cremation.void')}
        message={t('endOfLife.cremation.voidMessage')}
        mutation={voidCremationMutation()}
        recordId={cremation.id}
        successMessage={t('endOfLife.cremation.voided')}
        onSuccess={onClose}
        onClose={() => setIsVoiding(false)}
      />
    );
  }
  return (
    <FormSheet
      title={t('endOfLife.cremation.title')}
      subtitle={formatNameWithId(cremation.animal)}
      leading={<AnimalPhoto animal={cremation.animal} />}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ path, body: form.getChanges(values) }))}
      onClose={onClose}
    >
      <CremationFields form={form} />
      <Button
        label={t('endOfLife.cremation.void')}
        variant="neutral"
        size="small"
        onPress={() => setIsVoiding(true)}
      />
    </FormSheet>
  );
}
