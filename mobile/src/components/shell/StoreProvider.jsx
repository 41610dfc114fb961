import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { createStore } from '@/store';
import { connectStore, restoreLastRun } from '@/store/startUp';

/** Shows nothing until the last run's session is read, so that no screen flashes as signed out. */
export function StoreProvider({ children }) {
  const [store] = useState(createStore);
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    const disconnect = connectStore(store);
    store.dispatch(restoreLastRun()).then(() => setRestored(true));
    return disconnect;
  }, [store]);

  return restored && <Provider store={store}>{children}</Provider>;
}
