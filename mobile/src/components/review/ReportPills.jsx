import { StatusPill } from '@/components/ui';
import { useT } from '@/locales';

export function ReportPills({ report: { reason, status, openReportCount } }) {
  const t = useT();
  return (
    <>
      <StatusPill tone="danger" label={t(`jobs.report.reasons.${reason}`)} />
      {status !== 'open' && <StatusPill label={t(`review.reports.${status}`)} />}
      {openReportCount > 1 && (
        <StatusPill tone="warning" label={t('review.reports.onJob', { number: openReportCount })} />
      )}
    </>
  );
}
