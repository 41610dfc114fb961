import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import { useUnreadTotal } from '@/components/chat/useUnreadTotal';
import { RoleTabs } from '@/components/shell/RoleTabs';
import { useT } from '@/locales';

export default function SeekerTabs() {
  const t = useT();
  const unread = useUnreadTotal();
  return (
    <RoleTabs
      tabs={[
        { name: 'home', title: t('common.tabs.home'), icon: House },
        { name: 'search', title: t('common.tabs.search'), icon: Search },
        { name: 'sent', title: t('common.tabs.applications'), icon: Send },
        { name: 'messages', title: t('common.tabs.messages'), icon: MessageCircle, unread },
        { name: 'me', title: t('common.tabs.me'), icon: UserRound },
      ]}
    />
  );
}
