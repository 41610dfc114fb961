import { StatusPill } from '@/components/ui';
import { useT } from '@/locales';

const TONE_OF = {
  open: 'success',
  live: 'success',
  pending: 'warning',
  in_review: 'warning',
  rejected: 'danger',
  removed: 'danger',
};

/** Takes the `state` that a seeker sees, or the `status` that the owner and reviewers see. */
export function JobStatePill({ state, status }) {
  const t = useT();
  const key = state ?? status;
  return <StatusPill tone={TONE_OF[key]} label={t(`kit.job.states.${key}`)} />;
}
