import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { router } from 'expo-router';
import { Pressable, Text, View } from 'react-native';
import { ApplicationStatusPill } from '@/components/applications/ApplicationStatusPill';
import { JobStatePill, PayText } from '@/components/jobs';
import { StatusPill } from '@/components/ui';
import { useT } from '@/locales';
import { useUser } from '@/store/session';
import { colors } from '@/styles/colors';

const PATHS = {
  seeker: { job: (id) => `/job/${id}`, application: (id) => `/sent-resume/${id}` },
  employer: { job: (id) => `/hr/job/${id}`, application: (id) => `/hr/applicant/${id}` },
};

/** The job that the chat is about, and how the seeker's application to it stands. */
export function PinnedJob({ conversation: { job, application } }) {
  const t = useT();
  const paths = PATHS[useUser().role];
  return (
    <View className="flex-row items-center">
      <Pressable
        role="link"
        className="flex-1 gap-0.5 py-2.5 pl-4 pr-2 active:opacity-60"
        onPress={() => router.push(paths.job(job.id))}
      >
        <Text numberOfLines={1} className="text-base font-bold text-ink">
          {job.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <PayText job={job} />
          {job.state !== 'open' && <JobStatePill state={job.state} />}
        </View>
      </Pressable>
      {application ? (
        <Pressable
          role="link"
          className="min-h-11 flex-row items-center gap-0.5 pr-3 active:opacity-60"
          onPress={() => router.push(paths.application(application.id))}
        >
          <View>
            <ApplicationStatusPill status={application.status} />
          </View>
          <ChevronRight size={18} color={colors.outline} />
        </Pressable>
      ) : (
        <View className="pr-4">
          <StatusPill label={t('chat.notApplied')} />
        </View>
      )}
    </View>
  );
}
