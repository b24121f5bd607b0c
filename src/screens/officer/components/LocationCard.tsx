import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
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
        <View className="gap-3 p-3.5">
          <View className="flex-row items-center gap-3">
            <IconTile icon="location-outline" />
            <View className="flex-1">
              <AppText variant="rowTitle" selectable>
                {location}
              </AppText>
              <AppText variant="caption" color="textMuted" selectable>
                {position ? formatPosition(position) : t('officer.noPosition')}
              </AppText>
            </View>
          </View>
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
