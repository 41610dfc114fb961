import { Text, View } from 'react-native';
import { useFormat } from '@/components/ui';
import { useT } from '@/locales';

/** The newest step first. */
export function Timeline({ steps }) {
  const t = useT();
  const format = useFormat();
  return (
    <View role="list" aria-label={t('applications.progress')}>
      {[...steps].reverse().map(({ status, at }, index) => {
        const newest = index === 0;
        const oldest = index === steps.length - 1;
        return (
          <View key={status} role="listitem" className="flex-row gap-3">
            <View className="w-3 items-center pt-1.5">
              <View className={`h-3 w-3 rounded-full ${newest ? 'bg-ink' : 'bg-on-ink'}`} />
              {!oldest && <View className="-mb-1.5 w-0.5 flex-1 bg-hairline" />}
            </View>
            <View className={`flex-1 ${oldest ? '' : 'pb-4'}`}>
              <Text className={`text-base ${newest ? 'font-bold text-ink' : 'text-body'}`}>
                {t(`applications.steps.${status}`)}
              </Text>
              <Text className="text-sm text-muted">{format.dateTime(at)}</Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
