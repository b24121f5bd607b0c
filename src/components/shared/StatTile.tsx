import type { ColorName } from '@/theme/colors';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  label: string;
  value: string;
  note?: string;
  valueColor?: ColorName;
  onPress?: () => void;
}

/** A labelled figure, for use in a Grid. */
export function StatTile({ label, value, note, valueColor, onPress }: StatTileProps) {
  return (
    <Card onPress={onPress} isPadded={false} className="grow px-3 py-2.5">
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="heading" color={valueColor}>
        {value}
      </AppText>
      {note ? (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      ) : null}
    </Card>
  );
}
