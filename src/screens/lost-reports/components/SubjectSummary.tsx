import { View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { Badge, type BadgeProps } from '@/components/shared/Badge';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { LostReportSummary } from '@/services/api';
import { formatAppearance, getReportTitle } from '../report-text';

interface SubjectSummaryProps {
  subject: Pick<LostReportSummary, 'species' | 'breed' | 'colour' | 'sex'> & { photoKey: string | null };
  title: string;
  badge: BadgeProps;
  caption: string;
}

/** The photo and three lines that identify a reported or a sheltered animal. */
export function SubjectSummary({ subject, title, badge, caption }: SubjectSummaryProps) {
  const appearance = formatAppearance(subject);
  return (
    <View className="flex-row items-center gap-3">
      <AnimalPhoto animal={subject} size={72} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="heading" numberOfLines={1} className="flex-1">
            {title}
          </AppText>
          <Badge {...badge} />
        </View>
        {appearance ? <AppText numberOfLines={1}>{appearance}</AppText> : null}
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

export function getKindBadge({ kind }: LostReportSummary): BadgeProps {
  return { label: t(`lostReports.kinds.${kind}`), tone: kind === 'lost' ? 'warning' : 'info' };
}

/** `badge` replaces the Lost or Found badge; the kind then moves to the caption. */
export function ReportSummary({ report, badge }: { report: LostReportSummary; badge?: BadgeProps }) {
  const { formatRelativeDate } = useFormat();
  const kindBadge = getKindBadge(report);
  return (
    <SubjectSummary
      subject={{ ...report, photoKey: report.photoKeys[0] ?? null }}
      title={getReportTitle(report)}
      badge={badge ?? kindBadge}
      caption={joinDetails(badge && kindBadge.label, formatRelativeDate(report.date), report.area)}
    />
  );
}
