import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button closes the overlay that opened last. */
export function useCloseKey(onClose) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
