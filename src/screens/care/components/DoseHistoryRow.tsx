import { AppText } from '@/components/shared/AppText';
import { Badge, type BadgeProps } from '@/components/shared/Badge';
import { getDoseAppearance } from '@/components/shared/care/dose-appearance';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Dose, DoseHistoryEntry } from '@/services/api';

interface DoseHistoryRowProps {
  dose: DoseHistoryEntry;
  isCourseStopped: boolean;
  onPress: () => void;
}

function getDoseBadge(dose: Dose, isCourseStopped: boolean): BadgeProps {
  if (dose.isOverdue) return { ...getDoseAppearance(dose), label: t('medications.dose.overdue') };
  if (!dose.record && isCourseStopped) return { label: t('medications.dose.notRecorded') };
  if (!dose.record && !dose.canRecord) return { tone: 'info', label: t('medications.dose.upcoming') };
  return { ...getDoseAppearance(dose), label: t(`medications.dose.status.${dose.status}`) };
}

export function DoseHistoryRow({ dose, isCourseStopped, onPress }: DoseHistoryRowProps) {
  const format = useFormat();
  const { record } = dose;
  return (
    <ListRow
      title={format.formatDateTime(dose.dueAt)}
      subtitle={joinDetails(
        dose.dose,
        record?.recordedByName,
        record && format.formatTime(record.recordedAt),
      )}
      trailing={<Badge {...getDoseBadge(dose, isCourseStopped)} />}
      onPress={onPress}
    >
      {record?.notes ? <AppText variant="caption">{record.notes}</AppText> : null}
      {dose.voidedRecords.map(({ id, status, recordedByName, voidReason }) => (
        <AppText key={id} variant="caption" color="textMuted">
          {t('medications.dose.voidedRecord', {
            status: t(`medications.dose.status.${status}`),
            name: recordedByName,
            reason: voidReason,
          })}
        </AppText>
      ))}
    </ListRow>
  );
}
