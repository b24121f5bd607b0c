import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns pull-to-refresh props that refetch every query of the visible screen. */
export function useRefreshControl() {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' });
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
