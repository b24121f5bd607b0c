import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { DetailRow } from '@/components/shared/DetailRow';
import { IconButton } from '@/components/shared/IconButton';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import type { Licence } from '@/services/api';
import { formatExpiry, LICENCE_TONES, LicenceBadge } from './LicenceBadge';

interface LicenceCardProps {
  licence: Licence;
  canEdit: boolean;
  onRenew: () => void;
  onOpenMenu: () => void;
}

export function LicenceCard({ licence, canEdit, onRenew, onOpenMenu }: LicenceCardProps) {
  const { hasLargeText } = useLayout();
  const { number, status, notes } = licence;
  return (
    <ListGroup>
      <View className={hasLargeText ? 'items-start gap-2 py-3.5' : 'flex-row items-center gap-3 py-3.5'}>
        <IconTile icon="ribbon-outline" tone={LICENCE_TONES[status]} size={48} />
        <View className={hasLargeText ? 'self-stretch' : 'flex-1'}>
          <AppText selectable variant="figure">
            {number}
          </AppText>
          {status === 'expiring' && (
            <AppText variant="caption" color="textMuted">
              {formatExpiry(licence)}
            </AppText>
          )}
        </View>
        <LicenceBadge status={status} />
      </View>
      <DetailRow label={t('licences.issueDate')} value={formatDate(licence.issueDate)} />
      <DetailRow label={t('licences.expiryDate')} value={formatDate(licence.expiryDate)} />
      {notes ? <DetailRow label={t('common.notes')} value={notes} /> : null}
      {canEdit && (
        <View className="flex-row justify-end gap-2 py-3.5">
          {licence.renewalExpiryDate !== null && (
            <Button
              icon="refresh"
              label={t('licences.renew')}
              variant={status === 'valid' ? 'secondary' : 'primary'}
              size="small"
              isFlexible
              onPress={onRenew}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            variant="tinted"
            label={t('licences.actionsFor', { number })}
            onPress={onOpenMenu}
          />
        </View>
      )}
    </ListGroup>
  );
}
