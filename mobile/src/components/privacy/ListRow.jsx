import { TEXT_FIELDS } from '@domain/privacy/lists.js';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, Text, View } from 'react-native';
import { StatusPill } from '@/components/ui';
import { useT } from '@/locales';
import { colors } from '@/styles/colors';

const CHANGE_TONES = { added: 'success', changed: 'warning', removed: 'danger' };

export const titleOf = (list, row) => row[TEXT_FIELDS[list][0]];

export function ChangePill({ change }) {
  const t = useT();
  return <StatusPill tone={CHANGE_TONES[change]} label={t(`privacy.changes.${change}`)} />;
}

/** One row of the list named `list`, in one language. With `onPress` it opens My data. */
export function ListRow({ list, row, change, onPress }) {
  const t = useT();
  const [, ...details] = TEXT_FIELDS[list];
  const struck = change === 'removed' ? 'line-through' : '';

  const content = (
    <>
      <View className="flex-row items-start gap-2">
        <Text className={`flex-1 text-base font-semibold text-ink ${struck}`}>
          {titleOf(list, row)}
        </Text>
        {change && <ChangePill change={change} />}
        {list === 'collected' && (
          <Text
            className={`text-xs leading-6 ${row.required ? 'font-semibold text-ink' : 'text-muted'}`}
          >
            {t(row.required ? 'privacy.required' : 'privacy.optional')}
          </Text>
        )}
        {onPress && (
          <View className="pt-[3px]">
            <ChevronRight size={18} color={colors.outline} />
          </View>
        )}
      </View>
      {details.map((field) => (
        <View key={field} className="flex-row gap-2">
          <Text className="min-w-11 text-sm text-muted">{t(`privacy.columns.${field}`)}</Text>
          <Text className="flex-1 text-sm text-body">{row[field]}</Text>
        </View>
      ))}
    </>
  );

  const layout = 'gap-1 px-4 py-3';
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <Pressable role="button" className={`active:opacity-60 ${layout}`} onPress={onPress}>
      {content}
    </Pressable>
  );
}
