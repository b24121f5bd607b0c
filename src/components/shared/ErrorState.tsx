import { use } from 'react';
import { t } from '@/i18n';
import { getErrorBody, getErrorMessage, isConnectionError, isRuleRefusal } from '@/services/api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { SectionContext } from './Section';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const isInSection = use(SectionContext);
  const code = getErrorBody(error)?.code;
  if (code === 'forbidden') {
    return (
      <EmptyState icon="lock-closed" title={t('common.notAllowed')} message={t('common.notAllowedMessage')} />
    );
  }
  if (code === 'not_found')
    return <EmptyState icon="help" title={t('common.notFound')} message={getErrorMessage(error)} />;
  if (isRuleRefusal(error)) {
    return (
      <EmptyState
        isCompact
        tone="neutral"
        icon="information-circle-outline"
        title={t('common.notAvailable')}
        message={getErrorMessage(error)}
      />
    );
  }
  if (isInSection) {
    return (
      <ListGroup>
        <ListRow
          title={t('common.loadFailed')}
          subtitle={getErrorMessage(error)}
          control={<Button label={t('common.tryAgain')} variant="secondary" size="small" onPress={onRetry} />}
        />
      </ListGroup>
    );
  }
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
