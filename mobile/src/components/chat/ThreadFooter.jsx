import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import { Text } from 'react-native';
import { Notice, useErrorText } from '@/components/ui';
import { useT } from '@/locales';
import { Composer } from './Composer';
import { QuickReplies } from './QuickReplies';
import { useConversationActions } from './useConversationActions';

function ReadOnlyNotice({ conversation }) {
  const t = useT();
  const { unblock, unavailable } = useConversationActions(conversation);
  const { readOnlyReason, blockedByMe } = conversation;
  const ownBlock = readOnlyReason === 'blocked' && blockedByMe;
  return (
    <Notice
      tone="neutral"
      icon={Lock}
      title={t('chat.readOnly.title')}
      text={t(`chat.readOnly.${ownBlock ? 'ownBlock' : readOnlyReason}`)}
      action={ownBlock && { label: t('chat.block.lift'), disabled: unavailable, onPress: unblock }}
    />
  );
}

/** The composer, or why there is none. Offline, `conversation` may be unknown and writing goes on. */
export function ThreadFooter({ conversationId, conversation, rows }) {
  const t = useT();
  const errorText = useErrorText();
  const { readOnly, messagesLeft } = conversation ?? {};
  if (readOnly) return <ReadOnlyNotice conversation={conversation} />;
  if (messagesLeft === 0) {
    return (
      <Notice tone="neutral" icon={Hourglass} text={errorText({ reason: 'awaiting_reply' })} />
    );
  }
  return (
    <>
      <QuickReplies conversationId={conversationId} conversation={conversation} rows={rows} />
      <Composer conversationId={conversationId} />
      {messagesLeft > 0 && (
        <Text className="px-1 text-xs text-muted">
          {t('chat.messagesLeft', { count: messagesLeft })}
        </Text>
      )}
    </>
  );
}
