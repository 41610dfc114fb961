import { Text, View } from 'react-native';
import { CompanyAvatar } from '@/components/jobs';
import { useFormat, VerifiedMark } from '@/components/ui';
import { useT } from '@/locales';

export function CompanySummary({ company }) {
  const t = useT();
  const format = useFormat();
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <CompanyAvatar company={company} size={48} />
        <View className="flex-1 items-start gap-1">
          <Text className="text-lg font-bold leading-6 text-ink">{company.name}</Text>
          {company.verified && <VerifiedMark />}
        </View>
      </View>
      <Text className="text-sm text-muted">
        {company.verified
          ? t('jobs.company.verifiedOn', { date: format.date(company.verifiedAt) })
          : t('jobs.company.unverified')}
      </Text>
    </View>
  );
}
