import { Banner } from '@/components/shared/Banner';
import { t } from '@/i18n';
import type { ImportDetail } from '@/services/api';

interface IntakeOnlyBannerProps {
  record: ImportDetail;
  onImportOutcomes?: () => void;
}

/** Renders nothing unless the file adds intakes and has no outcome column. */
export function IntakeOnlyBanner({ record: { mapping, preview }, onImportOutcomes }: IntakeOnlyBannerProps) {
  if (preview.openStayCount === 0 || mapping.columns.includes('outcomeDate')) return null;
  return (
    <Banner
      tone="info"
      icon="documents-outline"
      title={t('imports.intakeOnly.title')}
      message={t('imports.intakeOnly.message')}
      action={onImportOutcomes && { label: t('imports.intakeOnly.action'), onPress: onImportOutcomes }}
    />
  );
}
