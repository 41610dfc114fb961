import { AUDIENCES, compareLists, findRow, inLanguage, LIST_NAMES } from '@domain/privacy/lists.js';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { use, useRef } from 'react';
import { Text, View } from 'react-native';
import { Card, Group, Section } from '@/components/ui';
import { RevealContext } from '@/components/ui/reveal';
import { useLanguage, useT } from '@/locales';
import { colors } from '@/styles/colors';
import { ListRow } from './ListRow';

function JumpTile({ count, label, onPress }) {
  return (
    <Card className="flex-1 gap-0.5 py-3" onPress={onPress}>
      <View className="flex-row items-center justify-between">
        <Text className="text-2xl font-bold text-ink">{count}</Text>
        <ArrowDown size={18} color={colors.outline} />
      </View>
      <Text className="text-sm text-muted">{label}</Text>
    </Card>
  );
}

/**
 * Both lists in full, under two tiles that jump to them and under `lead`. Rows that differ from
 * `earlier` are marked. `openerOf(row)` gives a collected row's `onPress`, if it has one.
 */
export function Lists({ lists, earlier, lead, openerOf }) {
  const t = useT();
  const reveal = use(RevealContext);
  const collectedView = useRef(null);
  const sharedView = useRef(null);
  const worded = inLanguage(lists, useLanguage());
  const changes = earlier && compareLists(earlier, lists);

  const toRow = (list, row) => (
    <ListRow
      key={row.key}
      list={list}
      row={row}
      change={changes && findRow(changes[list], row.key)?.change}
      onPress={list === 'collected' ? openerOf?.(row) : undefined}
    />
  );
  const jumpTo = (list) => reveal((list === 'collected' ? collectedView : sharedView).current);

  return (
    <>
      <View className="flex-row gap-3">
        {LIST_NAMES.map((list) => (
          <JumpTile
            key={list}
            count={lists[list].length}
            label={t(`privacy.tiles.${list}`)}
            onPress={() => jumpTo(list)}
          />
        ))}
      </View>
      {lead}
      <View ref={collectedView} collapsable={false} className="gap-4 pt-2">
        <Section title={t('privacy.lists.collected')}>
          <Text className="text-sm text-muted">
            {t(openerOf ? 'privacy.tapRow' : 'privacy.optionalNote')}
          </Text>
        </Section>
        {AUDIENCES.map((audience) => {
          const rows = worded.collected.filter((row) => row.audience === audience);
          if (rows.length === 0) return null;
          return (
            <Group key={audience} title={t(`privacy.audiences.${audience}`)}>
              {rows.map((row) => toRow('collected', row))}
            </Group>
          );
        })}
      </View>
      <View ref={sharedView} collapsable={false} className="pt-2">
        <Section title={t('privacy.lists.shared')}>
          <Group>{worded.shared.map((row) => toRow('shared', row))}</Group>
        </Section>
      </View>
    </>
  );
}
