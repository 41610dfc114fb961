import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { ApplicationStatusPill } from '@/components/applications/ApplicationStatusPill';
import { dotted, useResumeText } from '@/components/resume/useResumeText';
import { Avatar, Card, useFormat } from '@/components/ui';
import { useT } from '@/locales';

function ResumeLines({ resume }) {
  const { person, pay } = useResumeText(resume);
  const jobsHeld = resume.experience.map(({ title }) => title);
  return (
    <>
      <Text className="text-sm text-body">{person}</Text>
      <Text numberOfLines={1} className="text-sm text-muted">
        {dotted([pay, ...jobsHeld])}
      </Text>
    </>
  );
}

export function ApplicantRow({ application }) {
  const t = useT();
  const format = useFormat();
  const { id, job, status, sentAt, resumeSnapshot: resume } = application;
  return (
    <Card
      testID="applicant-row"
      className="gap-3"
      onPress={() => router.push(`/hr/applicant/${id}`)}
    >
      <View className="flex-row gap-3">
        <View>
          <Avatar name={resume?.name} />
          {status === 'sent' && (
            <View className="absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-white bg-link" />
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-start gap-2">
            <Text
              numberOfLines={1}
              className={`flex-1 text-lg font-bold leading-6 ${resume ? 'text-ink' : 'text-muted'}`}
            >
              {resume?.name ?? t('applications.applicants.hiddenName')}
            </Text>
            <ApplicationStatusPill status={status} />
          </View>
          {resume ? (
            <ResumeLines resume={resume} />
          ) : (
            <Text className="text-sm text-muted">
              {t(`applications.applicants.hidden.${application.resumeHiddenBecause}`)}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row gap-3 border-t border-hairline pt-2.5">
        <Text numberOfLines={1} className="flex-1 text-sm text-body">
          {t('applications.applicants.appliedFor', { job: job.title })}
        </Text>
        <Text className="text-sm text-muted">{format.timeOrDay(sentAt)}</Text>
      </View>
    </Card>
  );
}
