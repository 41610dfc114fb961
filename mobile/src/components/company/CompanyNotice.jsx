import { Notice } from '@/components/ui';
import { useT } from '@/locales';

const TONES = { pending: 'warning', rejected: 'danger', suspended: 'danger' };

export const reviewerReason = (company) =>
  ({ rejected: company.rejectReason, suspended: company.suspendReason })[company.status];

/** Why the company cannot recruit yet. A verified company gets nothing. */
export function CompanyNotice({ company, ...notice }) {
  const t = useT();
  const tone = TONES[company.status];
  if (!tone) return null;
  return (
    <Notice
      tone={tone}
      title={t(`hiring.status.${company.status}.title`)}
      text={reviewerReason(company) ?? t('hiring.status.jobsWait')}
      {...notice}
    />
  );
}
