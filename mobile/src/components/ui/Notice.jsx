import { LinearGradient } from 'expo-linear-gradient';
import { Text, View } from 'react-native';
import { colors } from '@/styles/colors';
import { Button } from './Button';
import { TONES } from './tones';

export function Notice({ tone = 'info', title, text, icon, action, className = '', children }) {
  const look = TONES[tone];
  const Icon = icon ?? look.icon;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-2xl p-3.5 ${look.ground} ${className}`}
    >
      <View className="pt-px">
        <Icon size={18} color={look.color} />
      </View>
      <View className="flex-1 gap-1">
        {Boolean(title) && <Text className={`text-sm font-bold ${look.text}`}>{title}</Text>}
        {Boolean(text) && (
          <Text className={`text-sm ${title ? 'text-body' : look.text}`}>{text}</Text>
        )}
        {children}
        {action && <Button small variant="white" className="self-start" {...action} />}
      </View>
    </View>
  );
}

const GRADIENTS = {
  dark: [colors.ink, '#454545'],
  warning: [colors.warning, '#9c5f06'],
};

export function Banner({ tone = 'dark', title, text, icon: Icon, action, strip, className = '' }) {
  return (
    <View
      role={strip ? 'status' : undefined}
      className={`overflow-hidden ${strip ? '' : 'rounded-2xl'} ${className}`}
    >
      <LinearGradient colors={GRADIENTS[tone]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
        <View className={`flex-row items-center gap-3 px-4 ${strip ? 'py-2' : 'py-4'}`}>
          {Icon && <Icon size={strip ? 18 : 26} color={colors.white} />}
          <View className="flex-1 gap-0.5">
            {Boolean(title) && <Text className="text-base font-bold text-white">{title}</Text>}
            {Boolean(text) && <Text className="text-sm text-white">{text}</Text>}
          </View>
          {action && <Button small variant="white" {...action} />}
        </View>
      </LinearGradient>
    </View>
  );
}
