import { t } from '@/i18n';
import type { HoldKind } from '@/services/api';
import { Badge } from '../Badge';

/** Without `kind`, which a role lacking `holds:read` does not receive, it shows only that a hold exists. */
export function HoldBadge({ kind }: { kind?: HoldKind | null }) {
  return <Badge tone="warning" icon="time" label={kind ? t(`holds.kinds.${kind}`) : t('holds.onHold')} />;
}
