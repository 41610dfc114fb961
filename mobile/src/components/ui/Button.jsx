import { ActivityIndicator, Pressable, Text, View } from 'react-native';
import { colors } from '@/styles/colors';

const VARIANTS = {
  primary: { box: 'border-ink bg-ink', color: colors.white },
  outline: { box: 'border-ink bg-white', color: colors.ink },
  soft: { box: 'border-fill bg-fill', color: colors.ink },
  danger: { box: 'border-danger bg-danger', color: colors.white },
  white: { box: 'border-white bg-white', color: colors.ink },
  text: { box: 'border-transparent', color: colors.link },
  'text-danger': { box: 'border-transparent', color: colors.danger },
  'text-white': { box: 'border-transparent', color: colors.white },
};

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  small,
  busy,
  disabled,
  className = '',
  ...rest
}) {
  const { box, color } = VARIANTS[variant];
  const size = small ? 'min-h-9 gap-1.5 px-3.5 py-1' : 'min-h-[52px] gap-2 px-4 py-2';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={Boolean(busy)}
      disabled={Boolean(disabled || busy)}
      className={`min-h-11 justify-center rounded-full active:opacity-70 ${className}`}
      {...rest}
    >
      <View
        className={`flex-row items-center justify-center rounded-full border ${size} ${box} ${disabled ? 'opacity-40' : ''}`}
      >
        {busy && <ActivityIndicator aria-hidden size="small" color={color} />}
        {!busy && Icon && <Icon size={small ? 16 : 20} color={color} />}
        <Text
          className={`shrink text-center font-semibold ${small ? 'text-sm' : 'text-base'}`}
          style={{ color }}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function IconButton({
  icon: Icon,
  label,
  onDark,
  color,
  filled,
  size = 22,
  disabled,
  className = '',
  ...rest
}) {
  const stroke = color ?? (onDark ? colors.white : colors.ink);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={Boolean(disabled)}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    >
      <Icon size={size} color={stroke} fill={filled ? stroke : 'none'} />
    </Pressable>
  );
}
