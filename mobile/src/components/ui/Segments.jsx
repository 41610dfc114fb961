import { Pressable, Text, View } from 'react-native';
import { colors } from '@/styles/colors';

export function Segments({ options, value, onChange, label, className = '' }) {
  return (
    <View role="tablist" aria-label={label} className={`flex-row gap-1.5 ${className}`}>
      {options.map(({ icon: Icon, ...option }) => {
        const selected = option.value === value;
        const color = selected ? colors.white : colors.body;
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 shrink grow flex-row items-center justify-center gap-1 rounded-xl px-1 py-1 active:opacity-70 ${selected ? 'bg-ink' : 'bg-fill'}`}
          >
            {Icon && <Icon size={16} color={color} />}
            <Text
              maxFontSizeMultiplier={1.4}
              className="shrink text-center text-sm font-medium"
              style={{ color }}
            >
              {option.count == null ? option.label : `${option.label} ${option.count}`}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
