import { View } from 'react-native';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Banner } from '@/components/shared/Banner';
import { Card } from '@/components/shared/Card';
import type { IconName } from '@/components/shared/Icon';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { FeedExclusion, FeedExclusionReason, FeedTarget } from '@/services/api';

const REASON_ICONS: Record<FeedExclusionReason, IconName> = {
  on_hold: 'time-outline',
  no_photo: 'camera-outline',
  no_description: 'document-text-outline',
  unsupported_species: 'paw-outline',
  unknown_sex: 'male-female-outline',
  no_size: 'resize-outline',
  no_age: 'calendar-outline',
  unmatched_breed: 'pricetag-outline',
};

interface ExclusionCardProps {
  exclusion: FeedExclusion;
  /** Absent while the subscription is read-only. */
  onFix?: (reason: FeedExclusionReason, targets: FeedTarget[]) => void;
}

export function ExclusionCard({ exclusion: { animal, breed, reasons }, onFix }: ExclusionCardProps) {
  return (
    <Card isPadded={false} className="px-3.5 pb-3.5">
      <AnimalLinkRow
        animal={animal}
        subtitle={joinDetails(animal.shortId, breed || t(`labels.species.${animal.species}`))}
      />
      <View className="gap-1.5">
        {reasons.map(({ reason, targets }) => {
          const [firstTarget, secondTarget] = targets;
          return (
            <Banner
              key={reason}
              tone="warning"
              icon={REASON_ICONS[reason]}
              title={t(`feeds.reason.${reason}`)}
              message={
                firstTarget && !secondTarget
                  ? t('feeds.onlyOnSite', { site: t(`feeds.site.${firstTarget}`) })
                  : undefined
              }
              action={onFix && { label: t(`feeds.fix.${reason}`), onPress: () => onFix(reason, targets) }}
            />
          );
        })}
      </View>
    </Card>
  );
}
