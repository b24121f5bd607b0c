import { FormScreen } from '@/components/shared/FormScreen';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { createLostReport } from '@/services/api';
import { uploadPhotos } from '@/services/api/photo-uploads';
import { reportFormSchema, toReportFormValues, type ReportFormOutput } from '../report-form';
import { ReportFields } from './ReportFields';

async function sendReport({
  photos,
  headers,
  ...fields
}: ReportFormOutput & { headers?: Record<string, string> }) {
  const { data } = await createLostReport({
    headers,
    body: { ...fields, photoKeys: await uploadPhotos(photos) },
  });
  return data;
}

export function NewLostReportScreen() {
  const navigation = useAppNavigation();
  const form = useAppForm(reportFormSchema, toReportFormValues({ date: useFormat().getToday() }));
  const { save, isSaving } = useSave(
    { mutationFn: sendReport },
    {
      form,
      successMessage: t('lostReports.reportAdded'),
      onSuccess: (report) => navigation.replace('LostReport', { lostReportId: report.id }),
    },
  );

  return (
    <FormScreen
      title={t('lostReports.newReport')}
      form={form}
      submitLabel={t('lostReports.saveReport')}
      isSaving={isSaving}
      onSubmit={form.handleSubmit(save)}
    >
      <ReportFields form={form} />
    </FormScreen>
  );
}
