import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { memo } from 'react';
import { Linking, Text, View } from 'react-native';
import { Button, Notice, toast, useErrorText, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useChatEngine } from '@/store/chatEngine';
import { colors } from '@/styles/colors';
import { useConversationText } from './useConversationText';

const MARKS = {
  pending: { icon: Clock, color: colors.muted },
  sent: { icon: Check, color: colors.muted },
  read: { icon: CheckCheck, color: colors.link },
  failed: { icon: CircleAlert, color: colors.danger },
};

function DayDivider({ at }) {
  const t = useT();
  const format = useFormat();
  const recent = (isToday(at) && t('chat.today')) || (isYesterday(at) && t('chat.yesterday'));
  return (
    <View className="w-full flex-row items-center gap-3 pb-2 pt-3">
      <View className="h-px flex-1 bg-hairline" />
      <Text className="text-xs font-medium text-muted">{recent || format.day(at)}</Text>
      <View className="h-px flex-1 bg-hairline" />
    </View>
  );
}

function Stamp({ at, mark }) {
  const t = useT();
  const format = useFormat();
  const { icon: Icon, color } = MARKS[mark] ?? {};
  return (
    <View className="flex-row items-center gap-1 px-1 pb-1.5">
      <Text className="pr-0.5 text-xs text-muted">{format.time(at)}</Text>
      {Icon && <Icon size={13} color={color} />}
      {Icon && (
        <Text className="text-xs" style={{ color }}>
          {t(`chat.marks.${mark}`)}
        </Text>
      )}
    </View>
  );
}

function Failure({ entry }) {
  const t = useT();
  const errorText = useErrorText();
  const engine = useChatEngine();
  return (
    <View className="max-w-[82%] items-end">
      <Text role="alert" className="px-1 text-right text-xs text-danger">
        {errorText({ reason: entry.failure })}
      </Text>
      <View className="flex-row">
        <Button
          small
          variant="text-danger"
          label={t('chat.discard')}
          onPress={() => engine.discard(entry)}
        />
        <Button
          small
          variant="text"
          label={t('common.retry')}
          onPress={() => engine.retry(entry)}
        />
      </View>
    </View>
  );
}

function CallButton({ number }) {
  const t = useT();
  const call = () =>
    Linking.openURL(`tel:${number}`).catch(() => toast.error(t('chat.phone.cannotCall')));
  return <Button small variant="white" icon={Phone} label={t('chat.phone.call')} onPress={call} />;
}

/** `onReportFee` is given to seekers only, since the warning is meant for them. */
export const MessageRow = memo(function MessageRow({ row, onReportFee }) {
  const t = useT();
  const { textOf } = useConversationText();
  const { message, own, at, mark, startsDay, endsRun } = row;
  const erased = message.text === '';
  const asksForFee = message.flags?.some(({ kind }) => kind === 'fee');
  return (
    <View testID="message" className={`gap-1 px-4 pb-1 ${own ? 'items-end' : 'items-start'}`}>
      {startsDay && <DayDivider at={at} />}
      <View
        className={`max-w-[82%] gap-1 rounded-2xl px-3.5 py-2.5 ${own ? 'bg-ink' : 'rounded-tl-none bg-fill'}`}
      >
        <Text
          selectable
          testID="message-text"
          className={`text-base ${own ? 'text-white' : 'text-ink'} ${erased ? 'italic' : ''}`}
        >
          {textOf(message)}
        </Text>
        {message.kind === 'phone' && !own && !erased && <CallButton number={message.text} />}
      </View>
      {endsRun && <Stamp at={at} mark={mark} />}
      {mark === 'failed' && <Failure entry={message} />}
      {asksForFee && onReportFee && (
        <Notice
          tone="warning"
          className="mb-2 w-full"
          title={t('chat.fee.title')}
          text={t('chat.fee.text')}
          action={{ label: t('chat.report'), onPress: onReportFee }}
        />
      )}
    </View>
  );
});
