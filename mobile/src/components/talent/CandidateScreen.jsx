import { useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { CompanyGate } from '@/components/applicants/CompanyGate';
import { JobPicker } from '@/components/applicants/JobPicker';
import { useOpenChat } from '@/components/chat/useOpenChat';
import { SharedResume } from '@/components/resume/SharedResume';
import { Button, Notice, QueryView, Screen, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useGetTalentProfileQuery } from '@/store/talentApi';

function StartChat({ seekerId }) {
  const t = useT();
  const online = useIsOnline();
  const openChat = useOpenChat();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Button
        icon={MessageCircle}
        label={t('talent.chat')}
        disabled={!online}
        onPress={() => setPicking(true)}
      />
      <JobPicker
        open={picking}
        status="live"
        title={t('talent.chooseJob')}
        emptyText={t('talent.needsLiveJob')}
        onPick={(job) => openChat({ jobId: job.id, seekerId })}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

export function CandidateScreen() {
  const t = useT();
  const format = useFormat();
  const { userId } = useLocalSearchParams();
  const query = useGetTalentProfileQuery(userId);
  return (
    <Screen
      title={t('talent.one')}
      backTo="/hr/talent"
      footer={query.currentData && <StartChat seekerId={userId} />}
    >
      <CompanyGate query={query}>
        <QueryView query={query}>
          {(profile) => (
            <>
              <SharedResume
                resume={profile}
                note={t('resume.refreshed', { when: format.ago(profile.refreshedAt) })}
              />
              <Notice tone="neutral" text={t('talent.disclosed')} />
            </>
          )}
        </QueryView>
      </CompanyGate>
    </Screen>
  );
}
