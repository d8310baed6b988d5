import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { createUserStore } from '../store/createUserStore';
import { startUserServices } from '../store/startUserServices';
import { useDependencies } from './DependenciesContext';

/** Provides userId's store and runs its background work. Give it userId as its key. */
export function UserStoreProvider({ userId, children }) {
  const dependencies = useDependencies();
  const [store] = useState(() => createUserStore(dependencies, userId));

  useEffect(() => store.dispatch(startUserServices()), [store]);

  return <Provider store={store}>{children}</Provider>;
}
