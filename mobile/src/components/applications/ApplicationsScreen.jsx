import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { PagedList, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { useGetApplicationsInfiniteQuery } from '@/store/applicationsApi';
import { ApplicationRow } from './ApplicationRow';
import { noneWithStatus, StatusFilter } from './StatusFilter';

export function ApplicationsScreen() {
  const t = useT();
  const [status, setStatus] = useState();
  const query = useGetApplicationsInfiniteQuery({ status });
  const noneYet = {
    icon: Send,
    title: t('applications.empty.title'),
    text: t('applications.empty.text'),
    action: { label: t('applications.empty.action'), onPress: () => router.navigate('/search') },
  };
  return (
    <Screen
      tab
      scroll={false}
      title={t('applications.title')}
      toolbar={<StatusFilter value={status} onChange={setStatus} />}
    >
      <PagedList
        key={status}
        query={query}
        renderItem={(application) => <ApplicationRow application={application} />}
        empty={status ? noneWithStatus(t, () => setStatus(undefined)) : noneYet}
      />
    </Screen>
  );
}
