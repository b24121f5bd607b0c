import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { DateField } from '@/components/shared/fields/DateField';
import { RecordField } from '@/components/shared/fields/RecordField';
import { SuggestionField } from '@/components/shared/fields/SuggestionField';
import { TextField } from '@/components/shared/fields/TextField';
import { Grid } from '@/components/shared/Grid';
import { Icon } from '@/components/shared/Icon';
import type { FormOf } from '@/hooks/useAppForm';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { parseNumber } from '@/lib/numbers';
import type { CaseReference, MileageEntry, MileageSuggestions } from '@/services/api';
import type { mileageFormSchema } from '../mileage-form';
import { useDistanceFormat } from '../useDistanceFormat';
import { CasePickerSheet } from './CasePickerSheet';

interface MileageFieldsProps {
  form: FormOf<typeof mileageFormSchema>;
  distanceUnit: MileageEntry['distanceUnit'];
  suggestions?: MileageSuggestions;
}

function DistancePreview({ form: { control }, distanceUnit }: MileageFieldsProps) {
  const formatDistance = useDistanceFormat();
  const [startText, endText] = useWatch({ control, name: ['startOdometer', 'endOdometer'] });
  const start = parseNumber(startText, 0);
  const end = parseNumber(endText, 0);
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-field bg-success-tint px-3.5 py-2">
      <Icon name="speedometer-outline" color="success" />
      <AppText weight="semibold" color="success" className="flex-1">
        {t('mileage.distance')}
      </AppText>
      <AppText variant="figure" color="success">
        {start !== null && end !== null && end >= start ? formatDistance(end - start, distanceUnit) : '—'}
      </AppText>
    </View>
  );
}

export function MileageFields({ form, distanceUnit, suggestions }: MileageFieldsProps) {
  const { getToday } = useFormat();
  const { control } = form;
  const unit = t(`mileage.units.${distanceUnit}`);
  return (
    <>
      <SuggestionField
        control={control}
        name="vehicle"
        label={t('mileage.vehicle')}
        placeholder={t('mileage.vehiclePlaceholder')}
        suggestions={suggestions?.vehicles.map(({ name }) => name).filter(Boolean) ?? []}
      />
      <Grid columnCount={2}>
        <TextField
          control={control}
          name="startOdometer"
          label={t('mileage.startOdometer')}
          kind="integer"
          unit={unit}
        />
        <TextField
          control={control}
          name="endOdometer"
          label={t('mileage.endOdometer')}
          kind="integer"
          unit={unit}
        />
      </Grid>
      <DistancePreview form={form} distanceUnit={distanceUnit} />
      <SuggestionField
        control={control}
        name="purpose"
        label={t('mileage.purpose')}
        placeholder={t('mileage.purposePlaceholder')}
        suggestions={suggestions?.purposes ?? []}
      />
      <TextField control={control} name="destination" label={t('mileage.destination')} kind="name" />
      <DateField control={control} name="date" label={t('common.date')} maxDate={getToday()} />
      <RecordField
        control={control}
        name="caseId"
        label={t('cases.case')}
        isOptional
        getText={(officerCase: CaseReference) => `${officerCase.number} ${officerCase.title}`}
        renderPicker={(pickerProps) => <CasePickerSheet {...pickerProps} />}
      />
    </>
  );
}
