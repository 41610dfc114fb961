import Sunrise from 'lucide-react-native/icons/sunrise';
import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Row, toast, useConfirm } from '@/components/ui';
import { useT } from '@/locales';
import { askNotificationPermission, readNotificationPermission } from '@/services/notifications';
import { api } from '@/store/api';
import { preferencesChanged, selectDailyPicks } from '@/store/preferences';

export function DailyPicksRow() {
  const t = useT();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const wanted = useSelector(selectDailyPicks);
  const [permission, setPermission] = useState('undetermined');

  // The permission can change while the phone's question or its settings cover the app.
  useEffect(() => {
    const read = () => readNotificationPermission().then(setPermission);
    read();
    const subscription = AppState.addEventListener('change', read);
    return () => subscription.remove();
  }, []);

  async function offerPhoneSettings() {
    const confirmed = await confirm({
      title: t('settings.dailyPicks'),
      text: t('settings.dailyPicksHint.denied'),
      confirmLabel: t('settings.openPhoneSettings'),
      danger: false,
    });
    if (confirmed) Linking.openSettings();
  }

  async function toggle(on) {
    if (permission === 'unsupported') return toast.info(t('settings.dailyPicksHint.unsupported'));
    const answer = on ? await askNotificationPermission({ again: true }) : permission;
    setPermission(answer);
    dispatch(preferencesChanged({ dailyPicks: on }));
    // New picks plan the digest, also when only the permission changed.
    if (on) dispatch(api.util.invalidateTags(['Picks']));
    if (on && answer === 'denied' && permission === 'denied') await offerPhoneSettings();
  }

  const blocked = permission === 'denied' || permission === 'unsupported';
  return (
    <Row
      icon={Sunrise}
      label={t('settings.dailyPicks')}
      hint={t(`settings.dailyPicksHint.${blocked ? permission : 'usual'}`)}
      checked={wanted && permission === 'granted'}
      onToggle={toggle}
    />
  );
}
