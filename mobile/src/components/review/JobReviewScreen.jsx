import Building from 'lucide-react-native/icons/building';
import { router } from 'expo-router';
import { JobStatePill, JobTerms, useJobChanges } from '@/components/jobs';
import { Group, Notice, Row } from '@/components/ui';
import { useT } from '@/locales';
import { ApprovalScreen } from './ApprovalScreen';
import { FlagNotices, markFlagged } from './Flags';
import { ItemLoader } from './ItemScreen';
import { detourPath } from './paths';
import { PlaceCard } from './PlaceCard';

function JobReview({ item: job }) {
  const t = useT();
  const { changes } = useJobChanges();
  const verified = job.companyStatus === 'verified';
  const openCompany = () => router.push(detourPath('companies', job.companyId));
  const marked = (field) => markFlagged(job.flags, field, job[field]);
  return (
    <ApprovalScreen
      kind="jobs"
      item={job}
      compare={changes}
      canApprove={verified}
      lead={
        <>
          {!verified && job.status === 'pending' && (
            <Notice
              tone="warning"
              title={t('review.job.unverified')}
              text={t(`review.job.blockedBy.${job.companyStatus}`)}
              action={{ label: t('review.job.openCompany'), onPress: openCompany }}
            />
          )}
          {job.status === 'rejected' && (
            <Notice tone="neutral" title={t('review.rejectedFor')} text={job.rejectReason} />
          )}
          <FlagNotices flags={job.flags} />
        </>
      }
      main={<JobTerms job={job} badge={<JobStatePill status={job.status} />} renderText={marked} />}
      rest={
        <>
          <Group>
            <Row
              icon={Building}
              label={job.company.name}
              hint={t(`review.statuses.${job.companyStatus}`)}
              onPress={openCompany}
            />
          </Group>
          <PlaceCard place={job}>
            {job.city} {marked('district')} {marked('address')}
          </PlaceCard>
        </>
      }
    />
  );
}

export const JobReviewScreen = () => <ItemLoader kind="jobs" content={JobReview} />;
