import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useOpenChat } from '@/components/chat/useOpenChat';
import { Button } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useUser } from '@/store/session';

/** A chat that exists can always be read; a new one needs an open job. */
export function ApplicationChatButton({ application, ...look }) {
  const t = useT();
  const online = useIsOnline();
  const openChat = useOpenChat();
  const isEmployer = useUser().role === 'employer';
  const { conversationId, job, seekerId, resumeSnapshot } = application;
  const canStart = online && job.state === 'open' && Boolean(resumeSnapshot);

  function open() {
    if (conversationId) router.push(`/chat/${conversationId}`);
    else openChat({ jobId: job.id, seekerId: isEmployer ? seekerId : undefined });
  }
  return (
    <Button
      variant="outline"
      icon={MessageCircle}
      label={t(isEmployer ? 'applications.chat' : 'applications.chatWithHr')}
      disabled={!conversationId && !canStart}
      onPress={open}
      {...look}
    />
  );
}
