import { t } from '@/i18n';
import { getErrorBody, getErrorMessage, isConnectionError } from '@/services/api/errors';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const code = getErrorBody(error)?.code;
  if (code === 'forbidden') {
    return (
      <EmptyState icon="lock-closed" title={t('common.notAllowed')} message={t('common.notAllowedMessage')} />
    );
  }
  if (code === 'not_found')
    return <EmptyState icon="help" title={t('common.notFound')} message={getErrorMessage(error)} />;
  return (
    <EmptyState
      isCompact
      tone="danger"
      icon={isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
