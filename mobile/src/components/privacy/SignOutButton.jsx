import { Button } from '@/components/ui';
import { useSignOut } from '@/components/settings/useSignOut';
import { useT } from '@/locales';

export function SignOutButton() {
  const t = useT();
  const signOut = useSignOut();
  return <Button small variant="text" label={t('settings.signOut')} onPress={signOut} />;
}
