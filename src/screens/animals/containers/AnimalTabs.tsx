import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { View } from 'react-native';
import { DetailSkeleton } from '@/components/shared/Skeleton';
import { TabStrip } from '@/components/shared/TabStrip';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { ANIMAL_TABS, type AnimalTabName } from '@/navigation/animal-tabs';
import type { StackRoutes } from '@/navigation/types';
import { AnimalProfileTab, type AnimalTabProps } from './AnimalProfileTab';

export function AnimalTabs(props: AnimalTabProps) {
  const navigation = useNavigation<NavigationProp<StackRoutes, 'Animal'>>();
  const { tab: requestedTabName } = useRouteParams<'Animal'>();
  const { hasPermission } = usePermissions();
  const permittedTabs = ANIMAL_TABS.filter(({ permission }) => hasPermission(permission));
  const selectedTab = permittedTabs.find(({ name }) => name === requestedTabName);
  const tabNames: AnimalTabName[] = ['profile', ...permittedTabs.map(({ name }) => name)];

  return (
    <>
      <TabStrip
        options={tabNames.map((name) => ({ value: name, label: t(`animals.tabs.${name}`) }))}
        value={selectedTab?.name ?? 'profile'}
        onChange={(tab) => navigation.setParams({ tab })}
      />
      {!props.animal && <DetailSkeleton />}
      {/* The tab is mounted while the animal loads, so that their requests run in parallel. */}
      <View className="gap-4" style={{ display: props.animal ? 'flex' : 'none' }}>
        {selectedTab ? <selectedTab.component animalId={props.animalId} /> : <AnimalProfileTab {...props} />}
      </View>
    </>
  );
}
