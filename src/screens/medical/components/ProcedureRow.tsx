import { AppText } from '@/components/shared/AppText';
import { EmptySection } from '@/components/shared/EmptySection';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import type { Procedure } from '@/services/api';
import { MEDICAL_ICONS } from '../medical-icons';

export function ProcedureRow({ procedure, onPress }: { procedure: Procedure; onPress?: () => void }) {
  const format = useFormat();
  const { kind, name, date, performedBy, notes, costCents } = procedure;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(formatDate(date), performedBy)}
      leading={
        <IconTile
          icon={kind === 'procedure' ? MEDICAL_ICONS.procedure.icon : 'cut-outline'}
          tone={MEDICAL_ICONS.procedure.tone}
        />
      }
      trailing={
        costCents > 0 ? <AppText weight="semibold">{format.formatMoney(costCents)}</AppText> : undefined
      }
      onPress={onPress}
    >
      {notes ? <AppText variant="caption">{notes}</AppText> : null}
    </ListRow>
  );
}

export function NoProcedures() {
  return (
    <EmptySection
      {...MEDICAL_ICONS.procedure}
      title={t('medical.procedures.emptyTitle')}
      message={t('medical.procedures.emptyMessage')}
    />
  );
}
