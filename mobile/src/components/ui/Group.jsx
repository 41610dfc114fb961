import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { Platform, Pressable, Switch, Text, View } from 'react-native';
import { colors } from '@/styles/colors';

// The web's thumb overhangs its track, so there it is the thumb that turns dark.
const ON_TRACK = Platform.OS === 'web' ? colors.outline : colors.ink;

export function Group({ title, note, className = '', children }) {
  return (
    <View className={`gap-2 ${className}`}>
      {Boolean(title) && (
        <Text
          role="heading"
          aria-level={2}
          className="px-4 text-xs font-semibold uppercase tracking-wider text-muted"
        >
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-2xl bg-white">
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View className="ml-4 h-px bg-hairline" />}
            {child}
          </Fragment>
        ))}
      </View>
      {Boolean(note) && <Text className="px-4 text-sm text-muted">{note}</Text>}
    </View>
  );
}

/** Only a picture of the state: the whole row is the control, so that a thumb cannot miss it. */
function SwitchPicture({ on }) {
  return (
    <View aria-hidden inert style={{ pointerEvents: 'none' }}>
      <Switch
        value={on}
        trackColor={{ false: colors.outline, true: ON_TRACK }}
        thumbColor={colors.white}
        activeThumbColor={colors.ink}
      />
    </View>
  );
}

function controlProps({ onPress, onToggle, checked, selected }) {
  if (onToggle)
    return { role: 'switch', 'aria-checked': Boolean(checked), onPress: () => onToggle(!checked) };
  if (selected !== undefined) return { role: 'radio', 'aria-checked': selected, onPress };
  return { role: 'button', onPress };
}

export function Row({
  icon: Icon,
  label,
  hint,
  value,
  right,
  danger,
  flush,
  disabled,
  onPress,
  onToggle,
  checked,
  selected,
  chevron = selected === undefined && !danger,
  ...rest
}) {
  const color = danger ? colors.danger : colors.ink;
  const layout = `min-h-14 flex-row items-center gap-3 py-2.5 ${flush ? '' : 'px-4'}`;
  const content = (
    <>
      {Icon && <Icon size={20} color={color} />}
      <View className="flex-1 gap-0.5">
        <Text className="text-base" style={{ color }}>
          {label}
        </Text>
        {Boolean(hint) && <Text className="text-sm text-muted">{hint}</Text>}
      </View>
      {value != null && <Text className="max-w-[50%] text-right text-sm text-muted">{value}</Text>}
      {right}
      {onToggle && <SwitchPicture on={Boolean(checked)} />}
      {selected && <Check size={20} color={colors.ink} />}
      {onPress && chevron && <ChevronRight size={18} color={colors.outline} />}
    </>
  );
  if (!onPress && !onToggle) {
    return (
      <View className={layout} {...rest}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      {...controlProps({ onPress, onToggle, checked, selected })}
      disabled={Boolean(disabled)}
      className={`active:opacity-60 ${layout} ${disabled ? 'opacity-50' : ''}`}
      {...rest}
    >
      {content}
    </Pressable>
  );
}
