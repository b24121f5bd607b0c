import { useState } from 'react';
import { ActionSheet } from '@/components/shared/ActionSheet';
import { Badge } from '@/components/shared/Badge';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import type { IconName } from '@/components/shared/Icon';
import { useDownload } from '@/hooks/useDownload';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import { toOptions } from '@/lib/options';
import { closeCaseMutation, downloadCaseReport, reopenCaseMutation, type Case } from '@/services/api';
import { IncidentSummary } from '../components/IncidentSummary';

const RESOLUTION_ICONS: Record<NonNullable<Case['resolution']>, IconName> = {
  corrected: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  citation: 'receipt-outline',
  prosecution: 'hammer-outline',
  referred: 'arrow-redo-outline',
  unfounded: 'close-circle-outline',
};

export function CaseSummaryCard({ officerCase, canEdit }: { officerCase: Case; canEdit: boolean }) {
  const { formatRelativeDate } = useFormat();
  const { startDownload, isDownloading } = useDownload();
  const [isClosing, setIsClosing] = useState(false);
  const closure = useSave(closeCaseMutation(), { successMessage: t('cases.caseClosed') });
  const reopening = useSave(reopenCaseMutation(), { successMessage: t('cases.caseReopened') });

  const { number, type, status, resolution, closedDate } = officerCase;
  const path = { id: officerCase.id };
  const tone = status === 'open' ? 'info' : 'neutral';

  function downloadReport() {
    startDownload({
      fileName: t('cases.reportFileName', { number }),
      request: (options) => downloadCaseReport({ ...options, path }),
    });
  }

  return (
    <>
      {resolution && closedDate ? (
        <Banner
          tone="neutral"
          icon={RESOLUTION_ICONS[resolution]}
          title={t(`cases.resolutions.${resolution}`)}
          message={t('cases.closedOn', { date: formatDate(closedDate) })}
          action={canEdit ? { label: t('cases.reopen'), onPress: () => reopening.save({ path }) } : undefined}
        />
      ) : null}
      <IncidentSummary
        type={type}
        tone={tone}
        title={officerCase.title}
        subtitle={joinDetails(t(`officer.types.${type}`), formatRelativeDate(officerCase.openedDate))}
        description={officerCase.summary}
        badges={
          <>
            <Badge label={t(`cases.statuses.${status}`)} tone={tone} />
            <Badge icon="person" label={officerCase.officer?.name ?? t('officer.unassigned')} />
          </>
        }
      >
        <Button
          icon="document-text-outline"
          label={t('cases.report')}
          variant="secondary"
          size="small"
          isBusy={isDownloading}
          isFlexible
          onPress={downloadReport}
        />
        {canEdit && status === 'open' && (
          <Button
            icon="lock-closed-outline"
            label={t('cases.closeCase')}
            variant="neutral"
            size="small"
            isBusy={closure.isSaving}
            isFlexible
            onPress={() => setIsClosing(true)}
          />
        )}
      </IncidentSummary>
      {isClosing && (
        <ActionSheet
          title={t('cases.closeQuestion')}
          subtitle={
            officerCase.animals.some((animal) => animal.holdKind) ? t('cases.holdsRemain') : undefined
          }
          onClose={() => setIsClosing(false)}
          actions={toOptions(t('cases.resolutions', { returnObjects: true })).map(({ value, label }) => ({
            label,
            icon: RESOLUTION_ICONS[value],
            tone: 'neutral',
            onPress: () => closure.save({ path, body: { resolution: value } }),
          }))}
        />
      )}
    </>
  );
}
