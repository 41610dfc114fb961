import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { useGetConversationQuery } from '@/store/chatApi';
import { useUser } from '@/store/session';
import { MessageList } from './MessageList';
import { PinnedJob } from './PinnedJob';
import { ThreadFooter } from './ThreadFooter';
import { ThreadMenu } from './ThreadMenu';
import { useConversationText } from './useConversationText';
import { useThread } from './useThread';

const INBOX = { seeker: '/messages', employer: '/hr/messages' };

function ThreadBody({ thread, onReportFee }) {
  const t = useT();
  const { role } = useUser();
  const { rows, loaded, error, reload } = thread;
  if (!loaded && !error) return <LoadingState />;
  if (rows.length > 0)
    return <MessageList key={loaded} thread={thread} onReportFee={onReportFee} />;
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow">
      {loaded ? (
        <EmptyState
          icon={MessageCircle}
          title={t('chat.start')}
          text={t(`chat.${role}.emptyThread`)}
        />
      ) : (
        <ErrorState error={error} onRetry={reload} />
      )}
    </ScrollView>
  );
}

export function ThreadScreen() {
  const t = useT();
  const { id } = useLocalSearchParams();
  const { role } = useUser();
  const { titleOf } = useConversationText();
  const { currentData: conversation, error } = useGetConversationQuery(id);
  const thread = useThread(id, conversation);
  const [report, setReport] = useState(null);
  const reportFee = useCallback(() => setReport({ initialReason: 'fee_charged' }), []);
  const isSeeker = role === 'seeker';

  if (error?.status === 404 || error?.reason === 'wrong_role') {
    return (
      <Screen title={t('chat.title')} backTo={INBOX[role]}>
        <ErrorState error={error} />
      </Screen>
    );
  }

  const heading = conversation && {
    title: titleOf(conversation),
    subtitle: isSeeker ? conversation.company.contactRole : undefined,
    toolbar: <PinnedJob conversation={conversation} />,
    actions: (
      <ThreadMenu conversation={conversation} onReport={isSeeker && (() => setReport({}))} />
    ),
  };
  return (
    <Screen
      scroll={false}
      ground="white"
      title={t('chat.title')}
      backTo={INBOX[role]}
      footer={<ThreadFooter conversationId={id} conversation={conversation} rows={thread.rows} />}
      {...heading}
    >
      <ThreadBody thread={thread} onReportFee={isSeeker && reportFee} />
      {report && conversation && (
        <ReportSheet
          open
          jobId={conversation.jobId}
          conversationId={id}
          onClose={() => setReport(null)}
          {...report}
        />
      )}
    </Screen>
  );
}
