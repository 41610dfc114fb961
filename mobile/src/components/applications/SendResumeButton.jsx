import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useWaitText } from '@/components/resume/useWaitText';
import { Button, toast } from '@/components/ui';
import { useT } from '@/locales';
import { useSendResumeMutation } from '@/store/applicationsApi';
import { useIsOnline } from '@/store/connectivity';

export function SendResumeButton({ job, compact, className }) {
  const t = useT();
  const online = useIsOnline();
  const waitText = useWaitText();
  // The key shares one outcome among all of a job's buttons, whichever list or screen they are in.
  const [send, outcome] = useSendResumeMutation({ fixedCacheKey: `send-resume-${job.id}` });
  const sent = job.applied || outcome.isSuccess || outcome.error?.reason === 'already_applied';
  const look = { small: compact, className };

  const tellAlreadySent = () => toast.info(t('applications.send.already'));

  async function sendResume() {
    const { error } = await send(job.id);
    if (!error) toast.success(t('applications.send.done', { company: job.company.name }));
    else if (error.reason === 'already_applied') tellAlreadySent();
    else if (error.reason === 'resume_incomplete') router.push('/resume?toSend=1');
    else toast.error(waitText(error));
  }

  if (sent) {
    const label = t('applications.status.sent');
    return <Button {...look} variant="soft" icon={Check} label={label} onPress={tellAlreadySent} />;
  }
  return (
    <Button
      {...look}
      variant={compact ? 'outline' : 'primary'}
      icon={compact ? Send : undefined}
      label={t(compact ? 'applications.send.short' : 'applications.send.label')}
      aria-label={t('applications.send.label')}
      busy={outcome.isLoading}
      disabled={!online || (job.state ?? 'open') !== 'open'}
      onPress={sendResume}
    />
  );
}
