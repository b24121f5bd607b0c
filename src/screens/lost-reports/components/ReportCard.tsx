import type { BadgeProps } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import type { LostReportSummary } from '@/services/api';
import { ReportSummary } from './SubjectSummary';

interface ReportCardProps {
  report: LostReportSummary;
  badge?: BadgeProps;
  onPress: () => void;
}

export function ReportCard({ onPress, ...summaryProps }: ReportCardProps) {
  return (
    <Card isPadded={false} className="p-2.5" onPress={onPress}>
      <ReportSummary {...summaryProps} />
    </Card>
  );
}
