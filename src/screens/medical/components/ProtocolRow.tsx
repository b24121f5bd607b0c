import { AppText } from '@/components/shared/AppText';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { MedicalProtocol } from '@/services/api';
import { MEDICAL_ICONS } from '../medical-icons';

const formatDays = (count: number) => t('common.dayCount', { count });
const formatWeeks = (count: number) => t('medical.protocols.weekCount', { count });

function describeProtocol(protocol: MedicalProtocol): string {
  const { minimumAgeWeeks, seriesCount, seriesIntervalDays, seriesEndAgeWeeks, boosterIntervalDays } =
    protocol;
  const interval = formatDays(seriesIntervalDays ?? 0);
  return joinDetails(
    minimumAgeWeeks !== null && t('medical.protocols.fromAge', { age: formatWeeks(minimumAgeWeeks) }),
    seriesCount > 1 && t('medical.protocols.series', { total: seriesCount, interval }),
    seriesCount === 1 && !seriesEndAgeWeeks && !boosterIntervalDays && t('medical.protocols.once'),
    seriesEndAgeWeeks !== null &&
      t('medical.protocols.untilAge', { interval, age: formatWeeks(seriesEndAgeWeeks) }),
    boosterIntervalDays !== null &&
      t('medical.protocols.booster', { interval: formatDays(boosterIntervalDays) }),
  );
}

export function ProtocolRow({ protocol, onPress }: { protocol: MedicalProtocol; onPress?: () => void }) {
  return (
    <ListRow
      title={protocol.product}
      subtitle={describeProtocol(protocol)}
      leading={<IconTile {...MEDICAL_ICONS.vaccination} />}
      onPress={onPress}
    >
      {protocol.notes ? <AppText variant="caption">{protocol.notes}</AppText> : null}
    </ListRow>
  );
}
