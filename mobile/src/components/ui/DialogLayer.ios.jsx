import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';

/** Not a Modal: iOS shows one at a time, and would never show a consent page that came meanwhile. */
export function DialogLayer({ onClose, children }) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <View aria-modal onAccessibilityEscape={onClose} className="absolute inset-0">
      {children}
    </View>
  );
}
