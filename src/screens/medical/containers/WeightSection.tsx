import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { createAddAction } from '@/components/shared/icon-actions';
import { ListRow } from '@/components/shared/ListRow';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Section } from '@/components/shared/Section';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { useSession } from '@/context/SessionContext';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { formatDate } from '@/lib/format';
import { formatWeight } from '@/lib/weight';
import { listWeightsInfiniteOptions } from '@/services/api';
import { WeightChartCard } from '../components/WeightChartCard';
import { useRecordEditor } from '../useRecordEditor';
import { WeightSheet } from './WeightSheet';

export function WeightSection({ animalId }: { animalId: string }) {
  const { weightUnit } = useSession().organisation;
  const isEditable = usePermissions().canWrite('medical:write');
  const [isExpanded, setIsExpanded] = useState(false);
  const query = usePagedQuery(listWeightsInfiniteOptions({ path: { id: animalId } }));
  const { sheetProps, startCreating, startEditing } = useRecordEditor(query.data);

  return (
    <Section
      title={t('medical.weights.title')}
      action={isEditable ? createAddAction(t('medical.weights.add'), startCreating) : undefined}
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(weights) => (
          <WeightChartCard weights={weights} unit={weightUnit}>
            <View className="-mb-2.5 border-t border-border pt-1">
              <Button
                label={t(isExpanded ? 'medical.weights.hideAll' : 'medical.weights.showAll')}
                variant="text"
                size="small"
                onPress={() => setIsExpanded(!isExpanded)}
              />
            </View>
          </WeightChartCard>
        )}
      </QueryBoundary>
      {isExpanded && (
        <PagedGroup
          query={query}
          renderItem={(weight) => (
            <ListRow
              title={formatWeight(weight.grams, weightUnit)}
              subtitle={formatDate(weight.date)}
              onPress={isEditable ? () => startEditing(weight) : undefined}
            />
          )}
          emptyState={null}
        />
      )}
      {sheetProps && <WeightSheet {...sheetProps} animalId={animalId} />}
    </Section>
  );
}
