import { useState } from 'react';
import { ActionSheet } from '@/components/shared/ActionSheet';
import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { ContactCard } from '@/components/shared/people/ContactCard';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Section } from '@/components/shared/Section';
import { ShowMoreButton } from '@/components/shared/ShowMoreButton';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import { listAnimalLicencesInfiniteOptions, type Licence } from '@/services/api';
import { LicenceBadge } from '../components/LicenceBadge';
import { LicenceCard } from '../components/LicenceCard';
import { EditLicenceSheet, RenewLicenceSheet, VoidLicenceSheet } from './LicenceSheets';

function isCurrentLicence({ status }: Licence): boolean {
  return status !== 'renewed' && status !== 'voided';
}

function CurrentLicence({ licence, onAdd }: { licence: Licence; onAdd: () => void }) {
  const { canWrite } = usePermissions();
  const [activeSheet, setActiveSheet] = useState<'menu' | 'renew' | 'edit' | 'void'>();
  const sheetProps = { licence, onClose: () => setActiveSheet(undefined) };
  return (
    <>
      <LicenceCard
        licence={licence}
        canEdit={canWrite('licences:write')}
        onRenew={() => setActiveSheet('renew')}
        onOpenMenu={() => setActiveSheet('menu')}
      />
      {licence.owner && (
        <Section title={t('licences.owner')}>
          <ContactCard person={licence.owner} />
        </Section>
      )}
      {activeSheet === 'menu' && (
        <ActionSheet
          title={licence.number}
          onClose={sheetProps.onClose}
          actions={[
            {
              icon: 'create-outline',
              label: t('licences.editLicence'),
              onPress: () => setActiveSheet('edit'),
            },
            { icon: 'add', label: t('licences.addAnother'), onPress: onAdd },
            {
              icon: 'close-circle-outline',
              tone: 'danger',
              label: t('licences.voidLicence'),
              onPress: () => setActiveSheet('void'),
            },
          ]}
        />
      )}
      {activeSheet === 'renew' && <RenewLicenceSheet {...sheetProps} />}
      {activeSheet === 'edit' && <EditLicenceSheet {...sheetProps} />}
      {activeSheet === 'void' && <VoidLicenceSheet {...sheetProps} />}
    </>
  );
}

function EarlierLicences({ licences }: { licences: Licence[] }) {
  if (licences.length === 0) return null;
  return (
    <Section title={t('licences.earlierLicences')}>
      <ListGroup>
        {licences.map(({ id, number, status, issueDate, expiryDate, voidReason }) => (
          <ListRow
            key={id}
            title={number}
            subtitle={joinDetails(
              t('licences.period', { issueDate: formatDate(issueDate), expiryDate: formatDate(expiryDate) }),
              voidReason,
            )}
            trailing={<LicenceBadge status={status} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function AnimalLicenceTab({ animalId }: { animalId: string }) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const query = usePagedQuery(listAnimalLicencesInfiniteOptions({ path: { id: animalId } }));
  const addAction: ButtonAction = {
    icon: 'add',
    label: t('licences.addLicence'),
    onPress: () => navigation.navigate('NewLicence', { animalId }),
  };

  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(licences) => (
        <>
          {!licences.some(isCurrentLicence) && (
            <EmptyState
              isCompact
              icon="ribbon-outline"
              title={t('licences.noLicenceTitle')}
              message={t('licences.noLicenceMessage')}
              action={canWrite('licences:write') ? addAction : undefined}
            />
          )}
          {licences.filter(isCurrentLicence).map((licence) => (
            <CurrentLicence key={licence.id} licence={licence} onAdd={addAction.onPress} />
          ))}
          <EarlierLicences licences={licences.filter((licence) => !isCurrentLicence(licence))} />
          <ShowMoreButton query={query} />
        </>
      )}
    </QueryBoundary>
  );
}
