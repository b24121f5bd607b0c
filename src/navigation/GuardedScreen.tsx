import { useRoute } from '@react-navigation/native';
import { Suspense } from 'react';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { ListSkeleton } from '@/components/shared/Skeleton';
import { useOptionalSession } from '@/context/SessionContext';
import { t } from '@/i18n';
import { canAccessScreen, type ScreenDefinition } from './screen-definition';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/** Returns the values of the parameters that `path` names, which identify the screen's record. */
function getRecordKey(path: string, params: object = {}): string {
  const segments = path.split('/');
  return JSON.stringify(Object.entries(params).filter(([name]) => segments.includes(`:${name}`)));
}

/** Renders a screen if the user may open it, which a deep link does not guarantee. */
export function GuardedScreen({ definition }: { definition: ScreenDefinition }) {
  const session = useOptionalSession();
  const { params } = useRoute();
  const hasAccess = canAccessScreen(definition, session?.permissions ?? []);

  if (!hasAccess || (definition.isEditor && session?.subscription.isReadOnly)) {
    return (
      <ScreenScaffold title={t('common.appName')}>
        <EmptyState
          icon="lock-closed"
          title={t('common.notAllowed')}
          message={t(hasAccess ? 'common.readOnlyMessage' : 'common.notAllowedMessage')}
        />
      </ScreenScaffold>
    );
  }

  const loadingScreen = (
    <ScreenScaffold title={t('common.loading')}>
      <ListSkeleton />
    </ScreenScaffold>
  );
  return (
    // A link or notification for another record reuses the open route, whose form state must not carry over.
    <ScreenErrorBoundary key={getRecordKey(definition.path, params)}>
      <Suspense fallback={loadingScreen}>
        <definition.component />
      </Suspense>
    </ScreenErrorBoundary>
  );
}
