import { router, useLocalSearchParams } from 'expo-router';
import { LinkRow } from '@/components/settings/LinkRow';
import { Group, Notice, QueryView, Screen, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useCurrentLists, useGetListsVersionQuery, useGetMyDataQuery } from '@/store/privacyApi';
import { useUser } from '@/store/session';
import { Choices } from './Choices';
import { LatestDisclosures } from './Disclosures';
import { ExportRow } from './ExportRow';
import { Lists } from './Lists';
import { VersionCard } from './VersionCard';

function useActiveUser() {
  const user = useUser();
  return user?.deleted ? null : user;
}

function useAcceptedAt(version) {
  const { currentData } = useGetMyDataQuery('consent', { skip: !useActiveUser() });
  return currentData?.groups[0]?.records.find((record) => record.version === version)?.acceptedAt;
}

function EarlierVersions({ lists }) {
  const t = useT();
  const format = useFormat();
  const earlier = lists.versions.slice(1);
  if (earlier.length === 0) return null;
  return (
    <Group title={t('privacy.earlier.title')}>
      {earlier.map(({ version, publishedAt }) => (
        <LinkRow
          key={version}
          label={`${t('privacy.version')} ${version}`}
          value={format.date(publishedAt)}
          href={{ pathname: '/privacy', params: { version } }}
        />
      ))}
    </Group>
  );
}

function CurrentLists({ lists }) {
  const user = useActiveUser();
  const isSeeker = user?.role === 'seeker';
  const acceptedAt = useAcceptedAt(lists.version);

  const openerOf = ({ key, audience }) =>
    audience === 'everyone' || audience === user.role
      ? () => router.push({ pathname: '/my-data/[key]', params: { key } })
      : undefined;

  const lead = (
    <>
      <VersionCard lists={lists} acceptedAt={acceptedAt} />
      {isSeeker && <Choices />}
      {user && (
        <Group>
          <ExportRow />
        </Group>
      )}
    </>
  );
  return (
    <>
      <Lists lists={lists} lead={lead} openerOf={user ? openerOf : undefined} />
      {isSeeker && <LatestDisclosures />}
      <EarlierVersions lists={lists} />
    </>
  );
}

function EarlierLists({ lists }) {
  const t = useT();
  const acceptedAt = useAcceptedAt(lists.version);
  return (
    <>
      <Notice
        tone="warning"
        text={t('privacy.earlier.notice', { version: lists.versions[0].version })}
      />
      <Lists lists={lists} lead={<VersionCard lists={lists} acceptedAt={acceptedAt} />} />
    </>
  );
}

export function PrivacyScreen() {
  const t = useT();
  const { version } = useLocalSearchParams();
  const currentQuery = useCurrentLists();
  const isEarlier = Boolean(version) && version !== currentQuery.currentData?.version;
  const earlierQuery = useGetListsVersionQuery(version, { skip: !isEarlier });
  const Content = isEarlier ? EarlierLists : CurrentLists;

  return (
    <Screen title={t('settings.privacy')}>
      <QueryView query={isEarlier ? earlierQuery : currentQuery}>
        {(lists) => <Content lists={lists} />}
      </QueryView>
    </Screen>
  );
}
