import { Banner } from '@/components/shared/Banner';
import { t } from '@/i18n';
import type { Hold } from '@/services/api';

export function HoldBanners({ holds }: { holds: Hold[] }) {
  return holds.map((hold) => (
    <Banner
      key={hold.id}
      tone="warning"
      icon="time-outline"
      title={t(`holds.kinds.${hold.kind}`)}
      message={hold.reason}
    />
  ));
}
