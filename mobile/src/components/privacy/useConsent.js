import { supersedes } from '@domain/privacy/lists.js';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '@/store/connectivity';
import { selectDeviceVersion } from '@/store/consent';
import { useCurrentLists } from '@/store/privacyApi';
import { selectAcceptanceRequired, useUser } from '@/store/session';
import { privacyAccepted } from '@/store/sessionActions';

/** The server's refusal is the news of a new version: it makes the app read the lists again. */
function useRefusalCheck(refetch, accepted) {
  const dispatch = useDispatch();
  const refused = useSelector(selectAcceptanceRequired);
  const online = useIsOnline();

  useEffect(() => {
    if (!refused || !online) return undefined;
    let wanted = true;
    refetch().then(({ data, isError }) => {
      // The refusal was a late answer to a call made before the acceptance.
      if (wanted && !isError && data?.version === accepted) dispatch(privacyAccepted(accepted));
    });
    return () => {
      wanted = false;
    };
  }, [refused, online, accepted, refetch, dispatch]);
}

/**
 * `step` is null when the app may be used, 'read' while the lists await an answer, and 'record'
 * while an acceptance given on this device has yet to reach the account.
 */
export function useConsent() {
  const user = useUser();
  const deviceVersion = useSelector(selectDeviceVersion);
  const listsQuery = useCurrentLists();
  const lists = listsQuery.currentData;
  const accepted = user ? user.privacyAcceptedVersion : deviceVersion;
  useRefusalCheck(listsQuery.refetch, accepted);

  const outstanding = !user?.deleted && (!accepted || (lists && supersedes(lists, accepted)));
  if (!outstanding) return { step: null };
  if (user && lists?.version === deviceVersion) return { step: 'record', version: deviceVersion };
  return { step: 'read', listsQuery, lastAccepted: accepted ?? deviceVersion };
}
