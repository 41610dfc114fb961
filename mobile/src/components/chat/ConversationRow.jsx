import Lock from 'lucide-react-native/icons/lock';
import { router } from 'expo-router';
import { Pressable, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CompanyAvatar } from '@/components/jobs';
import { Avatar, Badge, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { selectChatDraft, selectOutboxEntries } from '@/store/outbox';
import { useUser } from '@/store/session';
import { colors } from '@/styles/colors';
import { useConversationText } from './useConversationText';

/** What the person has not yet got out comes before the last message. */
function usePreview({ id, lastMessage }) {
  const t = useT();
  const { textOf } = useConversationText();
  const draft = useSelector((state) => selectChatDraft(state, id));
  const unsent = useSelector((state) =>
    selectOutboxEntries(state).findLast(({ conversationId }) => conversationId === id),
  );
  if (unsent?.failure) return { mark: t('chat.marks.failed'), alarming: true, text: unsent.text };
  if (unsent) return { mark: t('chat.marks.pending'), text: unsent.text };
  if (draft) return { mark: t('chat.list.draft'), text: draft };
  return { text: lastMessage ? textOf(lastMessage) : t('chat.list.noMessages') };
}

export function ConversationRow({ conversation }) {
  const t = useT();
  const format = useFormat();
  const { titleOf } = useConversationText();
  const isSeeker = useUser().role === 'seeker';
  const { mark, alarming, text } = usePreview(conversation);
  const { id, job, lastMessageAt, unreadCount, readOnly } = conversation;
  return (
    <Pressable
      role="button"
      testID="conversation-row"
      className="flex-row gap-3 px-4 py-3 active:bg-ground"
      onPress={() => router.push(`/chat/${id}`)}
    >
      {isSeeker ? (
        <CompanyAvatar company={conversation.company} size={48} />
      ) : (
        <Avatar name={conversation.seekerName} size={48} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text numberOfLines={1} className="flex-1 text-base font-bold text-ink">
            {titleOf(conversation)}
          </Text>
          <Text className="text-xs text-muted">{format.timeOrDay(lastMessageAt)}</Text>
        </View>
        <Text numberOfLines={1} className="text-sm text-muted">
          {job.title} · {format.pay(job)}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text
            numberOfLines={1}
            className={`flex-1 text-sm ${unreadCount ? 'font-semibold text-ink' : 'text-body'}`}
          >
            {mark && (
              <Text className={`font-semibold ${alarming ? 'text-danger' : 'text-warning'}`}>
                [{mark}]{' '}
              </Text>
            )}
            {text}
          </Text>
          {readOnly && (
            <View role="img" aria-label={t('chat.readOnly.title')}>
              <Lock size={15} color={colors.muted} />
            </View>
          )}
          <Badge count={unreadCount} label={t('chat.list.unread', { count: unreadCount })} />
        </View>
      </View>
    </Pressable>
  );
}
