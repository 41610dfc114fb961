import Building from 'lucide-react-native/icons/building';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import { RoleTabs } from '@/components/shell/RoleTabs';
import { useT } from '@/locales';

export default function ReviewerTabs() {
  const t = useT();
  return (
    <RoleTabs
      tabs={[
        { name: 'queue', title: t('common.tabs.queue'), icon: ClipboardCheck },
        { name: 'reports', title: t('common.tabs.reports'), icon: Flag },
        { name: 'companies', title: t('common.tabs.companies'), icon: Building },
        { name: 'me', title: t('common.tabs.me'), icon: UserRound },
      ]}
    />
  );
}
