import { useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { t } from '@/i18n';
import { getSessionOptions, signOut as requestSignOut, type NewSession, type Session } from '@/services/api';
import { getAuthorizationHeaders, subscribeToSessionExpiry } from '@/services/api/http-client';
import { clearSession, loadSession, saveSessionDetails, startSession } from '@/services/session-storage';
import { useSnackbar } from './SnackbarContext';

interface SessionActions {
  signIn: (newSession: NewSession) => Promise<void>;
  signOut: () => Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);
const SessionActionsContext = createContext<SessionActions | null>(null);
const SignInCountContext = createContext(0);

export function SessionProvider({ children }: { children: ReactNode }) {
  const showSnackbar = useSnackbar();
  // Undefined until the device's storage has been read; null when signed out.
  const [storedSession, setStoredSession] = useState<Session | null>();
  const [signInCount, setSignInCount] = useState(0);
  const { data: fetchedSession } = useQuery({ ...getSessionOptions(), enabled: Boolean(storedSession) });

  const actions = useMemo<SessionActions>(
    () => ({
      async signIn(newSession) {
        setStoredSession(await startSession(newSession));
        setSignInCount((count) => count + 1);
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
        <SessionContext value={session}>{children}</SessionContext>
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

export function useSessionActions(): SessionActions {
  return useRequiredContext(SessionActionsContext, 'SessionProvider');
}
