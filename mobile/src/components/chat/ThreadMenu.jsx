import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { IconButton, Row, Sheet } from '@/components/ui';
import { useT } from '@/locales';
import { useConversationActions } from './useConversationActions';

export function ThreadMenu({ conversation, onReport }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const { block, unblock, unavailable } = useConversationActions(conversation);
  const { blockedByMe } = conversation;
  const choice = (action) => ({
    flush: true,
    disabled: unavailable,
    onPress() {
      setOpen(false);
      action();
    },
  });
  return (
    <>
      <IconButton onDark icon={Ellipsis} label={t('chat.options')} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('chat.options')}
        className="px-4 pb-4"
      >
        {onReport && (
          <Row
            icon={Flag}
            label={t('chat.report')}
            hint={t('chat.reportHint')}
            {...choice(onReport)}
          />
        )}
        <Row
          icon={Ban}
          danger={!blockedByMe}
          label={t(blockedByMe ? 'chat.block.lift' : 'chat.block.action')}
          {...choice(blockedByMe ? unblock : block)}
        />
      </Sheet>
    </>
  );
}
