import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { View } from 'react-native';
import { SendResumeButton } from '@/components/applications/SendResumeButton';
import { SharingNotice } from '@/components/applications/SharingNotice';
import { useOpenChat } from '@/components/chat/useOpenChat';
import { JobTerms } from '@/components/jobs';
import { ReportSheet } from '@/components/reports/ReportSheet';
import {
  Button,
  Card,
  IconButton,
  Notice,
  Row,
  Screen,
  toast,
  useErrorText,
  useFormat,
} from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useSetJobSavedMutation } from '@/store/jobsApi';
import { ApplicationNotice } from './ApplicationNotice';
import { CompanySummary } from './CompanySummary';
import { Workplace } from './Workplace';

function SaveButton({ job }) {
  const t = useT();
  const errorText = useErrorText();
  const online = useIsOnline();
  const [setSaved, { isLoading }] = useSetJobSavedMutation();

  async function toggle() {
    if (isLoading) return;
    const saved = !job.saved;
    const { error } = await setSaved({ id: job.id, saved });
    if (error) toast.error(errorText(error));
    else toast.success(t(saved ? 'jobs.detail.saved' : 'jobs.detail.unsaved'));
  }

  return (
    <IconButton
      onDark
      icon={Bookmark}
      filled={job.saved}
      label={t(job.saved ? 'jobs.detail.unsave' : 'jobs.detail.save')}
      disabled={!online || (job.state !== 'open' && !job.saved)}
      onPress={toggle}
    />
  );
}

function PinnedActions({ job }) {
  const t = useT();
  const online = useIsOnline();
  const openChat = useOpenChat();
  const canChat = Boolean(job.conversationId) || (online && job.state === 'open');
  return (
    <View className="flex-row gap-2">
      <Button
        className="flex-1"
        variant="outline"
        label={t('jobs.detail.chat')}
        disabled={!canChat}
        onPress={() =>
          job.conversationId
            ? router.push(`/chat/${job.conversationId}`)
            : openChat({ jobId: job.id })
        }
      />
      <SendResumeButton className="flex-1" job={job} />
    </View>
  );
}

export function JobDetail({ job }) {
  const t = useT();
  const format = useFormat();
  const [reporting, setReporting] = useState(false);
  const isOpen = job.state === 'open';
  const report = { label: t('jobs.detail.report'), onPress: () => setReporting(true) };
  const times = [
    t('jobs.detail.posted', { when: format.ago(job.publishedAt) }),
    job.updatedAt !== job.publishedAt &&
      t('jobs.detail.updated', { when: format.ago(job.updatedAt) }),
  ];

  return (
    <Screen
      title={t('jobs.detail.title')}
      backTo="/home"
      actions={
        <>
          <SaveButton job={job} />
          <IconButton onDark icon={Flag} {...report} />
        </>
      }
      footer={<PinnedActions job={job} />}
    >
      {!isOpen && (
        <Notice
          tone={job.state === 'removed' ? 'danger' : 'warning'}
          text={t(`jobs.detail.states.${job.state}`)}
          action={{
            label: t('jobs.detail.findOthers'),
            onPress: () => router.dismissTo('/search'),
          }}
        />
      )}
      {job.applied && <ApplicationNotice applicationId={job.applicationId} />}
      <JobTerms job={job} note={times.filter(Boolean).join(' · ')} />
      <Card className="gap-1 pb-1">
        <CompanySummary company={job.company} />
        <Row
          flush
          label={t('jobs.company.seeJobs')}
          onPress={() => router.push(`/company/${job.companyId}`)}
        />
      </Card>
      <Workplace job={job} />
      <Notice
        tone="warning"
        title={t('jobs.detail.safety')}
        text={t('jobs.detail.safetyText')}
        action={{ ...report, label: t('jobs.detail.tellUs') }}
      />
      {isOpen && !job.applied && <SharingNotice company={job.company} />}
      <ReportSheet open={reporting} jobId={job.id} onClose={() => setReporting(false)} />
    </Screen>
  );
}
