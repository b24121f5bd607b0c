import { ChipsField } from '@/components/shared/fields/ChipsField';
import { TextField } from '@/components/shared/fields/TextField';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import type { folderFormSchema } from '../folder-form';

export function FolderFields({ form: { control } }: { form: FormOf<typeof folderFormSchema> }) {
  return (
    <>
      <TextField control={control} name="name" label={t('files.folderName')} maxLength={80} />
      <ChipsField
        control={control}
        name="audience"
        label={t('files.audience')}
        hint={t('files.audienceHint')}
        options={toOptions(t('files.audiences', { returnObjects: true }))}
      />
    </>
  );
}
