import { BottomSheetModal, BottomSheetView } from '@gorhom/bottom-sheet';
import { usePathname } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/locales';
import { IconButton } from './Button';
import { useConfirmDiscard } from './confirm';
import { RevealContext, useRevealer } from './reveal';
import { useCloseKey } from './useCloseKey';

const TOP_GAP = 72;
const MOTION = { duration: 220 };

function Scrim({ animatedIndex, onPress }) {
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fade]}>
      <Pressable tabIndex={-1} className="flex-1 bg-black/50" onPress={onPress} />
    </Animated.View>
  );
}

// The library's own handle and background announce themselves as sliders, in English.
const Handle = () => (
  <View className="items-center pb-2 pt-3">
    <View className="h-1 w-10 rounded-full bg-on-ink" />
  </View>
);
const Backing = () => <View className="absolute inset-0 rounded-t-3xl bg-white" />;

function ScrollingContent({ keyboardOpen, className, children }) {
  const { scrollRef, contentRef, reveal } = useRevealer();
  // The keyboard shrinks this view, and iOS would leave the input below its new edge.
  function keepInputInView() {
    const input = keyboardOpen && TextInput.State.currentlyFocusedInput();
    if (input) reveal(input);
  }
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={keepInputInView}
    >
      <View ref={contentRef} collapsable={false} className={className}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

function Panel({
  title,
  onClose,
  header,
  footer,
  tall,
  scroll = true,
  className = scroll ? 'gap-4 px-4 pb-4' : '',
  children,
}) {
  const t = useT();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const maxHeight = useWindowDimensions().height - insets.top - TOP_GAP;
  const panel = useRef(null);
  useEffect(() => panel.current.focus({ preventScroll: true }), []);
  return (
    <View
      ref={panel}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      className="web:outline-none"
      style={{
        maxHeight,
        height: tall ? maxHeight : undefined,
        paddingBottom: Math.max(insets.bottom, keyboardHeight),
      }}
    >
      <View className="flex-row items-center pb-2 pl-4 pr-2">
        <Text role="heading" aria-level={2} className="flex-1 text-xl font-bold text-ink">
          {title}
        </Text>
        <IconButton icon={X} label={t('kit.close')} onPress={onClose} />
      </View>
      {header}
      {scroll ? (
        <ScrollingContent keyboardOpen={keyboardHeight > 0} className={className}>
          {children}
        </ScrollingContent>
      ) : (
        <View className={`${tall ? 'flex-1' : 'shrink'} ${className}`}>{children}</View>
      )}
      {footer && <View className="gap-2 border-t border-hairline px-4 py-3">{footer}</View>}
    </View>
  );
}

/** The library shows the last content while it slides away, when nothing may reach that any more. */
function UntilClosed({ ref, children }) {
  const [closed, setClosed] = useState(false);
  useImperativeHandle(ref, () => ({ close: () => setClosed(true) }), []);
  return (
    <View aria-hidden={closed} inert={closed} style={{ pointerEvents: closed ? 'none' : 'auto' }}>
      {children}
    </View>
  );
}

function OpenSheet({ onClose, dirty, ...content }) {
  const modal = useRef(null);
  const shown = useRef(null);
  useLayoutEffect(() => () => shown.current?.close(), []);
  const confirmDiscard = useConfirmDiscard();
  async function requestClose() {
    if (!dirty || (await confirmDiscard())) onClose();
  }
  useCloseKey(requestClose);

  // Emptied on unmount: the library reports a dismissal after its closing animation, by which time
  // the same sheet may have been opened again.
  const latest = useRef(null);
  useEffect(() => {
    latest.current = { requestClose, onClose };
    return () => {
      latest.current = null;
    };
  });
  useEffect(() => {
    Keyboard.dismiss();
    modal.current.present();
  }, []);
  // A toast or a notification can open another screen underneath.
  const path = usePathname();
  const [openedAt] = useState(path);
  useEffect(() => {
    if (path !== openedAt) latest.current.requestClose();
  }, [path, openedAt]);
  const renderScrim = useCallback(
    ({ animatedIndex }) => (
      <Scrim animatedIndex={animatedIndex} onPress={() => latest.current?.requestClose()} />
    ),
    [],
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      stackBehavior="push"
      animationConfigs={MOTION}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose={!dirty}
      backdropComponent={renderScrim}
      backgroundComponent={Backing}
      handleComponent={Handle}
      onDismiss={() => latest.current?.onClose()}
    >
      <BottomSheetView>
        <UntilClosed ref={shown}>
          <Panel {...content} onClose={requestClose} />
        </UntilClosed>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

export function Sheet({ open, ...props }) {
  return open ? <OpenSheet {...props} /> : null;
}
