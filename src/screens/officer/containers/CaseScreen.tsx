import { useState } from 'react';
import { Button } from '@/components/shared/Button';
import { AttachmentsSection } from '@/components/shared/files/AttachmentsSection';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { TabStrip } from '@/components/shared/TabStrip';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { getCaseOptions, type Case } from '@/services/api';
import { LocationCard } from '../components/LocationCard';
import { CallsSection } from './CallsSection';
import { CaseAnimalsSection } from './CaseAnimalsSection';
import { CaseMileageTab } from './CaseMileageTab';
import { NewCaseNoteSheet } from './CaseNoteSheets';
import { CaseNotesTab } from './CaseNotesTab';
import { CaseOffendersSection } from './CaseOffendersSection';
import { CaseSummaryCard } from './CaseSummaryCard';

function CaseColumns(sectionProps: { officerCase: Case; canEdit: boolean }) {
  const { officerCase, canEdit } = sectionProps;
  const params = useRouteParams<'Case'>();
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const tabOptions = toOptions(t('cases.tabs', { returnObjects: true }));
  const activeTab = tabOptions.find(({ value }) => value === params.tab)?.value ?? 'overview';
  const locationAndCalls = (
    <>
      <LocationCard incident={officerCase} />
      <CallsSection title={t('cases.calls')} calls={officerCase.calls} />
    </>
  );

  return (
    <SplitColumns
      first={
        <>
          <CaseSummaryCard {...sectionProps} />
          {isWide && locationAndCalls}
        </>
      }
      second={
        <>
          <TabStrip
            options={tabOptions}
            value={activeTab}
            onChange={(tab) => navigation.setParams({ tab })}
          />
          {activeTab === 'overview' && (
            <>
              <CaseAnimalsSection {...sectionProps} />
              <CaseOffendersSection {...sectionProps} />
              {!isWide && locationAndCalls}
            </>
          )}
          {activeTab === 'notes' && <CaseNotesTab caseId={officerCase.id} canEdit={canEdit} />}
          {activeTab === 'files' && (
            <AttachmentsSection owner={{ caseId: officerCase.id }} emptyMessage={t('cases.noFilesMessage')} />
          )}
          {activeTab === 'mileage' && <CaseMileageTab {...sectionProps} />}
        </>
      }
    />
  );
}

export function CaseScreen() {
  const { caseId } = useRouteParams<'Case'>();
  const navigation = useAppNavigation();
  const canEdit = usePermissions().canWrite('cases:write');
  const query = useApiQuery(getCaseOptions({ path: { id: caseId } }));
  const [isAddingNote, setIsAddingNote] = useState(false);
  const openEditor = () => navigation.navigate('EditCase', { caseId });

  function showSavedNote() {
    setIsAddingNote(false);
    navigation.setParams({ tab: 'notes' });
  }

  function renderFooter({ status }: Case) {
    return (
      <>
        {status === 'open' && (
          <Button
            label={t('cases.takeInAnimal')}
            variant="secondary"
            isFlexible
            onPress={() => navigation.navigate('Intake', { caseId })}
          />
        )}
        <Button label={t('cases.addNote')} isFlexible onPress={() => setIsAddingNote(true)} />
      </>
    );
  }

  return (
    <QueryScreen title={t('cases.case')} query={query}>
      {(officerCase) => (
        <ScreenScaffold
          title={officerCase.number}
          actions={
            canEdit ? [{ icon: 'create-outline', label: t('cases.editCase'), onPress: openEditor }] : []
          }
          footer={canEdit && renderFooter(officerCase)}
        >
          <CaseColumns officerCase={officerCase} canEdit={canEdit} />
          {isAddingNote && (
            <NewCaseNoteSheet
              caseId={caseId}
              onSaved={showSavedNote}
              onClose={() => setIsAddingNote(false)}
            />
          )}
        </ScreenScaffold>
      )}
    </QueryScreen>
  );
}
