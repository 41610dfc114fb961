import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Workplace } from '@/components/jobDetail/Workplace';
import { JobStatePill, JobTerms } from '@/components/jobs';
import { Button, Group, QueryView, Row, Screen, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useGetOwnJobQuery, useOwnCompany } from '@/store/hiringApi';
import { actionRows } from './actionRows';
import { JobStanding } from './JobStanding';
import { useJobActions } from './useJobActions';

export function OwnJobScreen() {
  const t = useT();
  const format = useFormat();
  const { id } = useLocalSearchParams();
  const query = useGetOwnJobQuery(id);
  const { currentData: company } = useOwnCompany();
  const actionsFor = useJobActions(company);
  const job = query.currentData;
  const owned = Boolean(job) && job.companyId === company?.id;
  const [first, ...others] = owned ? actionsFor(job) : [];
  const openApplicants = () =>
    router.dismissTo({ pathname: '/hr/applicants', params: { jobId: id } });

  return (
    <Screen
      title={t('hiring.jobs.one')}
      backTo="/hr/jobs"
      footer={
        first && (
          <Button
            icon={first.icon}
            label={first.label}
            disabled={first.disabled}
            onPress={first.onPress}
          />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <>
            <JobTerms
              job={job}
              note={t('hiring.jobs.updated', { time: format.dateTime(job.updatedAt) })}
              badge={
                <View className="gap-2">
                  <JobStatePill status={job.status} />
                  <JobStanding job={job} />
                </View>
              }
            />
            {owned && Boolean(job.publishedAt) && (
              <Group>
                <Row
                  icon={Users}
                  label={t('hiring.jobs.applicants', { count: job.applicantCount })}
                  value={
                    job.newApplicantCount > 0
                      ? t('hiring.jobs.newApplicants', { number: job.newApplicantCount })
                      : undefined
                  }
                  onPress={openApplicants}
                />
              </Group>
            )}
            {others.length > 0 && <Group>{actionRows(others)}</Group>}
            <Workplace job={{ nearStations: [], ...job }} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
