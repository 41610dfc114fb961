import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import { EmptyState } from '@/components/ui';
import { useT } from '@/locales';

export function NoCompany() {
  const t = useT();
  return (
    <EmptyState
      icon={Building}
      title={t('hiring.company.none.title')}
      text={t('hiring.company.none.text')}
      action={{ label: t('hiring.company.setUp'), onPress: () => router.push('/hr/company-form') }}
    />
  );
}
