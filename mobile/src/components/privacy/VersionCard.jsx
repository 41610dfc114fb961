import { Card, DetailRow, useFormat } from '@/components/ui';
import { useT } from '@/locales';

export function VersionCard({ lists: { version, publishedAt, operator }, acceptedAt }) {
  const t = useT();
  const format = useFormat();
  return (
    <Card className="py-2.5">
      <DetailRow label={t('privacy.version')} value={`${version} · ${format.date(publishedAt)}`} />
      {/* Only a demo can run without naming its operator. */}
      <DetailRow label={t('privacy.operator')} value={operator.name ?? t('privacy.demoOperator')} />
      <DetailRow
        label={t('privacy.contact')}
        value={operator.contact ?? t('privacy.demoContact')}
      />
      {acceptedAt && (
        <DetailRow label={t('privacy.accepted')} value={format.dateTime(acceptedAt)} />
      )}
    </Card>
  );
}
