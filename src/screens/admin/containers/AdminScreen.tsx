import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import type { IconName } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import type { en } from '@/i18n/en';
import type { Tone } from '@/theme/colors';
import { OrganisationLogo } from '../components/OrganisationLogo';
import { PlanStatusBadge } from '../components/PlanStatusBadge';

type GroupName = keyof typeof en.admin.groups;

interface AdminLink {
  route: keyof typeof en.admin.links;
  icon: IconName;
  tone: Tone;
}

const LINKS: Record<GroupName, AdminLink[]> = {
  organisation: [
    { route: 'OrganisationSettings', icon: 'business-outline', tone: 'success' },
    { route: 'Users', icon: 'people-outline', tone: 'info' },
    { route: 'TaxSettings', icon: 'receipt-outline', tone: 'warning' },
    { route: 'Subscription', icon: 'card-outline', tone: 'tertiary' },
  ],
  work: [
    { route: 'KennelSetup', icon: 'grid-outline', tone: 'warning' },
    { route: 'WorkflowSetup', icon: 'git-commit-outline', tone: 'success' },
    { route: 'ContractTemplates', icon: 'document-text-outline', tone: 'info' },
    { route: 'MedicalProtocols', icon: 'medkit-outline', tone: 'danger' },
    { route: 'ListingFeeds', icon: 'globe-outline', tone: 'tertiary' },
  ],
  data: [
    { route: 'Import', icon: 'cloud-upload-outline', tone: 'info' },
    { route: 'Export', icon: 'download-outline', tone: 'success' },
    { route: 'Backups', icon: 'shield-checkmark-outline', tone: 'tertiary' },
    { route: 'MessageLog', icon: 'mail-outline', tone: 'warning' },
    { route: 'ActivityLog', icon: 'time-outline', tone: 'neutral' },
  ],
};

export function AdminScreen() {
  const navigation = useAppNavigation();
  const { organisation, subscription } = useSession();
  const { hasLargeText } = useLayout();

  const renderGroup = (groupName: GroupName) => (
    <Section title={t(`admin.groups.${groupName}`)}>
      <ListGroup>
        {LINKS[groupName].map(({ route, icon, tone }) => (
          <ListRow
            key={route}
            title={t(`admin.links.${route}.title`)}
            subtitle={t(`admin.links.${route}.subtitle`)}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={
              route === 'Subscription' ? <PlanStatusBadge planStatus={subscription.planStatus} /> : undefined
            }
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
    </Section>
  );

  return (
    <ScreenScaffold title={t('admin.title')} isRefreshable={false}>
      <Card className="flex-row items-center gap-3">
        {!hasLargeText && <OrganisationLogo logoKey={organisation.logoKey} />}
        <View className="flex-1">
          <AppText variant="heading">{organisation.name}</AppText>
          {organisation.address ? (
            <AppText variant="caption" color="textMuted">
              {organisation.address.replace(/\n/g, ', ')}
            </AppText>
          ) : null}
        </View>
      </Card>
      <SplitColumns
        first={
          <>
            {renderGroup('organisation')}
            {renderGroup('work')}
          </>
        }
        second={renderGroup('data')}
      />
    </ScreenScaffold>
  );
}
