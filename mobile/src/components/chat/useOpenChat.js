import { router } from 'expo-router';
import { useRef } from 'react';
import { toast, useErrorText } from '@/components/ui';
import { useOpenConversationMutation } from '@/store/chatApi';

/** Gives `openChat({jobId, seekerId})`, which shows that conversation or says why it cannot. */
export function useOpenChat() {
  const [openConversation] = useOpenConversationMutation();
  const errorText = useErrorText();
  const opening = useRef(false);

  return async ({ jobId, seekerId }) => {
    if (opening.current) return;
    opening.current = true;
    const { data, error } = await openConversation({ jobId, seekerId });
    opening.current = false;
    if (error) toast.error(errorText(error));
    else router.push(`/chat/${data.id}`);
  };
}
