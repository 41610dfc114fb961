import { useState } from 'react';
import { Card, ChangeList, Section } from '@/components/ui';
import { useT } from '@/locales';
import { ItemScreen } from './ItemScreen';
import { ReasonSheet } from './ReasonSheet';
import { useDecision } from './useDecision';

const COMMON_REASONS = {
  companies: ['unreadable', 'mismatch', 'notLicence', 'agency', 'codeHeld'],
  jobs: ['fee', 'agencyWork', 'contact', 'discrimination', 'pay', 'place', 'vague'],
};

function Changes({ title, changes }) {
  if (changes.length === 0) return null;
  return (
    <Card>
      <Section title={title}>
        <ChangeList changes={changes} />
      </Section>
    </Card>
  );
}

/** An ItemScreen for a company or a job. `compare(before, after)` lists what changed. */
export function ApprovalScreen({ kind, item, canApprove, compare, lead, rest, ...layout }) {
  const t = useT();
  const decision = useDecision(kind, item);
  const [rejecting, setRejecting] = useState(false);
  const buttons = [
    {
      name: 'reject',
      label: t('review.reject'),
      variant: 'outline',
      onPress: () => setRejecting(true),
    },
    {
      name: 'approve',
      label: t('review.approve'),
      disabled: !canApprove,
      onPress: () => decision.decide('approve'),
    },
  ];
  return (
    <ItemScreen
      {...{ kind, item, decision, buttons, ...layout }}
      lead={
        <>
          {decision.edited && (
            <Changes title={t('review.edited.changes')} changes={compare(decision.seen, item)} />
          )}
          {lead}
        </>
      }
      rest={
        <>
          {item.approved && (
            <Changes title={t('review.sinceApproval')} changes={compare(item.approved, item)} />
          )}
          {rest}
        </>
      }
    >
      <ReasonSheet
        open={rejecting}
        action="reject"
        common={COMMON_REASONS[kind]}
        onClose={() => setRejecting(false)}
        onSubmit={(input) => decision.decide('reject', input)}
      />
    </ItemScreen>
  );
}
