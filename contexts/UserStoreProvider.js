import { useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';
import { Provider } from 'react-redux';

import { createUserStore } from '../store/createUserStore';
import { startUserServices } from '../store/startUserServices';
import { useDependencies } from './DependenciesContext';

/** Provides userId's store and runs its background work. Give it userId as its key. */
export function UserStoreProvider({ userId, children }) {
  const dependencies = useDependencies();
  const [store] = useState(() => createUserStore(dependencies, userId));

  useEffect(() => store.dispatch(startUserServices()), [store]);

  // This portal host is inside the store's provider, so dialogs and sheets can read the store.
  return (
    <Provider store={store}>
      <Portal.Host>{children}</Portal.Host>
    </Provider>
  );
}
