import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from '@/components/ui';

/** Asks before leaving a screen with edits. Call the result just before leaving after a save. */
export function useDiscardGuard(dirty) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const released = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return function allowLeaving() {
    released.current = true;
  };
}
