import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';
import { IconButton } from './Button';
import { useComposition } from './useComposition';
import { useLatest } from './useLatest';

const PAUSE_MS = 300;

/** Keeps the typed text itself, and reports it trimmed once typing pauses. */
export function SearchPill({
  value,
  onChange,
  onSubmit,
  label,
  placeholder = label,
  left,
  className = '',
  ...rest
}) {
  const t = useT();
  const input = useRef(null);
  const composing = useComposition(input);
  const [text, setText] = useState(value);
  const [agreed, setAgreed] = useState(value);
  const [seen, setSeen] = useState(value);

  // Only a value set from outside replaces the text; the echo of our own report must not.
  if (value !== seen) {
    setSeen(value);
    setAgreed(value);
    if (value !== agreed) setText(value);
  }
  function report(typed) {
    setAgreed(typed.trim());
    if (typed.trim() !== value) onChange(typed.trim());
  }
  const reportAfterPause = useLatest(report);
  useEffect(() => {
    if (composing) return undefined;
    const timer = setTimeout(() => reportAfterPause(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, composing, reportAfterPause]);

  return (
    <View className={`min-h-11 flex-row items-center rounded-full bg-fill pl-4 ${className}`}>
      {left}
      <Search size={18} color={colors.muted} />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => {
          report(text);
          onSubmit?.(text.trim());
        }}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-11 min-w-0 flex-1 px-2 py-0 text-[16px] text-ink web:outline-none"
        {...rest}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          size={18}
          color={colors.muted}
          label={t('kit.clear')}
          onPress={() => {
            setText('');
            report('');
          }}
        />
      )}
    </View>
  );
}
