import Briefcase from 'lucide-react-native/icons/briefcase';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useUnreadTotal } from '@/components/chat/useUnreadTotal';
import { RoleTabs } from '@/components/shell/RoleTabs';
import { useT } from '@/locales';

export default function EmployerTabs() {
  const t = useT();
  const unread = useUnreadTotal();
  return (
    <RoleTabs
      tabs={[
        { name: 'jobs', title: t('common.tabs.jobs'), icon: Briefcase },
        { name: 'applicants', title: t('common.tabs.applicants'), icon: Inbox },
        { name: 'talent', title: t('common.tabs.talent'), icon: UserRoundSearch },
        { name: 'messages', title: t('common.tabs.messages'), icon: MessageCircle, unread },
        { name: 'me', title: t('common.tabs.me'), icon: UserRound },
      ]}
    />
  );
}
