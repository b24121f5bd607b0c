import { Banner } from '@/components/shared/Banner';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { listMedicalProtocolsInfiniteOptions } from '@/services/api';
import { ProtocolRow } from '../components/ProtocolRow';
import { useRecordEditor } from '../useRecordEditor';
import { ProtocolSheet } from './ProtocolSheet';

export function MedicalProtocolsScreen() {
  const isEditable = usePermissions().canWrite('veterinary:write');
  const query = usePagedQuery(listMedicalProtocolsInfiniteOptions());
  const { sheetProps, startCreating, startEditing } = useRecordEditor(query.data);

  return (
    <ScreenScaffold
      title={t('medical.protocols.title')}
      isScrollable={false}
      isNarrow
      primaryAction={
        isEditable ? { icon: 'add', label: t('medical.protocols.add'), onPress: startCreating } : undefined
      }
    >
      <PaginatedList
        query={query}
        header={
          <Banner
            tone="info"
            icon="information-circle"
            title={t('medical.protocols.noticeTitle')}
            message={t('medical.protocols.noticeMessage')}
          />
        }
        getGroupTitle={({ species }) => t(`labels.species.${species}`)}
        renderItem={(protocol) => (
          <ListGroup>
            <ProtocolRow
              protocol={protocol}
              onPress={isEditable ? () => startEditing(protocol) : undefined}
            />
          </ListGroup>
        )}
        emptyState={
          <EmptyState
            icon="shield-checkmark"
            title={t('medical.protocols.emptyTitle')}
            message={t('medical.protocols.emptyMessage')}
          />
        }
      />
      {sheetProps && <ProtocolSheet {...sheetProps} />}
    </ScreenScaffold>
  );
}
