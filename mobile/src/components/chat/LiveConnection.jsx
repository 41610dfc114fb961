import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { toast } from '@/components/ui';
import { useLatest } from '@/components/ui/useLatest';
import { useT } from '@/locales';
import { useChatEngine } from '@/store/chatEngine';
import { useIsOnline } from '@/store/connectivity';
import { followLiveUpdates } from '@/store/liveUpdates';
import { selectMessageAlerts } from '@/store/preferences';
import { selectAcceptanceRequired, useUser } from '@/store/session';

const ALERT_CHARACTERS = 40;

function useMessageAlerts(engine, ownId) {
  const t = useT();
  const pathname = usePathname();
  const wanted = useSelector(selectMessageAlerts);
  const show = useLatest((path) => pathname !== path && router.push(path));
  const alert = useLatest(({ type, message }) => {
    if (!wanted || type !== 'message.new' || message.senderId === ownId) return;
    const path = `/chat/${message.conversationId}`;
    if (pathname === path) return;
    const characters = [...message.text.replace(/\s+/g, ' ')];
    const text = characters.splice(0, ALERT_CHARACTERS).join('') + (characters.length ? '…' : '');
    toast.info(t('chat.alert', { text }), { onPress: () => show(path) });
  });
  useEffect(() => engine.subscribe(alert), [engine, alert]);
}

function OpenConnection({ ownId }) {
  const dispatch = useDispatch();
  const engine = useChatEngine();
  const online = useIsOnline();
  useMessageAlerts(engine, ownId);

  useEffect(() => {
    const stopFollowing = followLiveUpdates(engine, dispatch);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') engine.wake();
    });
    engine.start();
    return () => {
      engine.stop();
      foreground.remove();
      stopFollowing();
    };
  }, [engine, dispatch]);

  useEffect(() => {
    engine.wake();
  }, [engine, online]);

  return null;
}

/** Holds the socket open behind the screens. Nothing is pushed to reviewers, so they have none. */
export function LiveConnection() {
  const user = useUser();
  const acceptanceRequired = useSelector(selectAcceptanceRequired);
  if (!user || user.role === 'reviewer' || acceptanceRequired) return null;
  return <OpenConnection ownId={user.id} />;
}
