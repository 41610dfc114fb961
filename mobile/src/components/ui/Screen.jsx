import { useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack, Header } from './Header';
import { RevealContext, useRevealer } from './reveal';

const GROUNDS = { grey: 'bg-ground', white: 'bg-white', dark: 'bg-ink' };
const FILL = { flex: 1 };
// Leaves room under the focused input for its hint or error.
const KEYBOARD_GAP = 40;

function ScrollingBody({ footer, bottomInset, className, children }) {
  const { scrollRef, contentRef, reveal } = useRevealer();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        style={FILL}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
        bottomOffset={footerHeight + KEYBOARD_GAP}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} className={`grow ${className}`}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

export function Screen({
  title,
  subtitle,
  tab,
  back = !tab,
  backTo,
  onBack = () => goBack(backTo),
  actions,
  header,
  toolbar,
  footer,
  scroll = true,
  ground = 'grey',
  className = scroll ? 'gap-4 p-4' : '',
  children,
}) {
  const insets = useSafeAreaInsets();
  const bottomInset = tab ? 0 : insets.bottom;
  const pinned = footer ? (
    <View
      className={`gap-2 px-4 pt-3 ${ground === 'dark' ? 'bg-ink' : 'border-t border-hairline bg-white'}`}
      style={{ paddingBottom: bottomInset + 12 }}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View className={`flex-1 ${GROUNDS[ground]}`}>
      <Header
        title={title}
        subtitle={subtitle}
        large={tab}
        onBack={back ? onBack : undefined}
        actions={actions}
      >
        {header}
      </Header>
      {toolbar && <View className="border-b border-hairline bg-white">{toolbar}</View>}
      {scroll ? (
        <ScrollingBody footer={pinned} bottomInset={bottomInset} className={className}>
          {children}
        </ScrollingBody>
      ) : (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={FILL}>
          <View
            className={`flex-1 ${className}`}
            style={{ marginBottom: footer ? 0 : bottomInset }}
          >
            {children}
          </View>
          {pinned}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}
