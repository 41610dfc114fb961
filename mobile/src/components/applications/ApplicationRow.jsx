import { router } from 'expo-router';
import { Pressable, Text, View } from 'react-native';
import { CompanyAvatar, JobStatePill, PayText } from '@/components/jobs';
import { StatusPill, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { ApplicationChatButton } from './ApplicationChatButton';
import { ApplicationStatusPill } from './ApplicationStatusPill';

export function ApplicationRow({ application }) {
  const t = useT();
  const format = useFormat();
  const { id, job, status, changedTerms, sentAt } = application;
  return (
    <View testID="application-row" className="rounded-2xl bg-white">
      <Pressable
        role="button"
        onPress={() => router.push(`/sent-resume/${id}`)}
        className="flex-row gap-2.5 rounded-2xl p-3.5 active:opacity-60"
      >
        <CompanyAvatar company={job.company} size={40} />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-start gap-x-2">
            <Text
              numberOfLines={2}
              className="min-w-28 flex-1 text-lg font-bold leading-6 text-ink"
            >
              {job.title}
            </Text>
            <PayText job={job} />
          </View>
          <Text numberOfLines={1} className="text-sm text-body">
            {job.company.name}
          </Text>
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            <ApplicationStatusPill status={status} />
            {job.state !== 'open' && <JobStatePill state={job.state} />}
            {changedTerms.length > 0 && (
              <StatusPill tone="warning" label={t('applications.changed.mark')} />
            )}
          </View>
        </View>
      </Pressable>
      <View className="mx-3.5 flex-row items-center gap-2 border-t border-hairline py-1">
        <Text className="flex-1 text-sm text-muted">
          {t('applications.sentOn', { day: format.day(sentAt) })}
        </Text>
        <ApplicationChatButton small variant="soft" application={application} />
      </View>
    </View>
  );
}
