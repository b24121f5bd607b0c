import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { useSnackbar } from '@/context/SnackbarContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { MAX_UPLOAD_BYTES } from '@/lib/file-size';
import { createImportMutation, listImportsInfiniteOptions } from '@/services/api';
import { createUploadOptions } from '@/services/api/uploads';
import { pickDocuments } from '@/services/device/documents';
import { ImportRow } from '../components/ImportRow';
import { ImportTips } from '../components/ImportTips';

export function ImportScreen() {
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const canImport = usePermissions().canWrite('data:import');
  const query = usePagedQuery(listImportsInfiniteOptions({ query: { limit: 10 } }));
  const openImport = ({ id }: { id: string }) => navigation.navigate('ImportDetail', { importId: id });
  const { save, isSaving } = useSave(createImportMutation(), { onSuccess: openImport });

  async function chooseFile() {
    // No type filter: document providers label CSV and TSV files with many different MIME types.
    const [file] = await pickDocuments();
    if (!file) return;
    if ((file.size ?? 0) > MAX_UPLOAD_BYTES) showSnackbar(t('imports.fileTooLarge'));
    else await save(await createUploadOptions(file, {}));
  }

  return (
    <ScreenScaffold
      title={t('imports.title')}
      isNarrow
      footer={
        canImport && (
          <Button
            label={t(isSaving ? 'imports.readingFile' : 'imports.chooseFile')}
            icon="cloud-upload-outline"
            isBusy={isSaving}
            isFlexible
            onPress={chooseFile}
          />
        )
      }
    >
      {query.data?.length === 0 ? (
        <View className="-my-6">
          <EmptyState
            icon="cloud-upload"
            animals={['beagle', 'greyCat']}
            title={t(canImport ? 'imports.introTitle' : 'imports.emptyReadOnlyTitle')}
            message={t(canImport ? 'imports.introMessage' : 'common.readOnlyMessage')}
          />
        </View>
      ) : (
        <Section title={t('imports.history')}>
          <PagedGroup
            query={query}
            renderItem={(record) => <ImportRow record={record} onPress={() => openImport(record)} />}
            emptyState={null}
          />
        </Section>
      )}
      {canImport && <ImportTips />}
    </ScreenScaffold>
  );
}
