import { findRow, inLanguage } from '@domain/privacy/lists.js';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback } from 'react';
import { View } from 'react-native';
import { LinkRow } from '@/components/settings/LinkRow';
import { DetailRow, EmptyState, Group, QueryView, Screen } from '@/components/ui';
import { useLanguage, useT } from '@/locales';
import { useCurrentLists, useGetMyDataQuery } from '@/store/privacyApi';
import { useUser } from '@/store/session';
import { Choices } from './Choices';
import { AllDisclosures } from './Disclosures';
import { ListRow } from './ListRow';
import { useRecordLines } from './useRecordLines';

const CHOICES_BY_ROW = { wishes: ['personalised'], resume: ['visible'], home: ['home'] };
const EDITOR_BY_ROW = {
  wishes: '/register',
  resume: '/resume',
  home: '/register',
  saved_jobs: '/saved',
  notifications: '/settings',
  company: '/hr/company',
  licence: '/hr/company',
};

function Records({ stored, groups }) {
  const t = useT();
  const linesOf = useRecordLines();
  if (groups.length === 0) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title={t(stored ? 'privacy.myData.notCollected' : 'privacy.myData.notStored')}
        text={t(stored ? 'privacy.myData.notCollectedText' : 'privacy.myData.notStoredText')}
      />
    );
  }
  return groups.map(({ name, records, more }) => (
    <Group
      key={name}
      title={t(`privacy.groups.${name}`)}
      note={more && t('privacy.myData.more', { number: records.length })}
    >
      {records.map((record, index) => (
        <View key={index} className="px-4 py-2">
          {linesOf(name, record).map(({ field, label, value }) => (
            <DetailRow key={field} label={label} value={value} />
          ))}
        </View>
      ))}
    </Group>
  ));
}

function HeldData({ rowKey }) {
  const t = useT();
  const { role } = useUser();
  const language = useLanguage();
  const lists = useCurrentLists().currentData;
  const row = lists && findRow(inLanguage(lists, language).collected, rowKey);
  const query = useGetMyDataQuery(rowKey);
  const { refetch } = query;
  const isOwnRow = row?.audience === role;

  // Coming back from an editor shows what it saved.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return (
    <>
      {row && (
        <Group>
          <ListRow list="collected" row={row} />
        </Group>
      )}
      <QueryView query={query}>
        {({ stored, groups }) => <Records stored={stored} groups={groups} />}
      </QueryView>
      {isOwnRow && CHOICES_BY_ROW[rowKey] && (
        <Choices only={CHOICES_BY_ROW[rowKey]} onChanged={refetch} />
      )}
      {isOwnRow && EDITOR_BY_ROW[rowKey] && (
        <Group>
          <LinkRow
            icon={Pencil}
            label={t(row.required ? 'common.edit' : 'privacy.myData.change')}
            href={EDITOR_BY_ROW[rowKey]}
          />
        </Group>
      )}
    </>
  );
}

export function MyDataScreen() {
  const t = useT();
  const { key } = useLocalSearchParams();
  if (key === 'disclosures') {
    return (
      <Screen title={t('privacy.disclosures.title')} backTo="/privacy" scroll={false}>
        <AllDisclosures />
      </Screen>
    );
  }
  return (
    <Screen title={t('privacy.myData.title')} backTo="/privacy">
      <HeldData rowKey={key} />
    </Screen>
  );
}
