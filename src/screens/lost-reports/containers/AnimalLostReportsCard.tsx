import { Section } from '@/components/shared/Section';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { t } from '@/i18n';
import { getAnimalLostReportsOptions } from '@/services/api';
import { ReportMatchCard } from '../components/MatchCards';
import { ReportCard } from '../components/ReportCard';

/** The reports that are matched to the animal or may fit it. Renders nothing when there are none. */
export function AnimalLostReportsCard({ animalId }: { animalId: string }) {
  const navigation = useAppNavigation();
  const { data } = useApiQuery(getAnimalLostReportsOptions({ path: { id: animalId } }));
  if (!data || data.matchedReports.length + data.likelyMatches.length === 0) return null;

  const openReport = (lostReportId: string) => navigation.push('LostReport', { lostReportId });
  return (
    <Section title={t('lostReports.title')}>
      {data.matchedReports.map((report) => (
        <ReportCard
          key={report.id}
          report={report}
          badge={{ label: t('lostReports.statuses.matched'), tone: 'success' }}
          onPress={() => openReport(report.id)}
        />
      ))}
      {data.likelyMatches.map((match) => (
        <ReportMatchCard key={match.report.id} match={match} onOpen={() => openReport(match.report.id)} />
      ))}
    </Section>
  );
}
