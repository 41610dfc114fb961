import { Text, View } from 'react-native';
import { useT } from '@/locales';
import { TONES } from './tones';

function Version({ tone, caption, text }) {
  const t = useT();
  return (
    <View className={`flex-row gap-2 rounded-xl px-3 py-2 ${TONES[tone].ground}`}>
      <Text className={`min-w-11 text-xs font-semibold leading-5 ${TONES[tone].text}`}>
        {caption}
      </Text>
      <Text className="flex-1 text-sm text-ink">{text || t('kit.none')}</Text>
    </View>
  );
}

export function ChangeList({ changes }) {
  const t = useT();
  return (
    <View className="gap-3">
      {changes.map(({ label, before, after }) => (
        <View key={label} className="gap-1">
          <Text className="text-sm font-semibold text-ink">{label}</Text>
          <Version tone="neutral" caption={t('kit.before')} text={before} />
          <Version tone="warning" caption={t('kit.after')} text={after} />
        </View>
      ))}
    </View>
  );
}
