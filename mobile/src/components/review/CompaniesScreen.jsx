import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { COMPANY_STATUSES } from '@domain/companyStatus.js';
import { Chip, ChipRow, PagedList, Screen, SearchPill, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useGetDirectoryInfiniteQuery } from '@/store/reviewApi';
import { CompanyPill } from './CompanyPill';
import { FlagPills } from './Flags';
import { ItemRow } from './ItemRow';
import { detourPath } from './paths';

export function CompaniesScreen() {
  const t = useT();
  const format = useFormat();
  const [words, setWords] = useState('');
  const [status, setStatus] = useState();
  const query = useGetDirectoryInfiniteQuery({ q: words || undefined, status });
  function clearFilters() {
    setWords('');
    setStatus(undefined);
  }
  const noMatch = {
    icon: SearchX,
    title: t('review.directory.noMatch'),
    text: t('review.directory.noMatchText'),
    action: { label: t('review.queue.showAll'), variant: 'outline', onPress: clearFilters },
  };
  const none = { title: t('review.directory.none'), text: t('review.directory.noneText') };

  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.companies')}
      header={
        <SearchPill
          value={words}
          onChange={setWords}
          label={t('review.directory.search')}
          placeholder={t('review.directory.search')}
        />
      }
      toolbar={
        <ChipRow
          scroll
          role="radiogroup"
          aria-label={t('review.directory.status')}
          className="py-1"
        >
          {[undefined, ...COMPANY_STATUSES].map((value) => (
            <Chip
              key={value ?? 'all'}
              role="radio"
              label={value ? t(`review.statuses.${value}`) : t('review.directory.all')}
              selected={value === status}
              onPress={() => setStatus(value)}
            />
          ))}
        </ChipRow>
      }
    >
      <PagedList
        query={query}
        summary={t('review.directory.newestFirst')}
        empty={words || status ? noMatch : none}
        renderItem={(company) => (
          <ItemRow
            path={detourPath('companies', company.id)}
            company={company.name}
            title={company.name}
            detail={company.creditCode}
            note={t('review.directory.joined', { day: format.day(company.createdAt) })}
          >
            <CompanyPill status={company.status} />
            <FlagPills flags={company.flags} />
          </ItemRow>
        )}
      />
    </Screen>
  );
}
