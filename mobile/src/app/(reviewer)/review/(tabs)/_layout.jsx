import Building from 'lucide-react-native/icons/building';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import { RoleTabs } from '@/components/shell/RoleTabs';
import { useT } from '@/locales';
import { useWaitingCounts } from '@/store/reviewApi';

export default function ReviewerTabs() {
  const t = useT();
  const counts = useWaitingCounts();
  const inQueue = counts && counts.companies + counts.jobs;
  return (
    <RoleTabs
      tabs={[
        { name: 'queue', title: t('common.tabs.queue'), icon: ClipboardCheck, unread: inQueue },
        { name: 'reports', title: t('common.tabs.reports'), icon: Flag, unread: counts?.reports },
        { name: 'companies', title: t('common.tabs.companies'), icon: Building },
        { name: 'me', title: t('common.tabs.me'), icon: UserRound },
      ]}
    />
  );
}
