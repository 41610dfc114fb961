import { Text, View } from 'react-native';
import { useFormat } from '@/components/ui';
import { useT } from '@/locales';

export function PayText({ job, large, estimate = large }) {
  const t = useT();
  const format = useFormat();
  return (
    <View className="max-w-full">
      <Text className={`font-bold text-pay ${large ? 'text-2xl' : 'text-[15px] leading-6'}`}>
        {format.pay(job)}
      </Text>
      {estimate && job.payUnit !== 'month' && (
        <Text className="text-sm text-muted">
          {t('kit.job.estimate', { pay: format.monthlyPay(job) })}
        </Text>
      )}
    </View>
  );
}
