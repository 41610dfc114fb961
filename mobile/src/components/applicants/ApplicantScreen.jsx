import { useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { nextApplicationStatuses } from '@domain/applicationStatus.js';
import { ApplicationChatButton } from '@/components/applications/ApplicationChatButton';
import { ApplicationStatusPill } from '@/components/applications/ApplicationStatusPill';
import { Timeline } from '@/components/applications/Timeline';
import { useStatusChange } from '@/components/applications/useStatusChange';
import { SharedResume } from '@/components/resume/SharedResume';
import { Button, Card, Notice, QueryView, Row, Screen, Section, Sheet } from '@/components/ui';
import { useT } from '@/locales';
import { useGetApplicantQuery } from '@/store/applicationsApi';
import { useIsOnline } from '@/store/connectivity';
import { CompanyGate } from './CompanyGate';

// "Viewed" is not among them: opening this screen sets it.
const MOVE_ICONS = { interview: CalendarCheck, hired: CircleCheck, declined: CircleX };

function Actions({ application }) {
  const t = useT();
  const online = useIsOnline();
  const [choosing, setChoosing] = useState(false);
  const { change, changing } = useStatusChange(application.id);
  const moves = nextApplicationStatuses(application.status, 'employer').filter(
    (status) => MOVE_ICONS[status],
  );
  function choose(status) {
    setChoosing(false);
    change(status);
  }
  return (
    <View className="flex-row gap-2">
      <ApplicationChatButton className="grow" application={application} />
      {moves.length > 0 && (
        <Button
          className="shrink grow"
          label={t('applications.applicants.changeStatus')}
          busy={changing}
          disabled={!online}
          onPress={() => setChoosing(true)}
        />
      )}
      <Sheet
        open={choosing}
        title={t('applications.applicants.changeStatus')}
        className="pb-4"
        onClose={() => setChoosing(false)}
      >
        {moves.map((status) => (
          <Row
            key={status}
            icon={MOVE_ICONS[status]}
            label={t(`applications.moves.${status}.label`)}
            hint={t(`applications.moves.${status}.effect`)}
            danger={status === 'declined'}
            chevron={false}
            onPress={() => choose(status)}
          />
        ))}
      </Sheet>
    </View>
  );
}

function Details({ application }) {
  const t = useT();
  const { job, status, timeline, resumeSnapshot, resumeHiddenBecause } = application;
  return (
    <>
      {resumeSnapshot ? (
        <SharedResume resume={resumeSnapshot} />
      ) : (
        <Notice
          tone="neutral"
          icon={EyeOff}
          title={t('applications.applicants.hiddenName')}
          text={t(`applications.applicants.hidden.${resumeHiddenBecause}`)}
        />
      )}
      <Card>
        <Section
          title={t('applications.progress')}
          action={<ApplicationStatusPill status={status} />}
        >
          <Text className="pb-2 text-sm text-muted">
            {t('applications.applicants.appliedFor', { job: job.title })}
          </Text>
          <Timeline steps={timeline} />
        </Section>
      </Card>
    </>
  );
}

export function ApplicantScreen() {
  const t = useT();
  const query = useGetApplicantQuery(useLocalSearchParams().id);
  const { currentData: application } = query;
  return (
    <Screen
      title={t('applications.applicants.one')}
      subtitle={application?.job.title}
      backTo="/hr/applicants"
      className="gap-3 p-4"
      footer={application && <Actions application={application} />}
    >
      <CompanyGate query={query}>
        <QueryView query={query}>{() => <Details application={application} />}</QueryView>
      </CompanyGate>
    </Screen>
  );
}
