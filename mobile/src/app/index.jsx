import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { nextPathSet, selectNextPath, selectUser } from '@/store/session';
import { startPath } from '@/utils/routeAccess';

/** Sends each user to their first screen, and from there on to the one that they came for. */
export default function StartRoute() {
  const store = useStore();

  useFocusEffect(
    useCallback(() => {
      const user = selectUser(store.getState());
      const nextPath = selectNextPath(store.getState());
      router.replace(startPath(user));
      if (nextPath && user?.role && !user.deleted) {
        store.dispatch(nextPathSet(null));
        router.navigate(nextPath);
      }
    }, [store]),
  );
  return null;
}
