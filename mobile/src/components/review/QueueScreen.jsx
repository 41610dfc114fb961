import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { View } from 'react-native';
import { LIMITS } from '@domain/limits.js';
import { Chip, PagedList, Screen, Segments, StatusPill, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useWaitingCounts, useWaitingList } from '@/store/reviewApi';
import { formatCount } from '@/utils/format';
import { FlagPills } from './Flags';
import { ItemRow } from './ItemRow';
import { itemPath } from './paths';

const FLAGGED_COUNT = { companies: 'flaggedCompanies', jobs: 'flaggedJobs' };

function QueueRow({ kind, item, flagged }) {
  const t = useT();
  const format = useFormat();
  const isJob = kind === 'jobs';
  return (
    <ItemRow
      path={itemPath(kind, item.id, { flagged })}
      company={isJob ? item.company.name : item.name}
      title={isJob ? item.title : item.name}
      detail={isJob ? `${item.company.name} · ${format.pay(item)}` : item.creditCode}
      note={t('review.waiting', { time: format.elapsed(item.submittedAt) })}
    >
      <FlagPills flags={item.flags} />
      {item.approved && <StatusPill tone="info" label={t('review.queue.changed')} />}
      {isJob && item.companyStatus !== 'verified' && (
        <StatusPill label={t('review.job.unverified')} />
      )}
    </ItemRow>
  );
}

export function QueueScreen() {
  const t = useT();
  const counts = useWaitingCounts();
  const countOf = (name) => formatCount(counts?.[name], LIMITS.countedWaiting);
  const [chosenKind, setChosenKind] = useState();
  const [flagged, setFlagged] = useState(false);
  // Companies come first, because their jobs cannot be approved before they are.
  const kind = chosenKind ?? (counts?.companies === 0 && counts.jobs > 0 ? 'jobs' : 'companies');
  const query = useWaitingList({ kind, flagged: flagged || undefined });

  const emptyAction = flagged
    ? { label: t('review.queue.showAll'), onPress: () => setFlagged(false) }
    : { label: t('review.checkAgain'), busy: query.isFetching, onPress: () => query.refetch() };
  return (
    <Screen
      tab
      scroll={false}
      title={t('review.queue.title')}
      toolbar={
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 px-3 py-2">
          <Segments
            className="min-w-60 max-w-md flex-1"
            label={t('review.queue.title')}
            value={kind}
            onChange={setChosenKind}
            options={['companies', 'jobs'].map((value) => ({
              value,
              label: t(`review.queue.${value}`),
              count: countOf(value),
            }))}
          />
          <Chip
            role="checkbox"
            icon={Flag}
            label={t('review.queue.flagged', { number: countOf(FLAGGED_COUNT[kind]) }).trim()}
            selected={flagged}
            onPress={() => setFlagged(!flagged)}
          />
        </View>
      }
    >
      <PagedList
        key={`${kind} ${flagged}`}
        query={query}
        summary={t('review.oldestFirst')}
        renderItem={(item) => <QueueRow kind={kind} item={item} flagged={flagged} />}
        empty={{
          icon: CircleCheck,
          title: t(flagged ? 'review.queue.noneFlagged' : `review.queue.none.${kind}`),
          text: t('review.queue.noneText'),
          action: { variant: 'outline', ...emptyAction },
        }}
      />
    </Screen>
  );
}
