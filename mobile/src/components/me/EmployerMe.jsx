import Building from 'lucide-react-native/icons/building';
import { CompanyAvatar } from '@/components/jobs';
import { LinkRow } from '@/components/settings/LinkRow';
import { Group } from '@/components/ui';
import { useT } from '@/locales';
import { useOwnCompany } from '@/store/hiringApi';
import { useUser } from '@/store/session';
import { MeScreen } from './MeScreen';

export function EmployerMe() {
  const t = useT();
  const { onboarded } = useUser();
  const { data: company } = useOwnCompany();
  return (
    <MeScreen name={company?.name} avatar={<CompanyAvatar company={company} size={64} />}>
      <Group>
        <LinkRow
          icon={Building}
          label={onboarded ? t('settings.me.company') : t('settings.me.addCompany')}
          href={onboarded ? '/hr/company' : '/hr/company-form'}
        />
      </Group>
    </MeScreen>
  );
}
