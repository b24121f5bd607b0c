import { Banner } from '@/components/shared/Banner';
import { t } from '@/i18n';

export function PossibleOwnerBanner({ onOpenReport }: { onOpenReport: () => void }) {
  return (
    <Banner
      tone="warning"
      icon="search-outline"
      title={t('endOfLife.euthanasia.possibleOwnerTitle')}
      message={t('endOfLife.euthanasia.possibleOwnerMessage')}
      action={{ label: t('endOfLife.euthanasia.openLostReport'), onPress: onOpenReport }}
    />
  );
}
