import { router, useLocalSearchParams } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';
import { noneWithStatus, StatusFilter } from '@/components/applications/StatusFilter';
import { Chip, ChipRow, PagedList, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { useGetApplicantsInfiniteQuery } from '@/store/applicationsApi';
import { useGetJobQuery } from '@/store/jobsApi';
import { useUser } from '@/store/session';
import { ApplicantRow } from './ApplicantRow';
import { CompanyGate } from './CompanyGate';
import { JobPicker } from './JobPicker';

function JobFilter({ jobId }) {
  const t = useT();
  const [picking, setPicking] = useState(false);
  const { currentData: job } = useGetJobQuery(jobId, { skip: !jobId });
  const allJobs = t('applications.applicants.allJobs');
  return (
    <ChipRow>
      <Chip
        dropdown
        icon={Briefcase}
        label={jobId ? (job?.title ?? t('applications.applicants.oneJob')) : allJobs}
        onPress={() => setPicking(true)}
      />
      <JobPicker
        open={picking}
        title={t('applications.applicants.chooseJob')}
        anyLabel={allJobs}
        onPick={(picked) => router.setParams({ jobId: picked?.id })}
        onClose={() => setPicking(false)}
      />
    </ChipRow>
  );
}

export function ApplicantsScreen() {
  const t = useT();
  const { onboarded } = useUser();
  const jobId = useLocalSearchParams().jobId || undefined;
  const [status, setStatus] = useState();
  const query = useGetApplicantsInfiniteQuery({ jobId, status });
  const noneYet = {
    title: t('applications.applicants.empty.title'),
    text: t('applications.applicants.empty.text'),
    action: {
      label: t('applications.applicants.empty.action'),
      onPress: () => router.navigate('/hr/talent'),
    },
  };
  return (
    <Screen
      tab
      scroll={false}
      title={t('applications.applicants.title')}
      header={onboarded && <JobFilter jobId={jobId} />}
      toolbar={onboarded && <StatusFilter value={status} onChange={setStatus} />}
    >
      <CompanyGate query={query}>
        <PagedList
          key={`${jobId} ${status}`}
          query={query}
          renderItem={(application) => <ApplicantRow application={application} />}
          empty={status ? noneWithStatus(t, () => setStatus(undefined)) : noneYet}
        />
      </CompanyGate>
    </Screen>
  );
}
