import { useState } from 'react';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listFilesInfiniteOptions } from '@/services/api';
import { EmptyState } from '../EmptyState';
import { PagedGroup } from '../PagedGroup';
import { Section } from '../Section';
import { FileRow } from './FileRow';
import { FileUploader } from './FileUploader';
import type { FileOwner } from './useFileUploads';

/** The files of one record, as a section of its detail screen. */
export function AttachmentsSection({ owner, emptyMessage }: { owner: FileOwner; emptyMessage: string }) {
  const { canWrite } = usePermissions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = usePagedQuery(listFilesInfiniteOptions({ query: owner }));

  return (
    <Section
      title={t('files.title')}
      action={
        canWrite('files:write')
          ? { icon: 'add', label: t('files.addFile'), onPress: () => setIsMenuOpen(true) }
          : undefined
      }
    >
      <FileUploader owner={owner} isMenuOpen={isMenuOpen} onCloseMenu={() => setIsMenuOpen(false)} />
      <PagedGroup
        query={query}
        renderItem={(file) => <FileRow file={file} />}
        emptyState={
          <EmptyState isCompact icon="attach" title={t('files.emptyTitle')} message={emptyMessage} />
        }
      />
    </Section>
  );
}
