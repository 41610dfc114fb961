import { useFocusEffect, useUnstableGlobalHref } from 'expo-router';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { nextPathSet, useUser } from '@/store/session';
import { FRESH_START, mayOpen } from '@/utils/routeAccess';

function Restart({ navigation, comeBack }) {
  const dispatch = useDispatch();
  const path = useUnstableGlobalHref();

  useFocusEffect(
    useCallback(() => {
      if (comeBack) dispatch(nextPathSet(path));
      navigation.reset(FRESH_START);
    }, [comeBack, dispatch, navigation, path]),
  );
  return null;
}

export function RouteGuard({ route, navigation, children }) {
  const user = useUser();
  // A link opened before sign-in is returned to; the screen that someone signed out on is not.
  const [openedWithoutRole] = useState(!user?.role);

  if (mayOpen(route.name, user)) return children;
  const comeBack = openedWithoutRole && !user?.role && !route.name.startsWith('(auth)');
  return <Restart navigation={navigation} comeBack={comeBack} />;
}
