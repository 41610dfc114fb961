import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { use, useImperativeHandle, useRef } from 'react';
import { Pressable, Text, View } from 'react-native';
import { RevealContext } from '@/components/ui/reveal';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';

export const boxClass = (invalid, focused) => {
  const border = focused ? 'border-ink' : 'border-outline';
  return `min-h-[52px] rounded-2xl border bg-white ${invalid ? 'border-danger' : border}`;
};

/** Label, hint and error around a control. Given the form's `field.ref`, an error scrolls here. */
export function FieldFrame({
  label,
  optional,
  hint,
  warning,
  error,
  counter,
  ref,
  onReveal,
  className = '',
  children,
}) {
  const t = useT();
  const frame = useRef(null);
  const reveal = use(RevealContext);
  useImperativeHandle(ref, () => ({
    focus() {
      onReveal?.();
      if (frame.current) reveal(frame.current);
    },
  }));
  const note = error || warning || hint;
  const calmColor = warning ? 'text-warning' : 'text-muted';
  return (
    <View ref={frame} collapsable={false} className={`gap-1.5 ${className}`}>
      {Boolean(label) && (
        <Text className="text-base font-semibold text-ink">
          {label}
          {optional && (
            <Text className="text-sm font-normal text-muted">{`  ${t('kit.optional')}`}</Text>
          )}
        </Text>
      )}
      {children}
      {Boolean(note || counter) && (
        <View className="flex-row gap-3 px-1">
          <Text
            role={error ? 'alert' : undefined}
            className={`flex-1 text-sm ${error ? 'text-danger' : calmColor}`}
          >
            {note}
          </Text>
          {Boolean(counter) && <Text className="text-sm text-muted">{counter}</Text>}
        </View>
      )}
    </View>
  );
}

/** Looks like an input, and opens a sheet to choose from. */
export function ChoiceBox({ label, text, placeholder, invalid, disabled, onPress }) {
  const t = useT();
  const shown = text || placeholder || t('kit.choose');
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      disabled={Boolean(disabled)}
      onPress={onPress}
      className={`flex-row items-center gap-2 px-4 py-2 active:opacity-60 ${boxClass(invalid)} ${disabled ? 'opacity-50' : ''}`}
    >
      <Text className={`flex-1 text-base ${text ? 'text-ink' : 'text-muted'}`}>{shown}</Text>
      <ChevronDown size={20} color={colors.muted} />
    </Pressable>
  );
}
