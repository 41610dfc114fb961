import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { ConfirmProvider } from './confirm';
import { ToastHost } from './toast';

/** Hosts sheets, confirmations and toasts. The toast host is last, so that it shows over a sheet. */
export function OverlayProvider({ children }) {
  return (
    <ConfirmProvider>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastHost />
    </ConfirmProvider>
  );
}
