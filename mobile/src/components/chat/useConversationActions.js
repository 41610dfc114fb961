import { toast, useConfirm, useErrorText } from '@/components/ui';
import { useT } from '@/locales';
import { useActOnConversationMutation } from '@/store/chatApi';
import { useIsOnline } from '@/store/connectivity';

/** Block, unblock and share-phone. `unavailable` holds offline and while one is under way. */
export function useConversationActions({ id, company }) {
  const t = useT();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const online = useIsOnline();
  const [actOnConversation, { isLoading }] = useActOnConversationMutation();

  async function act(action) {
    const { error } = await actOnConversation({ id, action });
    if (error) toast.error(errorText(error));
  }

  return {
    unavailable: !online || isLoading,
    unblock: () => act('unblock'),
    async block() {
      const question = { title: t('chat.block.title'), text: t('chat.block.text') };
      if (await confirm({ ...question, confirmLabel: t('chat.block.action') })) await act('block');
    },
    async sharePhone() {
      const agreed = await confirm({
        title: t('chat.phone.title'),
        text: t('chat.phone.text', { company: company.name }),
        confirmLabel: t('chat.phone.confirm'),
        danger: false,
      });
      if (agreed) await act('share-phone');
    },
  };
}
