import { Text, View } from 'react-native';
import { useT } from '@/locales';
import { dotted } from './useResumeText';

export function ExperienceEntry({ entry, className }) {
  const t = useT();
  const years = entry.years ? t('resume.years', { count: entry.years }) : t('resume.underAYear');
  return (
    <View className={className}>
      <Text className="text-base font-semibold text-ink">{entry.title}</Text>
      <Text className="text-sm text-muted">{dotted([entry.company, years])}</Text>
    </View>
  );
}
