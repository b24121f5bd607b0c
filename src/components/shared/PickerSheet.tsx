import type { ReactNode } from 'react';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { Button, type ButtonAction } from './Button';
import { EmptyState, NoResults } from './EmptyState';
import { PagedGroup } from './PagedGroup';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';

/** The page size that a picker's query should use. */
export const PICKER_PAGE_SIZE = 20;

interface PickerSheetProps<Item> {
  title: string;
  searchPlaceholder: string;
  search: string;
  onSearch: (search: string) => void;
  query: PagedQuery<Item>;
  /** Returns a pressable ListRow. */
  renderItem: (item: Item) => ReactNode;
  /** Shown when there is nothing to choose from. */
  emptyMessage: string;
  /** FilterChips above the records. */
  filters?: ReactNode;
  createAction?: ButtonAction;
  /** A choice that is not a record, such as "No kennel". */
  footerAction?: ButtonAction;
  onClose: () => void;
}

/** Searches the server for a record to choose, and offers to create one. */
export function PickerSheet<Item extends { id: string }>({
  title,
  searchPlaceholder,
  search,
  onSearch,
  query,
  renderItem,
  emptyMessage,
  filters,
  createAction,
  footerAction,
  onClose,
}: PickerSheetProps<Item>) {
  return (
    <Sheet
      isTall
      title={title}
      onClose={onClose}
      headerContent={<SearchBar placeholder={searchPlaceholder} value={search} onSearch={onSearch} />}
      footer={
        (createAction ?? footerAction) && (
          <>
            {footerAction && <Button {...footerAction} variant="neutral" isFlexible />}
            {createAction && <Button icon="add" {...createAction} variant="secondary" isFlexible />}
          </>
        )
      }
    >
      {filters}
      <PagedGroup
        query={query}
        renderItem={renderItem}
        emptyState={
          search ? (
            <NoResults onClear={() => onSearch('')} />
          ) : (
            <EmptyState isCompact title={t('common.nothingToChoose')} message={emptyMessage} />
          )
        }
      />
    </Sheet>
  );
}
