import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Text, View } from 'react-native';
import { PlaceMap } from '@/components/map';
import {
  Button,
  Card,
  DetailRow,
  Notice,
  QueryView,
  Screen,
  Section,
  WaitingPanel,
} from '@/components/ui';
import { useT } from '@/locales';
import { useOwnCompany } from '@/store/hiringApi';
import { colors } from '@/styles/colors';
import { reviewerReason } from './CompanyNotice';
import { LicencePhoto } from './LicenceField';
import { NoCompany } from './NoCompany';

const VERDICTS = {
  verified: { icon: BadgeCheck, ground: 'bg-success-tint', color: colors.success },
  rejected: { icon: CircleAlert, ground: 'bg-danger-tint', color: colors.danger },
  suspended: { icon: Ban, ground: 'bg-danger-tint', color: colors.danger },
};
const DETAILS = ['name', 'creditCode', 'contactRole', 'address'];

const editCompany = () => router.push('/hr/company-form');
const postJob = () => router.push('/hr/job-form');

function Verdict({ company }) {
  const t = useT();
  const { icon: Icon, ground, color } = VERDICTS[company.status];
  const reason = reviewerReason(company);
  return (
    <Card className="items-center gap-2">
      <View className={`my-2 h-20 w-20 items-center justify-center rounded-full ${ground}`}>
        <Icon size={40} strokeWidth={1.5} color={color} />
      </View>
      <Text role="heading" aria-level={2} className="text-center text-2xl font-bold text-ink">
        {t(`hiring.status.${company.status}.title`)}
      </Text>
      <Text className="text-center text-base text-muted">
        {t(`hiring.status.${company.status}.text`)}
      </Text>
      {Boolean(reason) && (
        <Notice
          tone="danger"
          className="mt-2 self-stretch"
          title={t('hiring.reason')}
          text={reason}
        />
      )}
    </Card>
  );
}

function Details({ company }) {
  const t = useT();
  const edit = <Button small variant="text" label={t('common.edit')} onPress={editCompany} />;
  return (
    <Card>
      <Section title={t('hiring.company.details')} action={company.status === 'verified' && edit}>
        <View>
          {DETAILS.map((field) => (
            <DetailRow key={field} label={t(`hiring.company.${field}`)} value={company[field]} />
          ))}
        </View>
        <PlaceMap still point={company} />
        <LicencePhoto path={company.licenceImageUrl} />
      </Section>
    </Card>
  );
}

export function CompanyStatusScreen() {
  const t = useT();
  const query = useOwnCompany();
  const status = query.currentData?.status;
  const frame = { title: t('hiring.company.title'), backTo: '/hr/jobs' };

  if (status === 'pending') {
    return (
      <Screen ground="dark" {...frame}>
        <WaitingPanel
          title={t('hiring.status.pending.title')}
          text={t('hiring.status.pending.text')}
        >
          <Button variant="white" label={t('hiring.jobs.post')} onPress={postJob} />
          <Button variant="text-white" label={t('hiring.company.edit')} onPress={editCompany} />
        </WaitingPanel>
      </Screen>
    );
  }
  const footers = {
    verified: <Button label={t('hiring.jobs.post')} onPress={postJob} />,
    rejected: <Button label={t('hiring.correct')} onPress={editCompany} />,
  };
  return (
    <Screen {...frame} footer={footers[status]}>
      <QueryView query={query}>
        {(company) =>
          company ? (
            <>
              <Verdict company={company} />
              <Details company={company} />
            </>
          ) : (
            <NoCompany />
          )
        }
      </QueryView>
    </Screen>
  );
}
