import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import type { FeedStatus } from '@/services/api';
import { FeedSummary } from '../components/FeedSummary';
import { useFeedActions } from '../useFeedActions';
import { FeedAccountSheet } from './FeedAccountSheet';

export function FeedCard({ feed }: { feed: FeedStatus }) {
  const navigation = useAppNavigation();
  const { hasPermission, canWrite } = usePermissions();
  const { sendFeed, isSending, setNightlyEnabled } = useFeedActions(feed);
  const [isAccountSheetOpen, setIsAccountSheetOpen] = useState(false);
  const { target, accountStatus } = feed;
  const site = t(`feeds.site.${target}`);
  const canConfigure = canWrite('feeds:configure');
  const canReadBreeds = hasPermission('feeds:configure');
  const needsAccount = accountStatus === 'missing' || accountStatus === 'rejected';
  const canSend = canWrite('feeds:run') && !needsAccount;

  return (
    <>
      <ListGroup>
        <FeedSummary feed={feed} />
        {canConfigure && (
          <SwitchRow
            title={t('feeds.sendNightly', { site })}
            value={feed.isEnabled}
            onChange={setNightlyEnabled}
          />
        )}
        {(canConfigure || needsAccount) && (
          <ListRow
            title={t('feeds.login')}
            subtitle={t(`feeds.accountStatus.${accountStatus}`)}
            leading={needsAccount && <Icon name="alert-circle" color="warning" />}
            onPress={canConfigure ? () => setIsAccountSheetOpen(true) : undefined}
          />
        )}
        {(canReadBreeds || canSend) && (
          <View className="flex-row flex-wrap gap-2 py-3.5">
            {canReadBreeds && (
              <Button
                label={t('feeds.breeds')}
                accessibilityLabel={t('feeds.breedsFor', { site })}
                variant="secondary"
                size="small"
                isFlexible
                onPress={() => navigation.navigate('FeedBreeds', { target })}
              />
            )}
            {canSend && (
              <Button
                label={t('feeds.sendNow')}
                accessibilityLabel={t('feeds.sendNowTo', { site })}
                icon="cloud-upload-outline"
                size="small"
                isFlexible
                isBusy={isSending}
                onPress={sendFeed}
              />
            )}
          </View>
        )}
      </ListGroup>
      {isAccountSheetOpen && <FeedAccountSheet feed={feed} onClose={() => setIsAccountSheetOpen(false)} />}
    </>
  );
}
