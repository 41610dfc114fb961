import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import { Pressable, Text, View } from 'react-native';
import { JobStatePill, PayText } from '@/components/jobs';
import { Badge, Button, IconButton } from '@/components/ui';
import { useT } from '@/locales';
import { JobStanding } from './JobStanding';

const openApplicants = (job) =>
  router.navigate({ pathname: '/hr/applicants', params: { jobId: job.id } });

export function OwnJobRow({ job, actions, onMore }) {
  const t = useT();
  const [first] = actions;
  return (
    <View testID="own-job" className="rounded-2xl bg-white">
      <Pressable
        role="button"
        onPress={() => router.push(`/hr/job/${job.id}`)}
        className="gap-1.5 rounded-2xl p-4 pb-3 active:opacity-60"
      >
        <View className="flex-row items-start gap-2">
          <Text numberOfLines={2} className="flex-1 text-lg font-bold leading-6 text-ink">
            {job.title}
          </Text>
          <JobStatePill status={job.status} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <PayText job={job} />
          <Text className="text-sm text-body">{job.district || job.city}</Text>
        </View>
        <JobStanding job={job} />
      </Pressable>
      <View className="flex-row flex-wrap items-center border-t border-hairline py-1 pl-0.5 pr-1">
        {Boolean(job.publishedAt) && (
          <View className="flex-row items-center">
            <Button
              small
              variant="text"
              icon={Users}
              label={t('hiring.jobs.applicants', { count: job.applicantCount })}
              onPress={() => openApplicants(job)}
            />
            <Badge
              count={job.newApplicantCount}
              label={t('hiring.jobs.newApplicants', { number: job.newApplicantCount })}
            />
          </View>
        )}
        {first && (
          <View className="ml-auto flex-row items-center">
            <Button
              small
              variant="soft"
              label={first.label}
              disabled={first.disabled}
              onPress={first.onPress}
            />
            <IconButton
              icon={Ellipsis}
              label={t('hiring.jobs.more', { title: job.title })}
              onPress={onMore}
            />
          </View>
        )}
      </View>
    </View>
  );
}
