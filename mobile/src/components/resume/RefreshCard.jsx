import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState } from 'react';
import { Banner, toast, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useGetResumeQuery, useRefreshResumeMutation } from '@/store/resumeApi';
import { useWaitText } from './useWaitText';

const TICK_MS = 15_000;

/** Counts down from the server's figure, so that a phone whose clock is wrong still gets it right. */
function useSecondsLeft(seconds, receivedAt) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return seconds - Math.max(0, differenceInSeconds(now, receivedAt));
}

export function RefreshCard() {
  const t = useT();
  const format = useFormat();
  const online = useIsOnline();
  const waitText = useWaitText();
  const { data: resume, fulfilledTimeStamp } = useGetResumeQuery();
  const [refreshResume, { isLoading }] = useRefreshResumeMutation();
  const secondsLeft = useSecondsLeft(resume.refreshAfterSeconds, fulfilledTimeStamp);

  async function refresh() {
    const { error } = await refreshResume();
    if (error) toast.error(waitText(error));
    else toast.success(t('resume.refresh.done'));
  }

  const invitation = t(resume.visibleToEmployers ? 'resume.refresh.why' : 'resume.refresh.hidden');
  return (
    <Banner
      title={
        resume.refreshedAt
          ? t('resume.refreshed', { when: format.ago(resume.refreshedAt) })
          : t('resume.refresh.never')
      }
      text={
        secondsLeft > 0
          ? t('resume.refresh.next', { time: format.timeLeft(secondsLeft) })
          : invitation
      }
      action={{
        label: t('resume.refresh.label'),
        icon: RefreshCw,
        busy: isLoading,
        disabled: !online,
        onPress: refresh,
      }}
    />
  );
}
