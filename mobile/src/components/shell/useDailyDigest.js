import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useLanguage } from '@/locales';
import { log } from '@/services/log';
import { pushGatewayFor } from '@/store/digest';
import { useGetPicksQuery } from '@/store/jobsApi';
import { selectDailyPicks } from '@/store/preferences';

const reportFailure = (error) =>
  log.warn('The digest was not planned:', error.reason ?? error.message);

function openHome() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/home');
}

/** Plans the 09:00 digest afresh whenever the picks arrive, and opens Home on a tap. */
export function useDailyDigest({ onboarded }) {
  const dispatch = useDispatch();
  const gateway = useMemo(() => pushGatewayFor(dispatch), [dispatch]);
  const wanted = useSelector(selectDailyPicks);
  const language = useLanguage();
  const { fulfilledTimeStamp: picksReadAt, refetch } = useGetPicksQuery(undefined, {
    skip: !onboarded,
  });

  useEffect(() => gateway.onReceive(openHome), [gateway]);

  useEffect(() => {
    if (!picksReadAt) return;
    let current = true;
    async function plan() {
      const enabled = wanted && (await gateway.register()) !== null;
      // The user may have signed out while the phone's question was on the screen.
      if (current) await gateway.setEnabled(enabled);
    }
    plan().catch(reportFailure);
    return () => {
      current = false;
    };
  }, [gateway, wanted, picksReadAt, language]);

  // A phone keeps the app in memory for days, so coming back to it counts as opening it.
  useEffect(() => {
    if (!onboarded) return;
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refetch(),
    );
    return () => subscription.remove();
  }, [onboarded, refetch]);
}
