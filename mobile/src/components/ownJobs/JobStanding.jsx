import { Text } from 'react-native';
import { Notice } from '@/components/ui';
import { useT } from '@/locales';

/** What the job's status means for seekers, or why a reviewer turned it down. */
export function JobStanding({ job }) {
  const t = useT();
  if (job.rejectReason && job.status !== 'closed') {
    return <Notice tone="danger" title={t('hiring.reason')} text={job.rejectReason} />;
  }
  const waitsForCompany =
    !job.company.verified && ['pending', 'live', 'paused'].includes(job.status);
  return (
    <Text className="text-sm text-muted">
      {t(`hiring.meaning.${waitsForCompany ? 'companyFirst' : job.status}`)}
    </Text>
  );
}
