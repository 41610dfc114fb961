import MessageCircle from 'lucide-react-native/icons/message-circle';
import { router } from 'expo-router';
import { PagedList, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { useGetConversationsInfiniteQuery } from '@/store/chatApi';
import { useUser } from '@/store/session';
import { ConversationRow } from './ConversationRow';

const FIRST_STEP = { seeker: '/search', employer: '/hr/applicants' };

export function MessagesScreen() {
  const t = useT();
  const { role } = useUser();
  const query = useGetConversationsInfiniteQuery();
  return (
    <Screen tab scroll={false} title={t('chat.list.title')}>
      <PagedList
        flush
        query={query}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        empty={{
          icon: MessageCircle,
          title: t('chat.list.empty'),
          text: t(`chat.${role}.emptyList`),
          action: {
            label: t(`chat.${role}.firstStep`),
            onPress: () => router.navigate(FIRST_STEP[role]),
          },
        }}
      />
    </Screen>
  );
}
