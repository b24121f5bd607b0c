import { formatTimeInCare, hasOpenStay } from '@/components/shared/animals/animal-text';
import { Grid } from '@/components/shared/Grid';
import { StatTile } from '@/components/shared/StatTile';
import { useSession } from '@/context/SessionContext';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatWeight } from '@/lib/weight';
import type { Animal } from '@/services/api';

const EMPTY_VALUE = '—';

export function AnimalStatTiles({ animal }: { animal: Animal }) {
  const { weightUnit } = useSession().organisation;
  const { formatRelativeDate } = useFormat();
  const { latestStay, weightGrams } = animal;
  const tiles: { label: string; value: string }[] = [];

  if (hasOpenStay(animal.status)) {
    const kennelCode = animal.status === 'fostered' ? t('animals.detail.inFoster') : animal.kennel?.code;
    tiles.push(
      { label: t('animals.fields.kennel'), value: kennelCode ?? EMPTY_VALUE },
      { label: t('animals.detail.withUs'), value: formatTimeInCare(animal) },
    );
  } else if (latestStay?.outcomeDate) {
    tiles.push(
      { label: t('animals.detail.stayEnded'), value: formatRelativeDate(latestStay.outcomeDate) },
      { label: t('animals.detail.lastStay'), value: t('common.dayCount', { count: latestStay.dayCount }) },
    );
  }
  if (tiles.length === 0 && weightGrams === null) return null;
  tiles.push({
    label: t('animals.detail.weight'),
    value: weightGrams ? formatWeight(weightGrams, weightUnit) : EMPTY_VALUE,
  });

  return (
    <Grid columnCount={tiles.length}>
      {tiles.map((tile) => (
        <StatTile key={tile.label} {...tile} />
      ))}
    </Grid>
  );
}
