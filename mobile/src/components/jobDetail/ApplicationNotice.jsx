import { router } from 'expo-router';
import { Notice } from '@/components/ui';
import { useT } from '@/locales';
import { useGetApplicationQuery } from '@/store/applicationsApi';

const SETBACKS = ['declined', 'withdrawn'];

/** How the seeker's application to this job stands, kept up to date. */
export function ApplicationNotice({ applicationId }) {
  const t = useT();
  const status = useGetApplicationQuery(applicationId).currentData?.status;
  return (
    <Notice
      tone={!status || SETBACKS.includes(status) ? 'neutral' : 'success'}
      title={status && t(`applications.steps.${status}`)}
      text={t(status ? `applications.advice.${status}` : 'jobs.detail.applied')}
      action={{
        label: t('jobs.detail.application'),
        onPress: () => router.push(`/sent-resume/${applicationId}`),
      }}
    />
  );
}
