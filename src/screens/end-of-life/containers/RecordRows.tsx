import { useState } from 'react';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { formatNameWithId } from '@/components/shared/animals/animal-text';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { IconButton } from '@/components/shared/IconButton';
import type { ListRowProps } from '@/components/shared/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import type { Cremation, EuthanasiaSummary } from '@/services/api';
import { EditCremationSheet } from './EditCremationSheet';

export function EuthanasiaRow({
  record,
  ...rowProps
}: { record: EuthanasiaSummary } & Partial<ListRowProps>) {
  const navigation = useAppNavigation();
  return (
    <AnimalLinkRow
      animal={record.animal}
      title={formatNameWithId(record.animal)}
      subtitle={joinDetails(formatDate(record.date), record.performedBy)}
      trailing={record.voidedAt ? <Badge label={t('endOfLife.voided')} /> : undefined}
      onPress={() => navigation.navigate('EuthanasiaRecord', { recordId: record.id })}
      {...rowProps}
    >
      <AppText variant="caption" color="textMuted" numberOfLines={3}>
        {record.reason}
      </AppText>
    </AnimalLinkRow>
  );
}

export function CremationRow({ cremation, ...rowProps }: { cremation: Cremation } & Partial<ListRowProps>) {
  const { animal, date, provider, voidedAt, voidReason, areRemainsReturned } = cremation;
  const canEdit = usePermissions().canWrite('euthanasia:write') && !voidedAt;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <AnimalLinkRow
        animal={animal}
        title={formatNameWithId(animal)}
        subtitle={joinDetails(
          formatDate(date),
          areRemainsReturned && t('endOfLife.cremation.remainsReturned'),
        )}
        trailing={voidedAt ? <Badge label={t('endOfLife.voided')} /> : undefined}
        control={
          canEdit && (
            <IconButton
              icon="create-outline"
              label={t('endOfLife.cremation.edit', { name: animal.displayName })}
              onPress={() => setIsEditing(true)}
            />
          )
        }
        {...rowProps}
      >
        <AppText variant="caption" color="textMuted">
          {joinDetails(provider, voidReason)}
        </AppText>
      </AnimalLinkRow>
      {isEditing && <EditCremationSheet cremation={cremation} onClose={() => setIsEditing(false)} />}
    </>
  );
}
