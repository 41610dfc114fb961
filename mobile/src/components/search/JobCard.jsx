import { router } from 'expo-router';
import { memo } from 'react';
import { SendResumeButton } from '@/components/applications/SendResumeButton';
import { JobRow } from '@/components/jobs';

/** A row that opens its job, and sends the résumé in one tap while the job is open. */
export const JobCard = memo(function JobCard({ job, showCity, onOpen }) {
  function open() {
    onOpen?.();
    router.push(`/job/${job.id}`);
  }
  const isOpen = (job.state ?? 'open') === 'open';
  return (
    <JobRow
      job={job}
      showCity={showCity}
      onPress={open}
      action={isOpen && <SendResumeButton compact job={job} />}
    />
  );
});
