import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { formatNumber } from '@/lib/format';
import type { Dashboard } from '@/services/api';
import type { HeaderCount } from './components/HeaderCounts';

/** The third count is the kennels in use, or foster care where there are no kennels to show. */
export function useHeaderCounts(dashboard: Dashboard | undefined): HeaderCount[] {
  const navigation = useAppNavigation();
  const { hasPermission } = usePermissions();
  const { animals, kennels, fosterHomeCount } = dashboard ?? {};
  const openAnimals = (view: 'current' | 'adoptable' | 'fostered') => () =>
    navigation.popTo('Tabs', { screen: 'Animals', params: { view } });

  const kennelCount: HeaderCount = {
    label: t('home.counts.kennels'),
    value: kennels && `${kennels.occupiedCount}/${kennels.kennelCount}`,
    icon: 'grid-outline',
    tone: 'warning',
    onPress: () => navigation.popTo('Tabs', { screen: 'Kennels' }),
  };
  const fosterCount: HeaderCount = {
    label:
      fosterHomeCount === undefined
        ? t('home.counts.fostered')
        : t('home.counts.fosterHomes', { count: fosterHomeCount }),
    value: animals && formatNumber(fosterHomeCount ?? animals.fosteredCount),
    icon: 'home-outline',
    tone: 'tertiary',
    onPress: openAnimals('fostered'),
  };

  return [
    {
      label: t('home.counts.current'),
      value: animals && formatNumber(animals.currentCount),
      icon: 'paw-outline',
      tone: 'info',
      onPress: openAnimals('current'),
    },
    {
      label: t('home.counts.adoptable'),
      value: animals && formatNumber(animals.adoptableCount),
      icon: 'heart-outline',
      tone: 'success',
      onPress: openAnimals('adoptable'),
    },
    hasPermission('kennels:read') && kennels?.kennelCount !== 0 ? kennelCount : fosterCount,
  ];
}
