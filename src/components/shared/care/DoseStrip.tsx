import clsx from 'clsx';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useColors } from '@/context/ColorContext';
import { useFormat, type Formatters } from '@/hooks/useFormat';
import { usePermissions } from '@/hooks/usePermissions';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Dose } from '@/services/api';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { getDoseAppearance } from './dose-appearance';
import { DoseSheet } from './DoseSheet';
import { useDoseRecorder } from './useDoseRecorder';

function describeDose({ dose, dueAt, isOverdue, record }: Dose, format: Formatters): string[] {
  const formatInstant = (instant: string) =>
    format.toLocalDateTime(instant).date === format.getToday()
      ? format.formatTime(instant)
      : format.formatDateTime(instant);
  if (record) {
    const status = t(`medications.dose.status.${record.status}`);
    return [dose, joinDetails(status, record.recordedByName, formatInstant(record.recordedAt))];
  }
  const time = formatInstant(dueAt);
  return isOverdue
    ? [dose, t('medications.dose.overdueSince', { time })]
    : [joinDetails(dose, t('medications.dose.dueAt', { time }))];
}

/** One dose with its Give button. Pressing the text opens the other choices, or the record. */
export function DoseStrip({ dose }: { dose: Dose }) {
  const colors = useColors();
  const format = useFormat();
  const { hasLargeText } = useLayout();
  const { canWrite } = usePermissions();
  const { saveDose, isSaving } = useDoseRecorder(dose);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { tone, icon } = getDoseAppearance(dose);
  const canRecord = dose.canRecord && canWrite('care:write');
  const canGive = canRecord && !dose.isMissed;
  const recordLabel = canRecord && dose.isMissed && (
    <AppText variant="label" weight="bold" color={tone} className="underline">
      {t('medications.dose.record')}
    </AppText>
  );
  const giveButton = canGive && (
    <Button
      label={t('medications.dose.give')}
      accessibilityLabel={t('medications.dose.giveLabel', {
        drug: dose.drug,
        name: dose.animal.displayName,
      })}
      size="small"
      isBusy={isSaving}
      onPress={() => saveDose({ status: 'given' })}
    />
  );

  return (
    <View className="rounded-field" style={{ backgroundColor: colors[`${tone}Tint`] }}>
      <View className="flex-row items-center gap-1.5 pr-2">
        <Pressable
          role="button"
          onPress={() => setIsSheetOpen(true)}
          className="min-h-[60px] flex-1 flex-row items-center gap-2.5 py-2 pl-3 active:opacity-60"
        >
          {!hasLargeText && <Icon name={icon} color={tone} size={20} />}
          <View className="flex-1">
            <AppText weight="semibold" color={tone}>
              {dose.drug}
            </AppText>
            <AppText variant="caption" color={tone}>
              {describeDose(dose, format).join('\n')}
            </AppText>
            {hasLargeText && recordLabel}
          </View>
          {canGive && <Icon name="ellipsis-vertical" color={tone} size={16} />}
          {!canRecord && <Icon name="chevron-forward" color={tone} size={16} />}
          {!hasLargeText && recordLabel}
        </Pressable>
        {!hasLargeText && giveButton}
      </View>
      {dose.instructions && !dose.record ? (
        <AppText
          variant="caption"
          color={tone}
          className={clsx('-mt-2 pb-2 pr-3', hasLargeText ? 'pl-3' : 'pl-[42px]')}
        >
          {dose.instructions}
        </AppText>
      ) : null}
      {hasLargeText && giveButton && <View className="px-2 pb-2">{giveButton}</View>}
      {isSheetOpen && <DoseSheet dose={dose} hasCourseLink onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
