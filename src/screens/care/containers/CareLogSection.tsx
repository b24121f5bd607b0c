import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { EmptySection } from '@/components/shared/EmptySection';
import { NoResults } from '@/components/shared/EmptyState';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Section } from '@/components/shared/Section';
import { ShowMoreButton } from '@/components/shared/ShowMoreButton';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listCareEntriesInfiniteOptions, type CareEntry } from '@/services/api';
import { CareLog } from '../components/CareLog';
import { EditCareEntrySheet } from './EditCareEntrySheet';

const PAGE_SIZE = 15;

export function CareLogSection({ animalId, onAddNote }: { animalId: string; onAddNote: () => void }) {
  const isEditable = usePermissions().canWrite('care:write');
  const [hasNotes, setHasNotes] = useState(false);
  const [editedId, setEditedId] = useState<string>();
  const query = usePagedQuery(
    listCareEntriesInfiniteOptions({ path: { id: animalId }, query: { hasNotes, limit: PAGE_SIZE } }),
  );
  const editedEntry = query.data?.find(({ id }) => id === editedId);

  function renderEntries(entries: CareEntry[]) {
    if (entries.length > 0)
      return <CareLog entries={entries} onSelect={isEditable ? ({ id }) => setEditedId(id) : undefined} />;
    if (hasNotes) return <NoResults onClear={() => setHasNotes(false)} />;
    return (
      <EmptySection
        icon="reader-outline"
        tone="success"
        title={t('care.emptyLogTitle')}
        message={t('care.emptyLogMessage')}
      />
    );
  }

  return (
    <Section
      title={t('care.log')}
      action={isEditable ? { icon: 'add', label: t('care.addNote'), onPress: onAddNote } : undefined}
    >
      {(hasNotes || query.data?.length !== 0) && (
        <View className="flex-row flex-wrap gap-2">
          <Chip label={t('common.all')} isSelected={!hasNotes} onPress={() => setHasNotes(false)} />
          <Chip label={t('care.notesOnly')} isSelected={hasNotes} onPress={() => setHasNotes(true)} />
        </View>
      )}
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {renderEntries}
      </QueryBoundary>
      <ShowMoreButton query={query} />
      {editedEntry && <EditCareEntrySheet entry={editedEntry} onClose={() => setEditedId(undefined)} />}
    </Section>
  );
}
