import { Icon } from '@/components/shared/Icon';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Section } from '@/components/shared/Section';
import { Sheet } from '@/components/shared/Sheet';
import { t } from '@/i18n';
import type { ContractPlaceholder, SignedOutcomeType } from '@/services/api';
import { useTemplatePreview } from '../useTemplatePreview';

const GROUPS = ['animal', 'person', 'other', 'organisation'] as const;

function getGroup(placeholder: ContractPlaceholder) {
  if (placeholder === 'staff_name') return 'organisation';
  return GROUPS.find((group) => placeholder.startsWith(group)) ?? 'other';
}

interface PlaceholderSheetProps {
  type: SignedOutcomeType;
  onSelect: (placeholder: ContractPlaceholder) => void;
  onClose: () => void;
}

export function PlaceholderSheet({ type, onSelect, onClose }: PlaceholderSheetProps) {
  const query = useTemplatePreview({ type, body: '' });
  return (
    <Sheet
      title={t('contractTemplates.insertPlaceholder')}
      subtitle={t('contractTemplates.placeholderHint')}
      isTall
      onClose={onClose}
    >
      <QueryBoundary query={query}>
        {({ placeholders }) =>
          GROUPS.map((group) => (
            <Section key={group} title={t(`contractTemplates.placeholderGroups.${group}`)}>
              <ListGroup>
                {placeholders
                  .filter(({ name }) => getGroup(name) === group)
                  .map(({ name, example }) => (
                    <ListRow
                      key={name}
                      title={t(`contractTemplates.placeholders.${name}`)}
                      subtitle={example ?? undefined}
                      trailing={<Icon name="add-circle-outline" color="primary" />}
                      onPress={() => onSelect(name)}
                    />
                  ))}
              </ListGroup>
            </Section>
          ))
        }
      </QueryBoundary>
    </Sheet>
  );
}
