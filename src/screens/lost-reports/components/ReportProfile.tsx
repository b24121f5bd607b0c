import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { DetailRow } from '@/components/shared/DetailRow';
import { ImagePreviewSheet } from '@/components/shared/files/ImagePreviewSheet';
import { ListGroup } from '@/components/shared/ListGroup';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { LostReport } from '@/services/api';
import { formatAppearance, getReportTitle } from '../report-text';
import { getKindBadge, getStatusBadge } from './SubjectSummary';

function ReportPhoto({ report }: { report: LostReport }) {
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const { species, photoKeys } = report;
  const photo = <AnimalPhoto animal={{ species, photoKey: photoKeys[0] ?? null }} size={112} />;
  if (photoKeys.length === 0) return photo;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('lostReports.viewPhotos')}
        onPress={() => setIsPreviewOpen(true)}
        className="active:opacity-70"
      >
        {photo}
        {photoKeys.length > 1 && (
          <View className="absolute bottom-1.5 right-1.5">
            <Badge icon="images-outline" label={String(photoKeys.length)} />
          </View>
        )}
      </Pressable>
      {isPreviewOpen && (
        <ImagePreviewSheet
          title={getReportTitle(report)}
          fileKeys={photoKeys}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </>
  );
}

export function ReportProfile({ report }: { report: LostReport }) {
  const { formatRelativeDate } = useFormat();
  const { hasLargeText } = useLayout();
  const { kind, date, area, microchip, description } = report;
  const appearance = formatAppearance(report);
  return (
    <ListGroup>
      <View className="gap-3 py-3.5">
        <View className={hasLargeText ? 'items-start gap-3' : 'flex-row items-center gap-3.5'}>
          <ReportPhoto report={report} />
          <View className={hasLargeText ? 'gap-1 self-stretch' : 'flex-1 gap-1'}>
            <AppText role="heading" variant="figure">
              {getReportTitle(report)}
            </AppText>
            {appearance ? <AppText color="textMuted">{appearance}</AppText> : null}
            <View className="mt-1 flex-row flex-wrap gap-1.5">
              <Badge {...getKindBadge(report)} />
              <Badge {...getStatusBadge(report)} />
            </View>
          </View>
        </View>
        {description ? <AppText selectable>{description}</AppText> : null}
      </View>
      <DetailRow
        label={t(`lostReports.sightings.${kind}`)}
        value={joinDetails(formatRelativeDate(date), area)}
      />
      {microchip ? <DetailRow label={t('lostReports.microchip')} value={microchip} /> : null}
    </ListGroup>
  );
}
