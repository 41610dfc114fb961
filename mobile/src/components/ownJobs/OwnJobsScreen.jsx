import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { FilterBar } from '@/components/applications/FilterBar';
import { CompanyNotice } from '@/components/company/CompanyNotice';
import { NoCompany } from '@/components/company/NoCompany';
import { Button, Notice, PagedList, QueryView, Screen, Sheet } from '@/components/ui';
import { useT } from '@/locales';
import { NEW_JOB_DRAFT, selectDraft } from '@/store/drafts';
import { useGetOwnJobsInfiniteQuery, useOwnCompany } from '@/store/hiringApi';
import { actionRows } from './actionRows';
import { OwnJobRow } from './OwnJobRow';
import { useJobActions } from './useJobActions';

const FILTERS = ['live', 'pending', 'rejected', 'draft', 'paused', 'closed', 'removed'];

const postJob = () => router.push('/hr/job-form');

function Reminders({ company, canPost }) {
  const t = useT();
  const unfinished = useSelector((state) => Boolean(selectDraft(state, NEW_JOB_DRAFT)));
  return (
    <>
      <CompanyNotice
        company={company}
        className="mx-3 mt-3"
        action={{ label: t('hiring.status.see'), onPress: () => router.push('/hr/company') }}
      />
      {unfinished && canPost && (
        <Notice
          className="mx-3 mt-3"
          text={t('hiring.jobs.unfinished')}
          action={{ label: t('hiring.jobs.finish'), onPress: postJob }}
        />
      )}
    </>
  );
}

function JobList({ company, canPost, status, onShowAll }) {
  const t = useT();
  const query = useGetOwnJobsInfiniteQuery({ status });
  const actionsFor = useJobActions(company);
  const [menu, setMenu] = useState({ open: false });
  const closeMenu = () => setMenu({ ...menu, open: false });
  const noneYet = {
    title: t('hiring.jobs.empty.title'),
    text: canPost && t('hiring.jobs.empty.text'),
    action: canPost && { label: t('hiring.jobs.empty.action'), onPress: postJob },
  };
  const noneWithStatus = {
    title: t('hiring.jobs.noneWithStatus'),
    action: { label: t('hiring.jobs.showAll'), variant: 'outline', onPress: onShowAll },
  };
  return (
    <>
      <PagedList
        query={query}
        header={<Reminders company={company} canPost={canPost} />}
        renderItem={(job) => (
          <OwnJobRow
            job={job}
            actions={actionsFor(job)}
            onMore={() => setMenu({ open: true, job })}
          />
        )}
        empty={{ icon: Briefcase, ...(status ? noneWithStatus : noneYet) }}
      />
      <Sheet open={menu.open} onClose={closeMenu} title={menu.job?.title}>
        <View className="-mx-4">{menu.job && actionRows(actionsFor(menu.job), closeMenu)}</View>
      </Sheet>
    </>
  );
}

export function OwnJobsScreen() {
  const t = useT();
  const query = useOwnCompany();
  const company = query.currentData;
  const [status, setStatus] = useState();
  const canPost = Boolean(company) && company.status !== 'suspended';
  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.jobs')}
      actions={
        canPost && (
          <Button
            small
            variant="white"
            className="mr-2"
            icon={Plus}
            label={t('hiring.jobs.post')}
            onPress={postJob}
          />
        )
      }
      toolbar={
        company && (
          <FilterBar
            label={t('hiring.jobs.filter')}
            allLabel={t('hiring.jobs.all')}
            options={FILTERS.map((value) => ({ value, label: t(`kit.job.states.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          company ? (
            <JobList key={status} onShowAll={() => setStatus()} {...{ company, canPost, status }} />
          ) : (
            <NoCompany />
          )
        }
      </QueryView>
    </Screen>
  );
}
