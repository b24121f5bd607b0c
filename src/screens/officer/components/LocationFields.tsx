import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { TextField } from '@/components/shared/fields/TextField';
import { IconButton } from '@/components/shared/IconButton';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { t } from '@/i18n';
import type { Position } from '@/services/api';
import { getDevicePosition, type LocationFailure } from '@/services/device/location';
import { PositionMap } from '@/services/device/map';
import { formatPosition } from '../incident-display';
import type { IncidentFormValues } from '../incident-form';

function PositionPreview({ position, onRemove }: { position: Position; onRemove: () => void }) {
  return (
    <Card isPadded={false}>
      <PositionMap
        position={position}
        label={t('officer.mapLabel', { location: formatPosition(position) })}
      />
      <View className="pl-3.5 pr-1">
        <ListRow
          title={t('officer.positionSaved')}
          subtitle={formatPosition(position)}
          leading={<IconTile icon="locate" />}
          control={<IconButton icon="close" label={t('officer.removePosition')} onPress={onRemove} />}
        />
      </View>
    </Card>
  );
}

/** Edits `location` and `position` of the enclosing FormProvider's form. */
export function LocationFields() {
  const { control, clearErrors } = useFormContext<IncidentFormValues>();
  const { field } = useController({ control, name: 'position' });
  const [phase, setPhase] = useState<'idle' | 'locating' | LocationFailure>('idle');

  async function capturePosition() {
    setPhase('locating');
    const result = await getDevicePosition();
    if (typeof result === 'string') return setPhase(result);
    field.onChange(result);
    clearErrors('location');
    setPhase('idle');
  }

  return (
    <View className="gap-2">
      <TextField
        control={control}
        name="location"
        label={t('officer.location')}
        placeholder={t('officer.locationPlaceholder')}
        kind="name"
      />
      {field.value ? (
        <PositionPreview position={field.value} onRemove={() => field.onChange(null)} />
      ) : (
        <Button
          icon="locate"
          label={t('officer.useMyLocation')}
          variant="secondary"
          size="small"
          isBusy={phase === 'locating'}
          onPress={capturePosition}
        />
      )}
      {(phase === 'denied' || phase === 'unavailable') && (
        <Banner
          tone="warning"
          icon="location-outline"
          title={t(`officer.locationFailures.${phase}`)}
          message={t(`officer.locationFailureMessages.${phase}`)}
        />
      )}
    </View>
  );
}
