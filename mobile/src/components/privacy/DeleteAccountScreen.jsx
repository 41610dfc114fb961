import { RESTORE_DAYS as days } from '@domain/privacy/lists.js';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useDispatch } from 'react-redux';
import { Button, Group, Screen, toast, useConfirm, useErrorText } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useDeleteAccountMutation } from '@/store/privacyApi';
import { useUser } from '@/store/session';
import { forgetSession } from '@/store/sessionActions';
import { ExportRow } from './ExportRow';
import { Points } from './Points';

const STAGES = { now: EyeOff, meanwhile: RotateCcw, after: Trash2 };

export function DeleteAccountScreen({ onBack }) {
  const t = useT();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const online = useIsOnline();
  const role = useUser()?.role;
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();

  const wording = role === 'seeker' || role === 'employer' ? role : 'other';
  const stages = Object.entries(STAGES).map(([stage, icon]) => ({
    icon,
    title: t(`privacy.deletion.stages.${stage}`, { days }),
    text: t(`privacy.deletion.${wording}.${stage}`),
  }));

  async function confirmDeletion() {
    const confirmed = await confirm({
      title: t('privacy.deletion.question'),
      text: t('privacy.deletion.effect', { days }),
      confirmLabel: t('privacy.deletion.confirm'),
    });
    if (!confirmed) return;
    const { error } = await deleteAccount();
    if (error) return toast.error(errorText(error));
    await dispatch(forgetSession());
    toast.success(t('privacy.deletion.done'));
  }

  return (
    <Screen
      title={t('settings.deleteAccount')}
      backTo="/settings"
      onBack={onBack}
      footer={
        <Button
          variant="danger"
          label={t('privacy.deletion.start')}
          busy={isLoading}
          disabled={!online}
          onPress={confirmDeletion}
        />
      }
    >
      <Points points={stages} />
      <Group title={t('privacy.deletion.before')}>
        <ExportRow />
      </Group>
    </Screen>
  );
}
