import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Pressable, Text } from 'react-native';
import { JobCard } from '@/components/search/JobCard';
import { Banner, EmptyState, IconButton, itemsOf, PagedList, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { useGetPicksQuery } from '@/store/jobsApi';
import { colors } from '@/styles/colors';

const openRegistration = () => router.push('/register');

function SearchShortcut() {
  const t = useT();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/search')}
      className="min-h-11 flex-row items-center gap-2 rounded-full bg-fill px-4 active:opacity-70"
    >
      <Search size={18} color={colors.muted} />
      <Text className="shrink text-base text-muted">{t('jobs.home.search')}</Text>
    </Pressable>
  );
}

function DirectHiringBanner({ className }) {
  const t = useT();
  return (
    <Banner
      className={className}
      icon={ShieldCheck}
      title={t('jobs.home.promise')}
      text={t('jobs.home.promiseText')}
    />
  );
}

export function HomeScreen() {
  const t = useT();
  const query = useGetPicksQuery();
  const needsRegistration = query.error?.reason === 'subscription_required' && !query.isFetching;
  const count = itemsOf(query.currentData).length;

  return (
    <Screen
      tab
      scroll={needsRegistration}
      title={t('jobs.home.title')}
      header={<SearchShortcut />}
      actions={
        <>
          <IconButton
            onDark
            icon={Bookmark}
            label={t('jobs.saved.title')}
            onPress={() => router.push('/saved')}
          />
          <IconButton
            onDark
            icon={SlidersHorizontal}
            label={t('jobs.home.wishes')}
            onPress={openRegistration}
          />
        </>
      }
    >
      {needsRegistration ? (
        <>
          <EmptyState
            icon={Sparkles}
            title={t('jobs.home.register')}
            text={t('jobs.home.registerText')}
            action={{ label: t('jobs.home.registerAction'), onPress: openRegistration }}
          />
          <DirectHiringBanner />
        </>
      ) : (
        <PagedList
          query={query}
          header={<DirectHiringBanner className="mx-3 mt-3" />}
          summary={count > 0 && t('jobs.home.count', { count })}
          renderItem={(job) => <JobCard job={job} />}
          empty={{
            icon: Sparkles,
            title: t('jobs.home.empty'),
            action: { label: t('jobs.home.edit'), onPress: openRegistration },
          }}
        />
      )}
    </Screen>
  );
}
