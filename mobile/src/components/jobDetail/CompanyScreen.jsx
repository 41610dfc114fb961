import { useLocalSearchParams } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { JobCard } from '@/components/search/JobCard';
import { Card, DetailRow, PagedList, QueryView, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { useGetCompanyJobsInfiniteQuery, useGetCompanyProfileQuery } from '@/store/jobsApi';
import { CompanySummary } from './CompanySummary';

export function CompanyScreen() {
  const t = useT();
  const { id } = useLocalSearchParams();
  const profile = useGetCompanyProfileQuery(id);
  const jobs = useGetCompanyJobsInfiniteQuery(id);

  return (
    <Screen scroll={false} title={t('jobs.company.title')} backTo="/search">
      <QueryView query={profile}>
        {(company) => (
          <PagedList
            query={jobs}
            header={
              <Card className="mx-3 mt-3 gap-3">
                <CompanySummary company={company} />
                <DetailRow label={t('jobs.company.address')} value={company.address} />
                <DetailRow label={t('jobs.company.contact')} value={company.contactRole} />
              </Card>
            }
            summary={
              company.openJobCount > 0 && t('jobs.company.jobs', { count: company.openJobCount })
            }
            renderItem={(job) => <JobCard showCity job={job} />}
            empty={{ icon: Briefcase, title: t('jobs.company.noJobs') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
