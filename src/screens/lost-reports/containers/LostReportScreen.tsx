import { useState } from 'react';
import { ActionSheet } from '@/components/shared/ActionSheet';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import type { IconName } from '@/components/shared/Icon';
import type { IconAction } from '@/components/shared/IconButton';
import { ListGroup } from '@/components/shared/ListGroup';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import {
  closeLostReportMutation,
  getLostReportMatchesOptions,
  getLostReportOptions,
  reopenLostReportMutation,
  type LostReport,
} from '@/services/api';
import { ReportContactSection } from '../components/ReportContactSection';
import { ReportProfile } from '../components/ReportProfile';
import { LikelyMatchesSection } from './LikelyMatchesSection';

const RESOLUTION_ICONS: Record<NonNullable<LostReport['resolution']>, IconName> = {
  reunited: 'heart-outline',
  admitted: 'home-outline',
  deceased: 'leaf-outline',
  withdrawn: 'close-circle-outline',
};

export function LostReportScreen() {
  const { lostReportId } = useRouteParams<'LostReport'>();
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const { canWrite } = usePermissions();
  const [isClosing, setIsClosing] = useState(false);
  const path = { id: lostReportId };
  const reportQuery = useApiQuery(getLostReportOptions({ path }));
  const matchesQuery = useApiQuery(getLostReportMatchesOptions({ path }));
  const reopening = useSave(reopenLostReportMutation(), { successMessage: t('lostReports.reportReopened') });
  const reopenReport = () => reopening.save({ path });
  const closure = useSave(closeLostReportMutation(), { successMessage: t('lostReports.reportClosed') });

  const canEdit = canWrite('lostReports:write');
  const editAction: IconAction = {
    icon: 'create-outline',
    label: t('lostReports.editReport'),
    onPress: () => navigation.navigate('EditLostReport', { lostReportId }),
  };

  function renderFooter({ status, canReturnToOwner, matchedAnimal, proposedOwnerId }: LostReport) {
    if (!canEdit || status === 'closed') return undefined;
    return (
      <>
        <Button
          label={t('lostReports.closeReport')}
          variant="secondary"
          isBusy={closure.isSaving}
          isFlexible
          onPress={() => setIsClosing(true)}
        />
        {canReturnToOwner && matchedAnimal && canWrite('outcomes:write') && (
          <Button
            label={t('lostReports.returnToOwner')}
            isFlexible
            onPress={() =>
              navigation.navigate('NewOutcome', {
                animalId: matchedAnimal.id,
                type: 'return_to_owner',
                ...(proposedOwnerId && { personId: proposedOwnerId }),
              })
            }
          />
        )}
      </>
    );
  }

  function renderContact(report: LostReport) {
    return <ReportContactSection report={report} onAdd={canEdit ? editAction.onPress : undefined} />;
  }

  function renderMatches({ status, matchedAnimal }: LostReport) {
    if (status === 'open')
      return <LikelyMatchesSection reportId={lostReportId} query={matchesQuery} onUndoMatch={reopenReport} />;
    if (!matchedAnimal) return null;
    return (
      <Section
        title={t('lostReports.matchedAnimal')}
        action={
          canEdit && status === 'matched'
            ? { label: t('lostReports.removeMatch'), onPress: reopenReport }
            : undefined
        }
      >
        <ListGroup>
          <AnimalLinkRow animal={matchedAnimal} />
        </ListGroup>
      </Section>
    );
  }

  return (
    <QueryScreen title={t('lostReports.report')} query={reportQuery}>
      {(report) => (
        <ScreenScaffold
          title={t(`lostReports.reportTitles.${report.kind}`)}
          actions={canEdit ? [editAction] : []}
          footer={renderFooter(report)}
        >
          {report.resolution && (
            <Banner
              tone={report.resolution === 'reunited' ? 'success' : 'neutral'}
              icon={RESOLUTION_ICONS[report.resolution]}
              title={t(`lostReports.resolutions.${report.resolution}`)}
              action={canEdit ? { label: t('lostReports.reopen'), onPress: reopenReport } : undefined}
            />
          )}
          <SplitColumns
            first={
              <>
                <ReportProfile report={report} />
                {isWide && renderContact(report)}
              </>
            }
            second={
              <>
                {renderMatches(report)}
                {!isWide && renderContact(report)}
              </>
            }
          />
          {isClosing && (
            <ActionSheet
              title={t('lostReports.closeQuestion')}
              onClose={() => setIsClosing(false)}
              actions={toOptions(t('lostReports.resolutions', { returnObjects: true })).map(
                ({ value, label }) => ({
                  label,
                  icon: RESOLUTION_ICONS[value],
                  tone: value === 'reunited' ? 'success' : 'neutral',
                  onPress: () => closure.save({ path, body: { resolution: value } }),
                }),
              )}
            />
          )}
        </ScreenScaffold>
      )}
    </QueryScreen>
  );
}
