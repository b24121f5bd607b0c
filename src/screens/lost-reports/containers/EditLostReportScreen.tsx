import { FormScreen } from '@/components/shared/FormScreen';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSaveAndGoBack } from '@/hooks/useSaveAndGoBack';
import { t } from '@/i18n';
import { getLostReportOptions, updateLostReport, type LostReport } from '@/services/api';
import { uploadPhotos } from '@/services/api/photo-uploads';
import { reportFormSchema, toReportFormValues, type ReportFormOutput } from '../report-form';
import { ReportFields } from './ReportFields';

interface ReportChanges extends Partial<ReportFormOutput> {
  id: string;
  updatedAt: string;
  headers?: Record<string, string>;
}

async function sendReportChanges({ id, photos, headers, ...changes }: ReportChanges) {
  const photoKeys = photos && (await uploadPhotos(photos));
  const { data } = await updateLostReport({ path: { id }, headers, body: { ...changes, photoKeys } });
  return data;
}

function EditLostReportForm({ report }: { report: LostReport }) {
  const form = useRecordForm(reportFormSchema, report, toReportFormValues);
  const { save, isSaving } = useSaveAndGoBack({ mutationFn: sendReportChanges }, { form });

  return (
    <FormScreen
      title={t('lostReports.editReport')}
      form={form}
      isSaving={isSaving}
      onSubmit={form.handleSubmit((values) => save({ id: report.id, ...form.getChanges(values) }))}
    >
      <ReportFields form={form} />
    </FormScreen>
  );
}

export function EditLostReportScreen() {
  const { lostReportId } = useRouteParams<'EditLostReport'>();
  const query = useApiQuery(getLostReportOptions({ path: { id: lostReportId } }));
  return (
    <QueryScreen title={t('lostReports.editReport')} query={query}>
      {(report) => <EditLostReportForm report={report} />}
    </QueryScreen>
  );
}
