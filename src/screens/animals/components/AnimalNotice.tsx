import { Banner } from '@/components/shared/Banner';
import { t } from '@/i18n';
import type { Animal } from '@/services/api';

/** Explains a record that is outside the usual journey, or an adoptable animal that cannot be listed. */
export function AnimalNotice({ animal, onEdit }: { animal: Animal; onEdit?: () => void }) {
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
  if (animal.status === 'owned') {
    return (
      <Banner
        tone="info"
        icon="home-outline"
        title={t('animals.detail.ownedTitle')}
        message={t('animals.detail.ownedMessage')}
      />
    );
  }
  if (!onEdit || animal.status !== 'adoptable' || (animal.photoKey && animal.description)) return null;
  return (
    <Banner
      tone="warning"
      icon="globe-outline"
      title={t('animals.detail.listingIncompleteTitle')}
      message={t('animals.detail.listingIncompleteMessage')}
      action={{ label: t('common.add'), onPress: onEdit }}
    />
  );
}
