import { router } from 'expo-router';
import { REPORT_REASONS } from '@domain/vocabulary.js';
import { Group, itemsOf, QueryView, Row, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useGetCompanyHistoryInfiniteQuery } from '@/store/reviewApi';
import { useUser } from '@/store/session';
import { detourPath } from './paths';

const ID_CHARACTERS_SHOWN = 6;

function HistoryEntry({ entry }) {
  const t = useT();
  const format = useFormat();
  const user = useUser();
  const { action, reviewerId, jobId, jobTitle, reportId, reason, at } = entry;
  const who =
    reviewerId === user.id
      ? t('review.history.you')
      : t('review.history.reviewer', { id: reviewerId.slice(-ID_CHARACTERS_SHOWN) });
  // A takedown with no words of its own carries the report's reason.
  const why =
    reportId && REPORT_REASONS.includes(reason) ? t(`jobs.report.reasons.${reason}`) : reason;
  const path = reportId ? detourPath('reports', reportId) : jobId && detourPath('jobs', jobId);
  return (
    <Row
      label={t(`review.history.actions.${action}`, { title: jobTitle })}
      hint={[why, `${format.dateTime(at)} · ${who}`].filter(Boolean).join('\n')}
      onPress={path ? () => router.push(path) : undefined}
    />
  );
}

export function CompanyHistory({ company }) {
  const t = useT();
  const format = useFormat();
  const query = useGetCompanyHistoryInfiniteQuery(company.id);
  return (
    <QueryView query={query}>
      {(data) => (
        <Group title={t('review.history.title')}>
          {itemsOf(data).map((entry) => (
            <HistoryEntry key={entry.id} entry={entry} />
          ))}
          {query.hasNextPage ? (
            <Row
              label={t('review.history.earlier')}
              disabled={query.isFetching}
              onPress={() => query.fetchNextPage()}
            />
          ) : (
            <Row label={t('review.history.registered')} hint={format.dateTime(company.createdAt)} />
          )}
        </Group>
      )}
    </QueryView>
  );
}
