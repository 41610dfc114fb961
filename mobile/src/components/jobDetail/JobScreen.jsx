import { router, useLocalSearchParams } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useSelector } from 'react-redux';
import { EmptyState, QueryView, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { selectListedJob, useGetJobQuery } from '@/store/jobsApi';
import { JobDetail } from './JobDetail';

export function JobScreen() {
  const t = useT();
  const { id } = useLocalSearchParams();
  // Always asked for again, as the job may have ended since it was listed.
  const query = useGetJobQuery(id, { refetchOnMountOrArgChange: true });
  const job = useSelector((state) => query.currentData ?? selectListedJob(state, id));
  const isGone = query.error?.reason === 'not_found';

  if (job && !isGone) return <JobDetail job={job} />;
  return (
    <Screen title={t('jobs.detail.title')} backTo="/home">
      {isGone ? (
        <EmptyState
          icon={Briefcase}
          title={t('jobs.detail.gone')}
          text={t('jobs.detail.goneText')}
          action={{
            label: t('jobs.detail.findOthers'),
            onPress: () => router.dismissTo('/search'),
          }}
        />
      ) : (
        <QueryView query={query} />
      )}
    </Screen>
  );
}
