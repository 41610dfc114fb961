import { Modal } from 'react-native';

/** Puts its children over the whole app. */
export function DialogLayer({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
