import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Platform, View } from 'react-native';
import { colors } from '@/styles/colors';
import { boxClass } from './FieldFrame';

const IS_WEB = Platform.OS === 'web';
const WEB_STYLE = {
  appearance: 'none',
  height: 50,
  paddingLeft: 16,
  paddingRight: 40,
  borderWidth: 0,
  borderRadius: 16,
  backgroundColor: 'transparent',
  fontFamily: 'System',
  fontSize: 16,
};

export function Select({ label, options, value, onChange, invalid, disabled }) {
  return (
    <View className={`justify-center ${boxClass(invalid)} ${disabled ? 'opacity-50' : ''}`}>
      <Picker
        aria-label={label}
        accessibilityLabel={IS_WEB ? undefined : label}
        prompt={IS_WEB ? undefined : label}
        enabled={!disabled}
        selectedValue={value}
        onValueChange={(_text, index) => onChange(options[index].value)}
        style={[IS_WEB && WEB_STYLE, { color: value === '' ? colors.muted : colors.ink }]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
      {IS_WEB && (
        <View className="pointer-events-none absolute right-4">
          <ChevronDown size={20} color={colors.muted} />
        </View>
      )}
    </View>
  );
}
