import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Section } from '@/components/shared/Section';
import { t } from '@/i18n';

const TIPS = [
  { key: 'animals', icon: 'paw-outline', tone: 'success' },
  { key: 'outcomes', icon: 'heart-outline', tone: 'warning' },
  { key: 'people', icon: 'people-outline', tone: 'info' },
  { key: 'formats', icon: 'document-text-outline', tone: 'tertiary' },
] as const;

export function ImportTips() {
  return (
    <Section title={t('imports.tips.title')}>
      <ListGroup>
        {TIPS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            title={t(`imports.tips.${key}.title`)}
            subtitle={t(`imports.tips.${key}.message`)}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
