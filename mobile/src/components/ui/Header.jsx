import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/locales';
import { IconButton } from './Button';

/** After a reload or a link there is no history, so `fallback` stands in for it. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function Header({ title, subtitle, large, onBack, actions, children }) {
  const t = useT();
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-ink" style={{ paddingTop: insets.top }}>
      <View className={`min-h-14 flex-row items-center py-1.5 pr-2 ${onBack ? 'pl-1' : 'pl-4'}`}>
        {onBack && (
          <IconButton onDark icon={ChevronLeft} size={26} label={t('kit.back')} onPress={onBack} />
        )}
        <View className="flex-1 pr-2">
          {Boolean(title) && (
            <Text
              role="heading"
              aria-level={1}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              className={`font-bold text-white ${large ? 'text-2xl' : 'text-lg'}`}
            >
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text numberOfLines={1} maxFontSizeMultiplier={1.4} className="text-sm text-on-ink">
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children && <View className="gap-3 px-4 pb-3">{children}</View>}
    </View>
  );
}
