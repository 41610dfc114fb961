import { skipToken } from '@reduxjs/toolkit/query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { EmptyState, itemsOf, PagedList, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useSearchJobsInfiniteQuery } from '@/store/jobsApi';
import { keywordUsed } from '@/store/searchState';
import { JobCard } from './JobCard';
import { RecentSearches } from './RecentSearches';
import { ResultsMap } from './ResultsMap';
import { useNoResults } from './useNoResults';

function useSummary({ criteria, area }) {
  const t = useT();
  const format = useFormat();
  if (area.radiusKm) return t('search.order.within', { distance: format.distance(area.radiusKm) });
  if (criteria.mode === 'metro') return t('search.order.line');
  return t(criteria.keyword ? 'search.order.keyword' : 'search.order.newest');
}

/** Each search has its own entry in the cache, so a late answer never replaces a newer one. */
export function SearchResults({ search }) {
  const t = useT();
  const dispatch = useDispatch();
  const { criteria, params, area, change } = search;
  const query = useSearchJobsInfiniteQuery(params || skipToken);
  const noResults = useNoResults(search);
  const summary = useSummary(search);
  const hasResults = itemsOf(query.currentData).length > 0;

  const keepKeyword = useCallback(
    () => dispatch(keywordUsed(criteria.keyword)),
    [dispatch, criteria.keyword],
  );
  const renderJob = (job) => (
    <JobCard job={job} showCity={job.city !== criteria.city} onOpen={keepKeyword} />
  );

  // Trying again cannot help with either of these.
  if (query.error?.fields?.q) return <EmptyState icon={SearchX} title={query.error.fields.q} />;
  if (query.error?.reason === 'place_not_found') {
    const forgetPlaces = () => change({ station: null, line: null, landmark: null });
    const action = { label: t('kit.choose'), onPress: forgetPlaces };
    return <EmptyState icon={SearchX} title={query.error.message} action={action} />;
  }

  if (criteria.showsMap && hasResults) {
    return <ResultsMap query={query} area={area} renderJob={renderJob} />;
  }
  return (
    <PagedList
      query={query}
      header={!criteria.keyword && <RecentSearches onPick={(keyword) => change({ keyword })} />}
      summary={hasResults && summary}
      renderItem={renderJob}
      empty={noResults}
    />
  );
}
