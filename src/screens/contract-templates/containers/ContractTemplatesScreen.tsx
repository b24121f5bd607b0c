import { Badge } from '@/components/shared/Badge';
import { Banner } from '@/components/shared/Banner';
import { createAddAction } from '@/components/shared/icon-actions';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { ShowMoreButton } from '@/components/shared/ShowMoreButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import { OUTCOME_SYMBOLS, SIGNED_OUTCOME_TYPES } from '@/lib/outcome-types';
import {
  listContractTemplatesInfiniteOptions,
  type ContractTemplateSummary,
  type SignedOutcomeType,
} from '@/services/api';

function TemplateSection({
  type,
  templates,
}: {
  type: SignedOutcomeType;
  templates: ContractTemplateSummary[];
}) {
  const navigation = useAppNavigation();
  const canEdit = usePermissions().canWrite('templates:configure');
  const { toLocalDateTime } = useFormat();
  const title = t(`labels.outcomeType.${type}`);
  const defaultTemplate = templates.find((template) => template.isDefault);
  const addAction =
    defaultTemplate &&
    createAddAction(t('contractTemplates.addTemplate', { type: title }), () =>
      navigation.navigate('NewContractTemplate', { sourceTemplateId: defaultTemplate.id }),
    );

  return (
    <Section title={title} action={canEdit ? addAction : undefined}>
      <ListGroup>
        {templates.map(({ id, name, returnWindowDays, isDefault, updatedAt }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={joinDetails(
              returnWindowDays !== null &&
                t('contractTemplates.returnWindowSummary', { dayCount: returnWindowDays }),
              t('contractTemplates.edited', { date: formatDate(toLocalDateTime(updatedAt).date) }),
            )}
            leading={<IconTile {...OUTCOME_SYMBOLS[type]} />}
            trailing={
              isDefault && templates.length > 1 ? (
                <Badge label={t('contractTemplates.default')} tone="success" />
              ) : undefined
            }
            onPress={() => navigation.navigate('EditContractTemplate', { templateId: id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function ContractTemplatesScreen() {
  const query = usePagedQuery(listContractTemplatesInfiniteOptions());
  return (
    <ScreenScaffold title={t('contractTemplates.title')} isNarrow>
      <Banner
        tone="info"
        icon="information-circle-outline"
        title={t('contractTemplates.noticeTitle')}
        message={t('contractTemplates.noticeMessage')}
      />
      <QueryBoundary query={query}>
        {(templates) =>
          SIGNED_OUTCOME_TYPES.map((type) => (
            <TemplateSection
              key={type}
              type={type}
              templates={templates.filter((template) => template.type === type)}
            />
          ))
        }
      </QueryBoundary>
      <ShowMoreButton query={query} />
    </ScreenScaffold>
  );
}
