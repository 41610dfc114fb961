import { router, useLocalSearchParams } from 'expo-router';
import { Text, View } from 'react-native';
import { isOpenApplication } from '@domain/applicationStatus.js';
import { JobRow, useJobChanges } from '@/components/jobs';
import { SharedResume } from '@/components/resume/SharedResume';
import { Button, Card, ChangeList, QueryView, Screen, Section } from '@/components/ui';
import { useT } from '@/locales';
import { useGetApplicationQuery } from '@/store/applicationsApi';
import { useIsOnline } from '@/store/connectivity';
import { ApplicationChatButton } from './ApplicationChatButton';
import { ApplicationStatusPill } from './ApplicationStatusPill';
import { Timeline } from './Timeline';
import { useStatusChange } from './useStatusChange';

function Actions({ application }) {
  const t = useT();
  const online = useIsOnline();
  const { change, changing } = useStatusChange(application.id);
  return (
    <View className="flex-row gap-2">
      {isOpenApplication(application.status) && (
        <Button
          variant="outline"
          label={t('applications.moves.withdrawn.label')}
          busy={changing}
          disabled={!online}
          onPress={() => change('withdrawn')}
        />
      )}
      <ApplicationChatButton variant="primary" className="flex-1" application={application} />
    </View>
  );
}

function Details({ application }) {
  const t = useT();
  const { changes } = useJobChanges();
  const { job, jobSnapshot, changedTerms, status, timeline, resumeSnapshot } = application;
  return (
    <>
      <JobRow job={job} showCity onPress={() => router.push(`/job/${job.id}`)} />
      {changedTerms.length > 0 && (
        <Card>
          <Section title={t('applications.changed.title')}>
            <ChangeList changes={changes(jobSnapshot, job)} />
          </Section>
        </Card>
      )}
      <Card>
        <Section
          title={t('applications.progress')}
          action={<ApplicationStatusPill status={status} />}
        >
          <Text className="pb-2 text-sm text-muted">{t(`applications.advice.${status}`)}</Text>
          <Timeline steps={timeline} />
        </Section>
      </Card>
      <Section title={t('applications.resumeSent')} className="pt-2">
        <Text className="text-sm text-muted">{t('applications.resumeFrozen')}</Text>
      </Section>
      <SharedResume resume={resumeSnapshot} />
    </>
  );
}

export function ApplicationScreen() {
  const t = useT();
  const query = useGetApplicationQuery(useLocalSearchParams().id);
  return (
    <Screen
      title={t('applications.one')}
      backTo="/sent"
      footer={query.currentData && <Actions application={query.currentData} />}
    >
      <QueryView query={query}>{(application) => <Details application={application} />}</QueryView>
    </Screen>
  );
}
