import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { useAppForm } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { requiredTextSchema } from '@/lib/form-schemas';
import { Button } from '../Button';
import { MultiChipsField } from '../fields/ChipsField';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../FormSheet';
import { useProfileForm } from './profile-form';

const warningFormSchema = z.object({ warning: requiredTextSchema });

function NewWarningSheet({ onAdd, onClose }: { onAdd: (warning: string) => void; onClose: () => void }) {
  const form = useAppForm(warningFormSchema, { warning: '' });
  return (
    <FormSheet
      title={t('animals.fields.otherWarning')}
      form={form}
      submitLabel={t('animals.fields.addWarning')}
      isSaving={false}
      onSubmit={form.handleSubmit(({ warning }) => onAdd(warning))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="warning"
        label={t('animals.fields.warning')}
        maxLength={60}
        autoFocus
      />
    </FormSheet>
  );
}

export function WarningsField() {
  const { control, setValue } = useProfileForm();
  const warnings = useWatch({ control, name: 'warnings' });
  const [isAdding, setIsAdding] = useState(false);
  const labels = new Set([...t('animals.fields.commonWarnings', { returnObjects: true }), ...warnings]);

  function addWarning(warning: string) {
    setValue('warnings', [...warnings, warning], { shouldDirty: true });
    setIsAdding(false);
  }

  return (
    <View className="gap-1">
      <MultiChipsField
        control={control}
        name="warnings"
        label={t('animals.fields.warnings')}
        options={[...labels].map((label) => ({ value: label, label }))}
      />
      <View className="-mb-2 -ml-4 items-start">
        <Button
          label={t('animals.fields.otherWarning')}
          icon="add"
          variant="text"
          size="small"
          onPress={() => setIsAdding(true)}
        />
      </View>
      {isAdding && <NewWarningSheet onAdd={addWarning} onClose={() => setIsAdding(false)} />}
    </View>
  );
}
