import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { t } from '@/i18n';

/** `action` is undefined for a user who may not add kennels. */
export function NoKennels({ action }: { action: ButtonAction | undefined }) {
  return (
    <EmptyState
      icon="grid"
      animals={['husky', 'calicoCat']}
      title={t('kennels.emptyTitle')}
      message={t(action ? 'kennels.emptyMessage' : 'kennels.emptyReadOnlyMessage')}
      action={action && { ...action, icon: 'add' }}
    />
  );
}
