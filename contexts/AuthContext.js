import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { signIn, subscribeToAuthUser } from '../services/authService';
import { completePendingDeletion } from '../services/pendingDeletionStorage';
import { useDependencies } from './DependenciesContext';

const AuthContext = createContext(null);

export function AuthProvider({ children }) {
  const { firebase, storage, signInProvider } = useDependencies();
  const [user, setUser] = useState(undefined);
  // Apple gives the name to the app only, so Firebase's user does not have it.
  const [providerName, setProviderName] = useState(null);

  useEffect(() => subscribeToAuthUser(firebase.auth, storage, setUser), [firebase, storage]);

  useEffect(() => {
    // After a storage error the deletion stays pending, and the next launch tries again.
    if (user === null) completePendingDeletion(storage).catch(() => {});
  }, [storage, user]);

  const value = useMemo(() => {
    async function signInWithProvider() {
      const { credential, displayName } = await signInProvider.getCredential();
      setProviderName(displayName);
      await signIn(firebase.auth, credential);
    }
    return { user, suggestedName: providerName ?? user?.displayName, signInWithProvider };
  }, [firebase, providerName, signInProvider, user]);

  return <AuthContext value={value}>{children}</AuthContext>;
}

/** user is `{ id, email, displayName }`, null when signed out, or undefined until known. */
export function useAuth() {
  return useContext(AuthContext);
}
