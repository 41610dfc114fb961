import Briefcase from 'lucide-react-native/icons/briefcase';
import { PagedList, Row, Sheet, useFormat } from '@/components/ui';
import { dotted } from '@/components/resume/useResumeText';
import { useT } from '@/locales';
import { useGetOwnJobsInfiniteQuery } from '@/store/hiringApi';

function JobChoices({ status, anyLabel, emptyText, onPick }) {
  const t = useT();
  const format = useFormat();
  const query = useGetOwnJobsInfiniteQuery({ status });
  return (
    <PagedList
      flush
      refreshable={false}
      query={query}
      header={
        anyLabel && (
          <Row icon={Briefcase} label={anyLabel} chevron={false} onPress={() => onPick(null)} />
        )
      }
      renderItem={(job) => (
        <Row
          label={job.title}
          hint={dotted([job.district || job.city, format.pay(job)])}
          value={t(`kit.job.states.${job.status}`)}
          chevron={false}
          onPress={() => onPick(job)}
        />
      )}
      empty={{ icon: Briefcase, title: t('applications.applicants.noJobs'), text: emptyText }}
    />
  );
}

/** A sheet of the company's jobs, or of those with one `status`. `anyLabel` adds a row for null. */
export function JobPicker({ open, title, onClose, onPick, ...choices }) {
  function pick(job) {
    onClose();
    onPick(job);
  }
  return (
    <Sheet tall scroll={false} open={open} title={title} onClose={onClose}>
      <JobChoices {...choices} onPick={pick} />
    </Sheet>
  );
}
