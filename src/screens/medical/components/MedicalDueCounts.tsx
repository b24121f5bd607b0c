import { View } from 'react-native';
import { MaxFontScaleContext } from '@/components/shared/AppText';
import { StatTile } from '@/components/shared/StatTile';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import { toOptions } from '@/lib/options';
import type { CountMedicalDueResponse } from '@/services/api';

export function MedicalDueCounts({ counts }: { counts: CountMedicalDueResponse | undefined }) {
  return (
    <MaxFontScaleContext value={1.3}>
      <View className="flex-row gap-2.5">
        {toOptions(t('medical.due.group', { returnObjects: true })).map(({ value: group, label }) => (
          <View key={group} className="flex-1">
            <StatTile
              label={label}
              value={counts ? formatNumber(counts[group]) : '—'}
              valueColor={group === 'overdue' && counts?.overdue ? 'danger' : 'text'}
            />
          </View>
        ))}
      </View>
    </MaxFontScaleContext>
  );
}
