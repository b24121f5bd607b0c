import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { TabStrip } from '@/components/shared/TabStrip';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { ANIMAL_TABS, type AnimalTabName } from '@/navigation/animal-tabs';
import type { StackRoutes } from '@/navigation/types';
import type { Animal } from '@/services/api';
import { AnimalProfileTab } from './AnimalProfileTab';

export function AnimalTabs({ animal, onEdit }: { animal: Animal; onEdit?: () => void }) {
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

      {selectedTab ? (
        <selectedTab.component animalId={animal.id} />
      ) : (
        <AnimalProfileTab animal={animal} onEdit={onEdit} />
      )}
    </>
  );
}
