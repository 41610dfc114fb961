import Ban from 'lucide-react-native/icons/ban';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { Group, Row, toast } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useDecideMutation } from '@/store/reviewApi';
import { detourPath } from './paths';
import { ReasonSheet } from './ReasonSheet';

const ACTIONS = {
  suspend: { icon: Ban, common: ['charged', 'fakeJobs', 'agency'] },
  reinstate: { icon: ShieldCheck, optional: true },
  release: { icon: LockOpen, common: ['notOwner', 'newAccount'] },
};

function CompanyAction({ company, decision }) {
  const t = useT();
  const online = useIsOnline();
  const [decide] = useDecideMutation();
  const [open, setOpen] = useState(false);
  const { icon, common, optional } = ACTIONS[decision];

  async function send(input) {
    await decide({ kind: 'companies', id: company.id, decision, ...input }).unwrap();
    toast.success(t(`review.decided.${decision}`));
    return true;
  }
  return (
    <>
      <Row
        icon={icon}
        danger={!optional}
        label={t(`review.ask.${decision}.title`)}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      <ReasonSheet
        {...{ open, common, optional }}
        action={decision}
        name={company.name}
        onClose={() => setOpen(false)}
        onSubmit={send}
      />
    </>
  );
}

export function CompanyActions({ company }) {
  const decision = company.status === 'suspended' ? 'reinstate' : 'suspend';
  return (
    <Group>
      <CompanyAction key={decision} company={company} decision={decision} />
      {company.holdsCreditCode && <CompanyAction company={company} decision="release" />}
    </Group>
  );
}

/** The other companies with this one's credit code. The holder's can be released from here. */
export function SameCodeCompanies({ companies }) {
  const t = useT();
  if (companies.length === 0) return null;
  const held = companies.some((other) => other.holdsCreditCode);
  return (
    <Group title={t('review.company.sameCode')} note={held && t('review.company.heldNote')}>
      {companies.map((other) => (
        <Fragment key={other.id}>
          <Row
            label={other.name}
            hint={t(other.holdsCreditCode ? 'review.company.holder' : 'review.company.claimant', {
              status: t(`review.statuses.${other.status}`),
            })}
            onPress={() => router.push(detourPath('companies', other.id))}
          />
          {other.holdsCreditCode && <CompanyAction company={other} decision="release" />}
        </Fragment>
      ))}
    </Group>
  );
}
