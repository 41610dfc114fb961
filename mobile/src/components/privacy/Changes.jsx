import { compareLists, findRow, inLanguage, LIST_NAMES } from '@domain/privacy/lists.js';
import { Text, View } from 'react-native';
import { ChangeList, Group, Notice, Section } from '@/components/ui';
import { LANGUAGE_NAMES, useLanguage, useT } from '@/locales';
import { ChangePill, ListRow, titleOf } from './ListRow';

function ChangedRow({ title, fields, before, after }) {
  const t = useT();
  const language = useLanguage();

  function describe(field) {
    const label = t(`privacy.columns.${field}`);
    const sides = (read) => ({ before: read(before[field]), after: read(after[field]) });
    if (field === 'required') {
      return { label, ...sides((is) => t(is ? 'privacy.required' : 'privacy.optional')) };
    }
    if (field === 'audience') return { label, ...sides((who) => t(`privacy.audiences.${who}`)) };
    if (before[field][language] !== after[field][language]) {
      return { label, ...sides((text) => text[language]) };
    }
    const other = language === 'zh' ? 'en' : 'zh';
    return { label: `${label} · ${LANGUAGE_NAMES[other]}`, ...sides((text) => text[other]) };
  }

  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row items-start gap-2">
        <Text className="flex-1 text-base font-semibold text-ink">{title}</Text>
        <ChangePill change="changed" />
      </View>
      <ChangeList changes={fields.map(describe)} />
    </View>
  );
}

/** What was added, changed and removed between `earlier` and `lists`. */
export function Changes({ earlier, lists }) {
  const t = useT();
  const language = useLanguage();
  const changes = compareLists(earlier, lists);
  const changedLists = LIST_NAMES.filter((list) => changes[list].length > 0);

  function toRow(list, { key, change, fields }) {
    const row = findRow(inLanguage(change === 'removed' ? earlier : lists, language)[list], key);
    if (change !== 'changed') return <ListRow key={key} list={list} row={row} change={change} />;
    return (
      <ChangedRow
        key={key}
        title={titleOf(list, row)}
        fields={fields}
        before={findRow(earlier[list], key)}
        after={findRow(lists[list], key)}
      />
    );
  }

  return (
    <View testID="list-changes">
      <Section title={t('privacy.changes.title', { version: earlier.version })} className="gap-3">
        {changedLists.length === 0 && <Notice tone="neutral" text={t('privacy.changes.none')} />}
        {changedLists.map((list) => (
          <Group key={list} title={t(`privacy.tiles.${list}`)}>
            {changes[list].map((change) => toRow(list, change))}
          </Group>
        ))}
      </Section>
    </View>
  );
}
