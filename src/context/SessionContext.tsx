import { useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { t } from '@/i18n';
import { getSessionOptions, signOut as requestSignOut, type NewSession, type Session } from '@/services/api';
import { getAuthorizationHeaders, subscribeToSessionExpiry } from '@/services/api/http-client';
import { queryClient } from '@/services/api/query-client';
import {
  clearSession,
  loadSession,
  saveSessionDetails,
  saveSessionToken,
  startSession,
} from '@/services/session-storage';
import { hasUnsavedForm } from '@/services/unsaved-forms';
import { useSnackbar } from './SnackbarContext';

interface SessionActions {
  signIn: (newSession: NewSession) => Promise<void>;
  /** Replaces the same user's expired token, and keeps the open screens. */
  renewSession: (newSession: NewSession) => Promise<void>;
  signOut: () => Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);
const SessionActionsContext = createContext<SessionActions | null>(null);
const SignInCountContext = createContext(0);
const IsSessionExpiredContext = createContext(false);

export function SessionProvider({ children }: { children: ReactNode }) {
  const showSnackbar = useSnackbar();
  // Undefined until the device's storage has been read; null when signed out.
  const [storedSession, setStoredSession] = useState<Session | null>();
  const [signInCount, setSignInCount] = useState(0);
  const [isExpired, setIsExpired] = useState(false);
  const { data: fetchedSession } = useQuery({ ...getSessionOptions(), enabled: Boolean(storedSession) });

  const actions = useMemo<SessionActions>(
    () => ({
      async signIn(newSession) {
        setStoredSession(await startSession(newSession));
        setSignInCount((count) => count + 1);
        setIsExpired(false);
      },
      async renewSession({ token }) {
        await saveSessionToken(token);
        setIsExpired(false);
        void queryClient.invalidateQueries();
      },
      async signOut() {
        // Signing out on the device does not wait for the server, which may be unreachable.
        void requestSignOut({ headers: getAuthorizationHeaders(), throwOnError: false });
        setStoredSession(null);
        await clearSession();
      },
    }),
    [],
  );

  useEffect(() => {
    void loadSession().then(setStoredSession, () => setStoredSession(null));
    return subscribeToSessionExpiry(() => {
      if (hasUnsavedForm()) return setIsExpired(true);
      setStoredSession(null);
      showSnackbar(t('common.sessionExpired'));
      void clearSession();
    });
  }, [showSnackbar]);

  const session =
    storedSession && fetchedSession?.user.id === storedSession.user.id ? fetchedSession : storedSession;

  useEffect(() => {
    if (session) void saveSessionDetails(session);
  }, [session]);

  if (session === undefined) return null;
  return (
    <SessionActionsContext value={actions}>
      <SignInCountContext value={signInCount}>
        <IsSessionExpiredContext value={isExpired}>
          <SessionContext value={session}>{children}</SessionContext>
        </IsSessionExpiredContext>
      </SignInCountContext>
    </SessionActionsContext>
  );
}

/** Returns the session. Only for components that are rendered while a user is signed in. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useOptionalSession(): Session | null {
  return use(SessionContext);
}

/** Changes with every sign-in, also when the same user signs in again through a reset link. */
export function useSignInCount(): number {
  return use(SignInCountContext);
}

/** True when the server rejects the token while a form has unsaved changes. Without any, the user is signed out. */
export function useIsSessionExpired(): boolean {
  return use(IsSessionExpiredContext);
}

export function useSessionActions(): SessionActions {
  return useRequiredContext(SessionActionsContext, 'SessionProvider');
}
