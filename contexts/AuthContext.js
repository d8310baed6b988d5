import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { signIn, subscribeToAuthUser } from '../services/authService';
import { useDependencies } from './DependenciesContext';

const AuthContext = createContext(null);

export function AuthProvider({ children }) {
  const { firebase, storage, signInProvider } = useDependencies();
  const [user, setUser] = useState(undefined);
  const [suggestedName, setSuggestedName] = useState('');

  useEffect(() => subscribeToAuthUser(firebase.auth, storage, setUser), [firebase, storage]);

  const value = useMemo(() => {
    async function signInWithProvider() {
      const { credential, displayName } = await signInProvider.getCredential();
      setSuggestedName(displayName ?? '');
      await signIn(firebase.auth, credential);
    }
    return { user, suggestedName, signInWithProvider };
  }, [firebase, signInProvider, suggestedName, user]);

  return <AuthContext value={value}>{children}</AuthContext>;
}

/** user is `{ id, email }`, null when signed out, or undefined until known. */
export function useAuth() {
  return useContext(AuthContext);
}
