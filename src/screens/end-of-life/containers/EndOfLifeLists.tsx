import { useState } from 'react';
import { EmptyState } from '@/components/shared/EmptyState';
import { FilterChips } from '@/components/shared/FilterChips';
import { ListGroup } from '@/components/shared/ListGroup';
import { PaginatedList } from '@/components/shared/PaginatedList';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import {
  listCremationsInfiniteOptions,
  listDrugBottlesInfiniteOptions,
  listEuthanasiaRecordsInfiniteOptions,
} from '@/services/api';
import { BottleCard } from '../components/BottleCard';
import { CremationRow, EuthanasiaRow } from './RecordRows';

const EMPTY_STATE_PROPS = { isCompact: true, icon: 'leaf-outline', tone: 'neutral' } as const;

export function EuthanasiaList() {
  return (
    <PaginatedList
      query={usePagedQuery(listEuthanasiaRecordsInfiniteOptions())}
      renderItem={(record) => (
        <ListGroup>
          <EuthanasiaRow record={record} />
        </ListGroup>
      )}
      emptyState={
        <EmptyState
          {...EMPTY_STATE_PROPS}
          title={t('endOfLife.euthanasia.emptyTitle')}
          message={t('endOfLife.euthanasia.emptyMessage')}
        />
      }
    />
  );
}

export function CremationList() {
  return (
    <PaginatedList
      query={usePagedQuery(listCremationsInfiniteOptions())}
      renderItem={(cremation) => (
        <ListGroup>
          <CremationRow key={cremation.id} cremation={cremation} />
        </ListGroup>
      )}
      emptyState={
        <EmptyState
          {...EMPTY_STATE_PROPS}
          title={t('endOfLife.cremation.emptyTitle')}
          message={t('endOfLife.cremation.emptyMessage')}
        />
      }
    />
  );
}

export function DrugBottleList() {
  const navigation = useAppNavigation();
  const [isEmpty, setIsEmpty] = useState(false);
  const query = usePagedQuery(listDrugBottlesInfiniteOptions({ query: { isEmpty } }));
  return (
    <PaginatedList
      query={query}
      header={
        <FilterChips
          options={[
            { value: false, label: t('endOfLife.drugLog.inUse') },
            { value: true, label: t('endOfLife.drugLog.finished') },
          ]}
          value={isEmpty}
          onChange={setIsEmpty}
        />
      }
      renderItem={(bottle) => (
        <BottleCard
          bottle={bottle}
          onPress={() => navigation.navigate('DrugBottle', { bottleId: bottle.id })}
        />
      )}
      emptyState={
        <EmptyState
          {...EMPTY_STATE_PROPS}
          icon="flask-outline"
          title={t(isEmpty ? 'endOfLife.drugLog.noFinishedTitle' : 'endOfLife.drugLog.emptyTitle')}
          message={t(isEmpty ? 'endOfLife.drugLog.noFinishedMessage' : 'endOfLife.drugLog.emptyMessage')}
        />
      }
    />
  );
}
