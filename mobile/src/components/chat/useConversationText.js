import { useT } from '@/locales';
import { useUser } from '@/store/session';

/** How a conversation and its messages are worded for the person who is signed in. */
export function useConversationText() {
  const t = useT();
  const isSeeker = useUser().role === 'seeker';
  return {
    /** An employer has no name until the seeker has disclosed it, and none once it is withdrawn. */
    titleOf({ company, seekerName, readOnlyReason }) {
      if (isSeeker) return company.name;
      if (readOnlyReason === 'account_deleted') return t('chat.deletedAccount');
      return seekerName || t('chat.unnamedSeeker');
    },
    textOf({ kind, text }) {
      if (text === '') return t('chat.erased');
      return kind === 'phone' ? t('chat.phone.message', { number: text }) : text;
    },
  };
}
