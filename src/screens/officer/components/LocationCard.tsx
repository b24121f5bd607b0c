import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { useSnackbar } from '@/context/SnackbarContext';
import { t } from '@/i18n';
import { openMapsApp, type IncidentLocation } from '@/services/device/location';
import { PositionMap } from '@/services/device/map';
import { formatPosition, getLocationLabel } from '../incident-display';

export function LocationCard({ incident }: { incident: IncidentLocation }) {
  const showSnackbar = useSnackbar();
  const { position } = incident;
  const location = getLocationLabel(incident);
  if (!location) return null;
  return (
    <Section title={t('officer.location')}>
      <Card isPadded={false}>
        {position && <PositionMap position={position} label={t('officer.mapLabel', { location })} />}
        <View className="px-3.5 pb-3.5">
          <ListRow
            title={location}
            subtitle={position ? formatPosition(position) : t('officer.noPosition')}
            leading={<IconTile icon="location-outline" />}
          />
          <Button
            icon="navigate-outline"
            label={t('officer.openInMaps')}
            variant="secondary"
            size="small"
            onPress={() => openMapsApp(incident).catch(() => showSnackbar(t('officer.mapsUnavailable')))}
          />
        </View>
      </Card>
    </Section>
  );
}
