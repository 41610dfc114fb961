import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { goBack, toast, useErrorText } from '@/components/ui';
import { useT } from '@/locales';
import { useDecideMutation, useFindNextWaitingMutation } from '@/store/reviewApi';
import { itemPath, listPath } from './paths';

const OVERTAKEN = ['stale_revision', 'move_not_allowed'];

const isWaiting = ({ status }) => status === 'pending' || status === 'open';

/**
 * Decides on one item and opens the next. A decision always names the revision in `seen`, which
 * moves only when the reviewer says so, never because the item was fetched again.
 */
export function useDecision(kind, item) {
  const t = useT();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const params = useLocalSearchParams();
  const [send] = useDecideMutation();
  const [findNext] = useFindNextWaitingMutation();
  const [seen, setSeen] = useState(item);
  const [busyWith, setBusyWith] = useState(null);
  const running = useRef(false);
  const flagged = params.flagged ? true : undefined;

  async function moveOn() {
    const next = params.detour ? {} : await findNext({ kind, flagged, after: seen });
    if (!navigation.isFocused()) return;
    if (params.detour) goBack(listPath(kind));
    else if (next.data) router.replace(itemPath(kind, next.data, { flagged }));
    else router.dismissTo(listPath(kind));
  }

  /** Gives false if the action failed and can be tried again as it is. */
  async function run(name, action) {
    if (running.current) return false;
    running.current = true;
    setBusyWith(name);
    try {
      await action();
      await moveOn();
      return true;
    } catch (error) {
      if (!error?.reason) throw error;
      toast.error(errorText(error));
      return OVERTAKEN.includes(error.reason);
    } finally {
      running.current = false;
      setBusyWith(null);
    }
  }

  const decide = (decision, input) =>
    run(decision, async () => {
      await send({ kind, id: item.id, decision, revision: seen.revision, ...input }).unwrap();
      toast.success(t(`review.decided.${decision}`));
    });

  // The reviewer's own decision changes the status too, just before the next item opens.
  const waiting = isWaiting(item) || (Boolean(busyWith) && busyWith !== 'skip');
  return {
    seen,
    waiting,
    busyWith,
    edited: waiting && item.revision !== seen.revision,
    overtaken: !waiting && isWaiting(seen),
    inQueue: !params.detour,
    decide,
    skip: () => run('skip', () => {}),
    acceptEdit: () => setSeen(item),
  };
}
