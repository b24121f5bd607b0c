import { useState } from 'react';
import { EmptyState } from '@/components/shared/EmptyState';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { listCaseNotesInfiniteOptions } from '@/services/api';
import { CaseNoteRow } from '../components/CaseNoteRow';
import { EditCaseNoteSheet } from './CaseNoteSheets';

export function CaseNotesTab({ caseId, canEdit }: { caseId: string; canEdit: boolean }) {
  const query = usePagedQuery(listCaseNotesInfiniteOptions({ path: { id: caseId } }));
  const [editedNoteId, setEditedNoteId] = useState<string>();
  const editedNote = query.data?.find(({ id }) => id === editedNoteId);
  return (
    <>
      <PagedGroup
        query={query}
        renderItem={(note) => (
          <CaseNoteRow
            note={note}
            onEdit={canEdit && note.isEditable ? () => setEditedNoteId(note.id) : undefined}
          />
        )}
        emptyState={
          <EmptyState
            isCompact
            icon="document-text-outline"
            title={t('cases.noNotes')}
            message={t('cases.noNotesMessage')}
          />
        }
      />
      {editedNote && <EditCaseNoteSheet note={editedNote} onClose={() => setEditedNoteId(undefined)} />}
    </>
  );
}
