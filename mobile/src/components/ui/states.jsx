import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import { ActivityIndicator, Text, useWindowDimensions, View } from 'react-native';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';
import { Button } from './Button';
import { useErrorText } from './useErrorText';

// Below this, the usual margins would push the action under the tab bar.
const ROOMY_HEIGHT = 700;

export function LoadingState({ label }) {
  const t = useT();
  return (
    <View className="grow items-center justify-center gap-3 p-10">
      <ActivityIndicator aria-label={label ?? t('kit.loading')} size="large" color={colors.ink} />
      {Boolean(label) && <Text className="text-center text-sm text-muted">{label}</Text>}
    </View>
  );
}

export function EmptyState({ icon: Icon = Inbox, title, text, action, children }) {
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  return (
    <View className={`grow items-center justify-center gap-2 px-6 ${roomy ? 'py-12' : 'py-3'}`}>
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-fill">
        <Icon size={34} strokeWidth={1.5} color={colors.ink} />
      </View>
      <Text className="text-center text-lg font-bold text-ink">{title}</Text>
      {Boolean(text) && <Text className="max-w-xs text-center text-base text-muted">{text}</Text>}
      {action && <Button className="mt-3 min-w-44 max-w-full" {...action} />}
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry, busy }) {
  const t = useT();
  const errorText = useErrorText();
  const mayHelp = onRetry && error?.reason !== 'not_found';
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('kit.loadFailed')}
      text={errorText(error)}
      action={
        mayHelp && { label: t('kit.retry'), variant: 'outline', busy, onPress: () => onRetry() }
      }
    />
  );
}

/** Calls `children` with the query's data. What is already loaded stays if a refetch fails. */
export function QueryView({ query, children }) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.isError)
    return <ErrorState error={query.error} onRetry={query.refetch} busy={query.isFetching} />;
  return <LoadingState />;
}
