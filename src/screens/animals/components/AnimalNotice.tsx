import { Banner } from '@/components/shared/Banner';
import { t } from '@/i18n';
import type { Animal } from '@/services/api';

/** Explains a record that is outside the usual journey. */
export function AnimalNotice({ animal }: { animal: Animal }) {
  if (animal.archivedAt) {
    return (
      <Banner
        tone="neutral"
        icon="archive-outline"
        title={t('animals.detail.archivedTitle')}
        message={t('animals.detail.archivedMessage')}
      />
    );
  }
  if (animal.status !== 'owned') return null;
  return (
    <Banner
      tone="info"
      icon="home-outline"
      title={t('animals.detail.ownedTitle')}
      message={t('animals.detail.ownedMessage')}
    />
  );
}
