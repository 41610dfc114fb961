import BadgeCheck from 'lucide-react-native/icons/badge-check';
import User from 'lucide-react-native/icons/user';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';
import mark from '@/styles/mark.json';
import { formatCount } from '@/utils/format';
import { TONES } from './tones';

export function StatusPill({ label, tone = 'neutral', icon: Icon, className = '' }) {
  const { ground, text, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${ground} ${className}`}
    >
      {Icon && <Icon size={13} color={color} />}
      <Text className={`shrink text-xs font-semibold ${text}`}>{label}</Text>
    </View>
  );
}

export function Avatar({ name, size = 44, dark }) {
  const [initial] = (name ?? '').trim();
  const color = dark ? colors.white : colors.ink;
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${dark ? 'bg-ink-raised' : 'bg-fill'}`}
      style={{ width: size, height: size }}
    >
      {initial ? (
        <Text
          allowFontScaling={false}
          className="font-bold"
          style={{ color, fontSize: size * 0.4 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <User size={size / 2} color={color} />
      )}
    </View>
  );
}

export function VerifiedMark() {
  const t = useT();
  return (
    <View className="flex-row items-center gap-0.5">
      <BadgeCheck size={15} color={colors.success} />
      <Text className="text-xs font-semibold text-success">{t('kit.verified')}</Text>
    </View>
  );
}

export function Badge({ count, label, className = '' }) {
  if (!count) return null;
  return (
    <View
      role="img"
      aria-label={label ?? String(count)}
      className={`h-5 min-w-5 items-center justify-center rounded-full bg-link px-1.5 ${className}`}
    >
      <Text allowFontScaling={false} className="text-xs font-bold text-white">
        {formatCount(count)}
      </Text>
    </View>
  );
}

export function BrandMark({ size = 96, color = colors.white }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={mark.pin + mark.briefcase} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
