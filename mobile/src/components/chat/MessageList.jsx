import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, Platform, View } from 'react-native';
import { IconButton, Notice, useErrorText } from '@/components/ui';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';
import { MessageRow } from './MessageRow';

const KEEP_PLACE = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const AWAY_FROM_END = 160;
const keyOf = (row) => row.key;

function ListTop({ thread }) {
  const t = useT();
  const errorText = useErrorText();
  const { loaded, error, olderError, hasOlder, reload, loadOlder } = thread;
  const failure = loaded ? olderError : error;
  if (failure) {
    const action = { label: t('common.retry'), onPress: loaded ? loadOlder : reload };
    const texts = { title: t('chat.historyFailed'), text: errorText(failure) };
    return <Notice tone="warning" className="m-4" action={action} {...texts} />;
  }
  if (loaded && !hasOlder) return null;
  return <ActivityIndicator aria-label={t('kit.loading')} className="p-4" color={colors.ink} />;
}

export function MessageList({ thread, onReportFee }) {
  const t = useT();
  const list = useRef(null);
  const [away, setAway] = useState(false);
  const scrollToEnd = () => list.current?.scrollToEnd({ animated: false });

  // Whoever sends a message wants to see it, however far back they had scrolled.
  const last = thread.rows.at(-1);
  const lastOwnKey = last?.own ? last.key : null;
  useEffect(() => {
    if (lastOwnKey) scrollToEnd();
  }, [lastOwnKey]);

  function noteScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    setAway(contentSize.height - layoutMeasurement.height - contentOffset.y > AWAY_FROM_END);
  }

  return (
    // The keyboard and a growing composer shrink the list, which would hide its newest rows.
    <View className="flex-1" onLayout={() => !away && scrollToEnd()}>
      <FlashList
        ref={list}
        tabIndex={0}
        data={thread.rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => <MessageRow row={item} onReportFee={onReportFee} />}
        ListHeaderComponent={<ListTop thread={thread} />}
        maintainVisibleContentPosition={KEEP_PLACE}
        onStartReached={thread.olderError ? undefined : thread.loadOlder}
        onStartReachedThreshold={0.3}
        onScroll={noteScroll}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      />
      {away && (
        <IconButton
          icon={ArrowDown}
          label={t('chat.toLatest')}
          className="absolute bottom-3 right-3 border border-outline bg-white"
          onPress={scrollToEnd}
        />
      )}
    </View>
  );
}
