import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';
import { OverlayProvider } from '@/components/ui';
import { useT } from '@/locales';
import { removeSharedFiles } from '@/services/shareFile';
import { useUser } from '@/store/session';
import { ConsentScreen } from './ConsentScreen';
import { DeclinedScreen } from './DeclinedScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { RecordAcceptance } from './RecordAcceptance';
import { useConsent } from './useConsent';

const covered = Platform.select({ web: { visibility: 'hidden' } });
const PAGE_BEFORE = { declined: 'lists', delete: 'declined' };

/** A modal, so that it also covers an open sheet. It therefore needs its own dialogs and toasts. */
function ConsentOverlay({ userId, step, version, listsQuery, lastAccepted }) {
  const t = useT();
  // Signing out starts again in the same Modal: iOS cannot show a new one while the old one closes.
  const [turned, setTurned] = useState({ userId, page: 'lists' });
  const page = turned.userId === userId ? turned.page : 'lists';
  const setPage = (next) => setTurned({ userId, page: next });
  const back = () => (page === 'lists' ? BackHandler.exitApp() : setPage(PAGE_BEFORE[page]));
  useEffect(() => Keyboard.dismiss(), []);

  const pages = {
    lists: (
      <ConsentScreen
        listsQuery={listsQuery}
        lastAccepted={lastAccepted}
        onDecline={() => setPage('declined')}
      />
    ),
    declined: <DeclinedScreen onReadAgain={back} onDelete={() => setPage('delete')} />,
    delete: <DeleteAccountScreen onBack={back} />,
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('settings.privacyLists')}
      onRequestClose={back}
    >
      {/* Takes the focus that a browser would otherwise give to the first button. */}
      <View tabIndex={-1} className="flex-1 items-center bg-ink-raised web:outline-none">
        <View className="w-full flex-1 web:max-w-[480px]">
          <OverlayProvider>
            {step === 'record' ? <RecordAcceptance version={version} /> : pages[page]}
          </OverlayProvider>
        </View>
      </View>
    </Modal>
  );
}

/** Asks for acceptance over `children`, which stay mounted, so that no draft or place is lost. */
export function ConsentGate({ children }) {
  const userId = useUser()?.id;
  const consent = useConsent();
  const asking = consent.step !== null;

  useEffect(() => {
    if (!userId) removeSharedFiles();
  }, [userId]);

  return (
    <>
      <View className="flex-1" aria-hidden={asking} style={asking ? covered : undefined}>
        {children}
      </View>
      {asking && <ConsentOverlay userId={userId} {...consent} />}
    </>
  );
}
