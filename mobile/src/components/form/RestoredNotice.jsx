import { Notice, useConfirmDiscard } from '@/components/ui';
import { useT } from '@/locales';

/** Says that a form opened with earlier edits, and offers to drop them. */
export function RestoredNotice({ draft }) {
  const t = useT();
  const confirmDiscard = useConfirmDiscard();
  async function startOver() {
    if (await confirmDiscard()) draft.startOver();
  }
  if (!draft.restored) return null;
  return (
    <Notice
      text={t('hiring.restored')}
      action={{ label: t('hiring.startOver'), onPress: startOver }}
    />
  );
}
