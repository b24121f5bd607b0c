import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Licence } from '@/services/api';
import { formatExpiry, LICENCE_TONES } from './LicenceBadge';

interface LicenceListItemProps {
  licence: Licence;
  onPress: () => void;
  onRenew?: () => void;
}

export function LicenceListItem({ licence, onPress, onRenew }: LicenceListItemProps) {
  const { animal, owner, number, status } = licence;
  return (
    <ListGroup>
      <ListRow
        title={animal.displayName}
        subtitle={joinDetails(number, owner?.name)}
        leading={<AnimalPhoto animal={animal} size={56} />}
        onPress={onPress}
        control={
          onRenew && (
            <Button
              label={t('licences.renew')}
              accessibilityLabel={t('licences.renewFor', { name: animal.displayName })}
              variant="secondary"
              size="small"
              onPress={onRenew}
            />
          )
        }
      >
        <AppText variant="caption" weight="semibold" color={LICENCE_TONES[status]}>
          {formatExpiry(licence)}
        </AppText>
      </ListRow>
    </ListGroup>
  );
}
