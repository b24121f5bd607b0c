import { useState } from 'react';
import type { AccountingTabProps } from './accounting-view';

/** Holds a tab's search text, which `clearFilters` clears together with the filters of `view`. */
export function useLedgerSearch({ view: { tab, ...filters }, onChangeView }: AccountingTabProps) {
  const [search, setSearch] = useState('');

  function clearFilters() {
    setSearch('');
    onChangeView({ tab });
  }

  return { search, setSearch, clearFilters, isFiltered: [search, ...Object.values(filters)].some(Boolean) };
}
