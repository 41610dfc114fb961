import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { PagedList, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { useGetSavedJobsInfiniteQuery } from '@/store/jobsApi';
import { JobCard } from './JobCard';

export function SavedJobsScreen() {
  const t = useT();
  const query = useGetSavedJobsInfiniteQuery();
  return (
    <Screen scroll={false} title={t('jobs.saved.title')} backTo="/me">
      <PagedList
        query={query}
        renderItem={(job) => <JobCard showCity job={job} />}
        empty={{
          icon: Bookmark,
          title: t('jobs.saved.empty'),
          text: t('jobs.saved.emptyText'),
          action: { label: t('jobs.saved.find'), onPress: () => router.dismissTo('/search') },
        }}
      />
    </Screen>
  );
}
