import { AppText } from '@/components/shared/AppText';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { RowFigure } from '@/components/shared/RowFigure';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { MileageEntry } from '@/services/api';
import { useDistanceFormat } from '../useDistanceFormat';

export function MileageEntryRow({ entry }: { entry: MileageEntry }) {
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { canWrite } = usePermissions();
  const { formatRelativeDate } = useFormat();
  const formatDistance = useDistanceFormat();
  const openEditor = () => navigation.navigate('EditMileageEntry', { entryId: entry.id });

  return (
    <ListRow
      title={entry.purpose}
      subtitle={joinDetails(
        entry.destination,
        entry.case?.number,
        entry.driver.id !== user.id && entry.driver.name,
      )}
      leading={
        <IconTile
          icon={entry.case ? 'shield-outline' : 'car-outline'}
          tone={entry.case ? 'tertiary' : 'info'}
        />
      }
      trailing={
        <RowFigure>
          <AppText variant="rowTitle">{formatDistance(entry.distance, entry.distanceUnit)}</AppText>
          <AppText variant="caption" color="textMuted">
            {formatRelativeDate(entry.date)}
          </AppText>
        </RowFigure>
      }
      onPress={canWrite('cases:write') ? openEditor : undefined}
    >
      <AppText variant="caption" color="textMuted">
        {joinDetails(
          entry.vehicle,
          t('mileage.readings', { start: entry.startOdometer, end: entry.endOdometer }),
        )}
      </AppText>
    </ListRow>
  );
}
