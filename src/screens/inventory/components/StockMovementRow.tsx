import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { IconTile, type TonedIcon } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { RowFigure } from '@/components/shared/RowFigure';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatNumber, joinDetails } from '@/lib/format';
import type { StockHistoryEntry } from '@/services/api';

const KIND_TILES: Record<StockHistoryEntry['kind'], TonedIcon> = {
  opening: { icon: 'flag-outline', tone: 'neutral' },
  receive: { icon: 'add', tone: 'success' },
  use: { icon: 'remove', tone: 'warning' },
  recount: { icon: 'clipboard-outline', tone: 'info' },
  dose: { icon: 'medical-outline', tone: 'tertiary' },
};

export function formatQuantityChange(quantityChange: number): string {
  return `${quantityChange < 0 ? '−' : '+'}${formatNumber(Math.abs(quantityChange))}`;
}

export function StockMovementRow({
  movement,
  onPress,
}: {
  movement: StockHistoryEntry;
  onPress?: () => void;
}) {
  const { formatDateTime, formatRelativeDate, getToday, toLocalDateTime } = useFormat();
  const { date } = toLocalDateTime(movement.createdAt);
  const dateLabel = date === getToday() ? formatDateTime(movement.createdAt) : formatRelativeDate(date);
  const { kind, animal, quantityChange, voidReason } = movement;
  const note = voidReason ? t('accounting.voidedBecause', { reason: voidReason }) : movement.reason;
  const changeColor = quantityChange > 0 ? 'success' : 'text';

  return (
    <ListRow
      title={
        animal ? t('inventory.doseFor', { name: animal.displayName }) : t(`inventory.movementKinds.${kind}`)
      }
      subtitle={joinDetails(dateLabel, movement.recordedByName)}
      leading={animal ? <AnimalPhoto animal={animal} size={40} /> : <IconTile {...KIND_TILES[kind]} />}
      trailing={
        <RowFigure>
          <AppText
            variant="rowTitle"
            color={voidReason ? 'textMuted' : changeColor}
            className={voidReason ? 'line-through' : 'no-underline'}
          >
            {formatQuantityChange(quantityChange)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {voidReason
              ? t('accounting.voided')
              : t('inventory.quantityAfter', { quantity: movement.quantityAfter })}
          </AppText>
        </RowFigure>
      }
      onPress={onPress}
    >
      {note ? <AppText variant="caption">{note}</AppText> : null}
    </ListRow>
  );
}
