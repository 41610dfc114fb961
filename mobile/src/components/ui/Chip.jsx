import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';

// In a browser an icon would give way to a long label.
const KEEP_SIZE = { flexShrink: 0 };

export function Chip({
  label,
  selected,
  role = 'button',
  icon: Icon,
  dropdown,
  onPress,
  onRemove,
  disabled,
  ...rest
}) {
  const t = useT();
  const dark = selected || onRemove;
  const color = dark ? colors.white : colors.ink;
  return (
    <Pressable
      role={role}
      aria-label={onRemove ? t('kit.remove', { name: label }) : label}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={Boolean(disabled)}
      onPress={onRemove ?? onPress}
      className="min-h-11 min-w-11 max-w-full justify-center rounded-full active:opacity-60"
      {...rest}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1 rounded-full px-3.5 py-1 ${dark ? 'bg-ink' : 'bg-fill'} ${disabled ? 'opacity-40' : ''}`}
      >
        {Icon && <Icon size={15} color={color} style={KEEP_SIZE} />}
        <Text numberOfLines={1} className="shrink text-sm font-medium" style={{ color }}>
          {label}
        </Text>
        {dropdown && <ChevronDown size={15} color={color} style={KEEP_SIZE} />}
        {onRemove && <X size={15} color={color} style={KEEP_SIZE} />}
      </View>
    </Pressable>
  );
}

/** Chips that wrap, or with `scroll` one line that runs to the screen's edges. */
export function ChipRow({ scroll, className = '', children, ...rest }) {
  if (!scroll) {
    return (
      <View className={`flex-row flex-wrap gap-x-2 ${className}`} {...rest}>
        {children}
      </View>
    );
  }
  return (
    <View className={className} {...rest}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
