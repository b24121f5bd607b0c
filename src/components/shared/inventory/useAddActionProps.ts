import { useLayout } from '@/hooks/useLayout';
import type { IconAction } from '../IconButton';

/** Returns ScreenScaffold's props for `addAction`. It moves to the header where it would float over KitItemActions. */
export function useAddActionProps(addAction: IconAction | undefined, hasKitActions: boolean) {
  const { isDesktop } = useLayout();
  return addAction && hasKitActions && !isDesktop ? { actions: [addAction] } : { primaryAction: addAction };
}
