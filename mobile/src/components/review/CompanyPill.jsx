import { StatusPill } from '@/components/ui';
import { useT } from '@/locales';

const TONE_OF = {
  pending: 'warning',
  verified: 'success',
  rejected: 'danger',
  suspended: 'danger',
};

export function CompanyPill({ status }) {
  const t = useT();
  return <StatusPill tone={TONE_OF[status]} label={t(`review.statuses.${status}`)} />;
}
