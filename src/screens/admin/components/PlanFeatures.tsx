import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { t } from '@/i18n';

const FEATURES = [
  { name: 'team', icon: 'people-outline', tone: 'info' },
  { name: 'backups', icon: 'shield-checkmark-outline', tone: 'tertiary' },
  { name: 'export', icon: 'download-outline', tone: 'success' },
] as const;

export function PlanFeatures() {
  return (
    <Section title={t('subscription.featuresTitle')}>
      <ListGroup>
        {FEATURES.map(({ name, ...tileProps }) => (
          <ListRow
            key={name}
            title={t(`subscription.features.${name}.title`)}
            subtitle={t(`subscription.features.${name}.subtitle`)}
            leading={<IconTile {...tileProps} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
