import { t } from '@/i18n';
import type { IconAction } from './IconButton';

/** Returns a header's "More actions" button. */
export function createMenuAction(onPress: () => void): IconAction {
  return { icon: 'ellipsis-horizontal', label: t('common.moreActions'), onPress };
}

/** Returns a Section's "Add" link. */
export function createAddAction(accessibilityLabel: string, onPress: () => void) {
  return { icon: 'add', label: t('common.add'), accessibilityLabel, onPress } as const;
}
