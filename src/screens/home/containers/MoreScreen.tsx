import { Grid } from '@/components/shared/Grid';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useSession } from '@/context/SessionContext';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { getModuleFiguresOptions } from '@/services/api';
import { ModuleTile } from '../components/ModuleTiles';
import { getModuleCaption } from '../module-captions';
import { useModules } from '../useModules';

export function MoreScreen() {
  const navigation = useAppNavigation();
  const { organisation, user } = useSession();
  const { isWide } = useLayout();
  const modules = useModules();
  const figures = useApiQuery(getModuleFiguresOptions()).data;

  return (
    <ScreenScaffold
      title={t('navigation.destinations.More')}
      subtitle={joinDetails(organisation.name, t(`labels.role.${user.role}`))}
      actions={[
        { icon: 'person-outline', label: t('home.profile'), onPress: () => navigation.navigate('Profile') },
      ]}
    >
      <Grid columnCount={isWide ? 3 : 2}>
        {modules.map(({ destination, onPress }) => (
          <ModuleTile
            key={destination.route}
            destination={destination}
            caption={getModuleCaption(destination.route, figures)}
            onPress={onPress}
          />
        ))}
      </Grid>
    </ScreenScaffold>
  );
}
