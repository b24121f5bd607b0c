import { AttachmentsSection } from '@/components/shared/files/AttachmentsSection';
import { t } from '@/i18n';

export function AnimalFilesTab({ animalId }: { animalId: string }) {
  return <AttachmentsSection owner={{ animalId }} emptyMessage={t('files.noAnimalFilesMessage')} />;
}
