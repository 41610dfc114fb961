import { useEffect } from 'react';
import { LiveConnection } from '@/components/chat/LiveConnection';
import { useGetMeQuery } from '@/store/accountApi';
import { useGetSavedJobsInfiniteQuery } from '@/store/jobsApi';
import { useDailyDigest } from './useDailyDigest';

const SAVED_PAGES_KEPT = 5;

/** Loads the saved jobs unasked, so that they are on the device before the signal goes. */
function useSavedJobsKept() {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useGetSavedJobsInfiniteQuery();
  const pages = data?.pages.length;
  const wantsMore = hasNextPage && !isFetching && !isError && pages < SAVED_PAGES_KEPT;
  useEffect(() => {
    if (wantsMore) fetchNextPage();
  }, [wantsMore, pages, fetchNextPage]);
}

function SeekerServices({ user }) {
  useDailyDigest(user);
  useSavedJobsKept();
  return null;
}

/** What runs behind the screens for as long as `user` is signed in. */
export function AccountServices({ user }) {
  useGetMeQuery();
  if (user.deleted || !user.role) return null;
  return (
    <>
      <LiveConnection />
      {user.role === 'seeker' && <SeekerServices user={user} />}
    </>
  );
}
