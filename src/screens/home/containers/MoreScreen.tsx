import { CommonActions } from '@react-navigation/native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Grid } from '@/components/shared/Grid';
import { IconTile } from '@/components/shared/IconTile';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { useDestinations } from '@/navigation/destinations';

export function MoreScreen() {
  const navigation = useAppNavigation();
  const { organisation, user } = useSession();
  const { isWide } = useLayout();
  const destinations = useDestinations().filter(({ group }) => group !== 'tabs');

  return (
    <ScreenScaffold
      title={t('navigation.destinations.More')}
      subtitle={joinDetails(organisation.name, t(`labels.role.${user.role}`))}
    >
      <Grid columnCount={isWide ? 3 : 2}>
        {destinations.map(({ route, icon, tone }) => (
          <Card
            key={route}
            className="grow gap-2"
            onPress={() => navigation.dispatch(CommonActions.navigate(route))}
          >
            <IconTile icon={`${icon}-outline`} tone={tone} />
            <AppText variant="rowTitle">{t(`navigation.destinations.${route}`)}</AppText>
          </Card>
        ))}
      </Grid>
    </ScreenScaffold>
  );
}
