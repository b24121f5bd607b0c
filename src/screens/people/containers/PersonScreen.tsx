import { useState } from 'react';
import { ActionSheet, type SheetAction } from '@/components/shared/ActionSheet';
import { Avatar } from '@/components/shared/Avatar';
import { Banner } from '@/components/shared/Banner';
import { AttachmentsSection } from '@/components/shared/files/AttachmentsSection';
import { createMenuAction } from '@/components/shared/icon-actions';
import type { IconAction } from '@/components/shared/IconButton';
import { getVisibleData, QueryBoundary } from '@/components/shared/QueryBoundary';
import { SaveReasonSheet } from '@/components/shared/SaveReasonSheet';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getPersonOptions, setDoNotAdoptFlagMutation, type Person } from '@/services/api';
import { PersonProfile } from '../components/PersonProfile';
import { usePersonActions } from '../usePersonActions';
import { PersonHistorySection } from './PersonHistorySection';

export function PersonScreen() {
  const { personId } = useRouteParams<'Person'>();
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const { canWrite } = usePermissions();
  const [activeSheet, setActiveSheet] = useState<'menu' | 'flag'>();
  const closeSheet = () => setActiveSheet(undefined);
  const query = useApiQuery(getPersonOptions({ path: { id: personId } }));
  const { archivePerson, restorePerson, removeFlag } = usePersonActions();

  const loadedPerson = getVisibleData(query);
  const canEdit = canWrite('people:write');
  const openEditor = () => navigation.navigate('EditPerson', { personId });
  const headerActions: IconAction[] = [
    { icon: 'create-outline', label: t('people.editPerson'), onPress: openEditor },
    createMenuAction(() => setActiveSheet('menu')),
  ];

  function listMenuActions(person: Person): (SheetAction | false)[] {
    return [
      canWrite('accounting:write') && {
        icon: 'gift-outline',
        tone: 'tertiary',
        label: t('people.recordDonation'),
        onPress: () => navigation.navigate('NewDonation', { personId }),
      },
      canWrite('accounting:write') && {
        icon: 'receipt-outline',
        tone: 'info',
        label: t('people.newInvoice'),
        onPress: () => navigation.navigate('NewInvoice', { personId }),
      },
      canWrite('people:flag') &&
        (person.isDoNotAdopt
          ? {
              icon: 'checkmark-circle-outline',
              label: t('people.removeFlag'),
              onPress: () => removeFlag(person),
            }
          : {
              icon: 'ban',
              tone: 'danger',
              label: t('people.addFlag'),
              onPress: () => setActiveSheet('flag'),
            }),
      person.archivedAt
        ? { icon: 'arrow-undo-outline', label: t('people.restore'), onPress: () => restorePerson(person) }
        : {
            icon: 'archive-outline',
            tone: 'neutral',
            label: t('people.archive'),
            description: t('people.archivedMessage'),
            onPress: () => archivePerson(person),
          },
    ];
  }

  const attachments = (
    <AttachmentsSection owner={{ personId }} emptyMessage={t('files.noPersonFilesMessage')} />
  );
  const profile = (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {(person) => (
        <>
          {person.archivedAt !== null && (
            <Banner
              tone="neutral"
              icon="archive-outline"
              title={t('people.archived')}
              message={t('people.archivedMessage')}
              action={
                canEdit ? { label: t('people.restore'), onPress: () => restorePerson(person) } : undefined
              }
            />
          )}
          {person.isDoNotAdopt && (
            <Banner
              tone="danger"
              icon="ban"
              title={t('people.flagTitle')}
              message={person.doNotAdoptReason}
            />
          )}
          <PersonProfile person={person} onEdit={canEdit ? openEditor : undefined} />
        </>
      )}
    </QueryBoundary>
  );

  return (
    <ScreenScaffold title={t('people.person')} actions={loadedPerson && canEdit ? headerActions : []}>
      {query.error && !loadedPerson ? (
        profile
      ) : (
        <SplitColumns
          first={
            <>
              {profile}
              {isWide && attachments}
            </>
          }
          second={
            <>
              <PersonHistorySection personId={personId} />
              {!isWide && attachments}
            </>
          }
        />
      )}
      {loadedPerson && activeSheet === 'menu' && (
        <ActionSheet
          title={loadedPerson.name}
          leading={<Avatar name={loadedPerson.name} size={40} />}
          actions={listMenuActions(loadedPerson)}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'flag' && (
        <SaveReasonSheet
          title={t('people.doNotAdopt')}
          message={t('people.addFlagMessage')}
          submitLabel={t('people.addFlag')}
          mutation={setDoNotAdoptFlagMutation()}
          recordId={personId}
          successMessage={t('people.flagAdded')}
          onClose={closeSheet}
        />
      )}
    </ScreenScaffold>
  );
}
