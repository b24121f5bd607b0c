import { View } from 'react-native';
import { formatTimeInCare, hasOpenStay } from '@/components/shared/animals/animal-text';
import { StatTile } from '@/components/shared/StatTile';
import { useSession } from '@/context/SessionContext';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatWeight } from '@/lib/weight';
import type { Animal } from '@/services/api';

const EMPTY_VALUE = '—';

export function AnimalStatTiles({ animal }: { animal: Animal }) {
  const { organisation, hasKennels } = useSession();
  const { formatRelativeDate } = useFormat();
  const { latestStay, weightGrams } = animal;
  const tiles: { label: string; value: string }[] = [];

  if (hasOpenStay(animal.status)) {
    if (animal.status === 'fostered') {
      tiles.push({ label: t('animals.detail.location'), value: t('animals.detail.inFoster') });
    } else if (hasKennels) {
      tiles.push({ label: t('animals.fields.kennel'), value: animal.kennel?.code ?? EMPTY_VALUE });
    }
    tiles.push({ label: t('animals.detail.withUs'), value: formatTimeInCare(animal) });
  } else if (latestStay?.outcomeDate) {
    tiles.push(
      { label: t('animals.detail.stayEnded'), value: formatRelativeDate(latestStay.outcomeDate) },
      { label: t('animals.detail.lastStay'), value: t('common.elapsedDays', { count: latestStay.dayCount }) },
    );
  }
  if (weightGrams || hasOpenStay(animal.status)) {
    tiles.push({
      label: t('animals.detail.weight'),
      value: weightGrams ? formatWeight(weightGrams, organisation.weightUnit) : EMPTY_VALUE,
    });
  }
  if (tiles.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {/* A long value, such as a kennel code, widens its tile instead of breaking mid-word. */}
      {tiles.map((tile) => (
        <View key={tile.label} className="min-w-[28%] max-w-full grow">
          <StatTile {...tile} />
        </View>
      ))}
    </View>
  );
}
