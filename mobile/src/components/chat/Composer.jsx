import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef } from 'react';
import { Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { countCharacters, LIMITS } from '@domain/limits.js';
import { messageText } from '@domain/schemas/chat.js';
import { describeIssue } from '@domain/schemas/problems.js';
import { IconButton } from '@/components/ui';
import { useLanguage, useT } from '@/locales';
import { useChatEngine } from '@/store/chatEngine';
import { chatDraftChanged, selectChatDraft } from '@/store/outbox';
import { colors } from '@/styles/colors';
import { ComposerInput } from './ComposerInput';

export function Composer({ conversationId }) {
  const t = useT();
  const language = useLanguage();
  const dispatch = useDispatch();
  const engine = useChatEngine();
  const input = useRef(null);
  const draft = useSelector((state) => selectChatDraft(state, conversationId));
  const setDraft = (text) => dispatch(chatDraftChanged({ conversationId, text }));

  const { data: text, error } = messageText.safeParse(draft, { reportInput: true });
  const issue = error?.issues.find(({ code }) => code !== 'too_small');

  function send() {
    if (!text) return;
    engine.send(conversationId, text);
    setDraft('');
    input.current.focus();
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-end gap-2">
        <ComposerInput
          ref={input}
          multiline
          aria-label={t('chat.composer')}
          aria-invalid={Boolean(issue)}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.muted}
          value={draft}
          onChangeText={setDraft}
          onSend={send}
          className={`max-h-32 min-h-11 min-w-0 flex-1 rounded-2xl border px-3.5 py-2.5 text-[16px] leading-[22px] text-ink web:outline-none ${issue ? 'border-danger' : 'border-outline focus:border-ink'}`}
        />
        <IconButton
          onDark
          icon={ArrowUp}
          label={t('chat.send')}
          className="bg-ink"
          disabled={!text}
          onPress={send}
        />
      </View>
      {issue && (
        <Text role="alert" className="px-1 text-sm text-danger">
          {describeIssue(issue, language)} {countCharacters(draft)}/{LIMITS.message}
        </Text>
      )}
    </View>
  );
}
