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
      { label: t('animals.detail.lastStay'), value: t('common.dayCount', { count: latestStay.dayCount }) },
    );
  }
  if (tiles.length === 0 && weightGrams === null) return null;
  tiles.push({
    label: t('animals.detail.weight'),
    value: weightGrams ? formatWeight(weightGrams, organisation.weightUnit) : EMPTY_VALUE,
  });

  return (
    <Grid columnCount={tiles.length}>
      {tiles.map((tile) => (
        <StatTile key={tile.label} {...tile} />
      ))}
    </Grid>
  );
}
