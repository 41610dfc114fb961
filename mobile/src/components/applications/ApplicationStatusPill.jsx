import { StatusPill } from '@/components/ui';
import { useT } from '@/locales';
import { useUser } from '@/store/session';

const TONE_OF = { viewed: 'info', interview: 'warning', hired: 'success', declined: 'danger' };

/** What a seeker knows as "Sent" is "New" to the employer. */
export function useStatusName() {
  const t = useT();
  const isEmployer = useUser().role === 'employer';
  return (status) => t(`applications.status.${isEmployer && status === 'sent' ? 'new' : status}`);
}

export function ApplicationStatusPill({ status }) {
  const statusName = useStatusName();
  return <StatusPill tone={TONE_OF[status]} label={statusName(status)} />;
}
