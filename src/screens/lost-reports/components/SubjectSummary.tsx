import clsx from 'clsx';
import { View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { Badge, type BadgeProps } from '@/components/shared/Badge';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { LostReportSummary } from '@/services/api';
import { formatAppearance, getReportTitle } from '../report-text';

const STATUS_TONES = { open: 'info', matched: 'success', closed: 'neutral' } as const;

interface SubjectSummaryProps {
  subject: Pick<LostReportSummary, 'species' | 'breed' | 'colour' | 'sex'> & { photoKey: string | null };
  title: string;
  badge: BadgeProps;
  caption: string;
}

/** The photo and three lines that identify a reported or a sheltered animal. */
export function SubjectSummary({ subject, title, badge, caption }: SubjectSummaryProps) {
  const { hasLargeText } = useLayout();
  const maxLineCount = hasLargeText ? undefined : 2;
  const appearance = formatAppearance(subject);
  return (
    <View className={clsx('gap-3', !hasLargeText && 'flex-row items-center')}>
      <AnimalPhoto animal={subject} size={72} />
      <View className={clsx('gap-0.5', !hasLargeText && 'flex-1')}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="heading" numberOfLines={maxLineCount} className="shrink">
            {title}
          </AppText>
          <Badge {...badge} />
        </View>
        {appearance ? <AppText numberOfLines={maxLineCount}>{appearance}</AppText> : null}
        <AppText variant="caption" color="textMuted" numberOfLines={maxLineCount}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

export function getKindBadge({ kind }: LostReportSummary): BadgeProps {
  return { label: t(`lostReports.kinds.${kind}`), tone: kind === 'lost' ? 'warning' : 'info' };
}

export function getStatusBadge({ status }: LostReportSummary): BadgeProps {
  return { label: t(`lostReports.statuses.${status}`), tone: STATUS_TONES[status] };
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
