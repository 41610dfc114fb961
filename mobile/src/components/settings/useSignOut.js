import { useDispatch } from 'react-redux';
import { useConfirm } from '@/components/ui';
import { useT } from '@/locales';
import { signOut } from '@/store/sessionActions';

/** Asks first, because signing out removes drafts and unsent messages. */
export function useSignOut() {
  const t = useT();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  return async () => {
    const confirmed = await confirm({
      title: t('settings.signOutQuestion'),
      text: t('settings.signOutEffect'),
      confirmLabel: t('settings.signOut'),
    });
    if (confirmed) dispatch(signOut());
  };
}
