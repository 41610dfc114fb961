import Phone from 'lucide-react-native/icons/phone';
import { Chip, ChipRow } from '@/components/ui';
import { useT } from '@/locales';
import { useChatEngine } from '@/store/chatEngine';
import { useUser } from '@/store/session';
import { useConversationActions } from './useConversationActions';

const TOPICS = {
  seeker: ['stillHiring', 'housing', 'hours', 'payday', 'interview'],
  employer: ['stillHiring', 'interview', 'start', 'housing', 'phone', 'filled'],
};

function SharePhoneChip({ conversation }) {
  const t = useT();
  const { sharePhone, unavailable } = useConversationActions(conversation);
  return (
    <Chip icon={Phone} label={t('chat.phone.share')} disabled={unavailable} onPress={sharePhone} />
  );
}

/** One tap sends the sentence. Those already said are left out. */
export function QuickReplies({ conversationId, conversation, rows }) {
  const t = useT();
  const engine = useChatEngine();
  const { role } = useUser();
  const said = new Set(rows.filter(({ own }) => own).map(({ message }) => message.text));
  const sentences = TOPICS[role].map((topic) => t(`chat.${role}.quick.${topic}`));
  const offersPhone = role === 'seeker' && conversation?.phoneShared === false;
  return (
    <ChipRow scroll className="-mx-4 -mb-1 -mt-2">
      {offersPhone && <SharePhoneChip conversation={conversation} />}
      {sentences
        .filter((text) => !said.has(text))
        .map((text) => (
          <Chip key={text} label={text} onPress={() => engine.send(conversationId, text)} />
        ))}
    </ChipRow>
  );
}
