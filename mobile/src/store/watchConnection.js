import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { observeRequests, request } from '@/services/http';
import { refetchAll } from './api';
import { reachabilityChanged, selectIsOnline } from './connectivity';
import { selectHasConsented } from './consent';

const PROBE_EVERY_MS = 3000;
const PROBE_TIMEOUT_MS = 5000;

// NetInfo would otherwise test the connection against a Google server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The outcome reaches the store like that of any other call. */
export const probeServer = () =>
  request({ url: '/health', timeout: PROBE_TIMEOUT_MS }).catch(() => {});

/**
 * Keeps `useIsOnline` true to life. The API alone decides: a change of network only prompts a
 * probe, since a server on the same machine or office network needs no internet.
 */
export function watchConnection({ dispatch, getState }) {
  let timer;
  let connected = true;

  const probe = () => selectHasConsented(getState()) && probeServer();
  const probeIfActive = () => AppState.currentState !== 'background' && probe();

  const stopObserving = observeRequests(({ error }) => {
    const online = error?.reason !== 'unreachable';
    if (online === selectIsOnline(getState())) return;
    dispatch(reachabilityChanged(online));
    clearInterval(timer);
    if (online) dispatch(refetchAll());
    else timer = setInterval(probeIfActive, PROBE_EVERY_MS);
  });

  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === connected) return;
    connected = isConnected;
    probe();
  });

  return () => {
    stopObserving();
    stopNetInfo();
    clearInterval(timer);
  };
}
