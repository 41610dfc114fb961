import { useState } from 'react';
import { Text, View } from 'react-native';
import { useJobChanges } from '@/components/jobs';
import { Card, Notice } from '@/components/ui';
import { useT } from '@/locales';
import { ApprovalScreen } from './ApprovalScreen';
import { CompanyActions, SameCodeCompanies } from './CompanyActions';
import { CompanyHistory } from './CompanyHistory';
import { CompanyPill } from './CompanyPill';
import { FlagNotices, markFlagged } from './Flags';
import { ItemLoader } from './ItemScreen';
import { LicenceViewer } from './LicenceViewer';
import { PlaceCard } from './PlaceCard';

const TYPED_FIELDS = ['name', 'creditCode', 'contactRole'];

function useCompanyChanges() {
  const t = useT();
  // The address and the pin read the same as a job's.
  const { changes } = useJobChanges();
  const placeOf = ({ address, lat, lng }) => ({ address, lat, lng });
  const newPhoto = {
    label: t('review.licence.title'),
    before: t('review.licence.earlier'),
    after: t('review.licence.replaced'),
  };
  return (before, after) => [
    ...TYPED_FIELDS.filter((field) => before[field] !== after[field]).map((field) => ({
      label: t(`review.company.${field}`),
      before: before[field],
      after: after[field],
    })),
    ...changes(placeOf(before), placeOf(after)),
    ...(before.licenceImageUrl === after.licenceImageUrl ? [] : [newPhoto]),
  ];
}

function Credential({ label, className = '', children }) {
  return (
    <View className="gap-0.5">
      <Text className="text-sm text-muted">{label}</Text>
      <Text selectable className={`text-ink ${className}`}>
        {children}
      </Text>
    </View>
  );
}

function Credentials({ company }) {
  const t = useT();
  return (
    <Card className="gap-3">
      <CompanyPill status={company.status} />
      <Credential label={t('review.company.name')} className="text-xl font-bold">
        {markFlagged(company.flags, 'name', company.name)}
      </Credential>
      <Credential
        label={t('review.company.creditCode')}
        className="text-lg font-semibold tracking-wider"
      >
        {company.creditCode}
      </Credential>
      <Credential label={t('review.company.contactRole')} className="text-base">
        {company.contactRole}
      </Credential>
    </Card>
  );
}

function CompanyReview({ item: company }) {
  const t = useT();
  const compare = useCompanyChanges();
  const [photoShown, setPhotoShown] = useState();
  const { status, licenceImageUrl: photo, sameCodeCompanies } = company;
  const earlierPhoto = company.approved?.licenceImageUrl ?? photo;
  const codeHeld = sameCodeCompanies.some((other) => other.holdsCreditCode);
  return (
    <ApprovalScreen
      kind="companies"
      item={company}
      compare={compare}
      canApprove={photoShown === photo && !codeHeld}
      lead={
        <>
          {status === 'rejected' && (
            <Notice tone="neutral" title={t('review.rejectedFor')} text={company.rejectReason} />
          )}
          {status === 'suspended' && (
            <Notice tone="neutral" title={t('review.suspendedFor')} text={company.suspendReason} />
          )}
          <FlagNotices flags={company.flags} />
          <SameCodeCompanies companies={sameCodeCompanies} />
          <Credentials company={company} />
        </>
      }
      main={
        <>
          <LicenceViewer
            key={photo}
            path={photo}
            title={t('review.licence.title')}
            onLoad={() => setPhotoShown(photo)}
          />
          {earlierPhoto !== photo && (
            <LicenceViewer path={earlierPhoto} title={t('review.licence.lastApproved')} />
          )}
        </>
      }
      rest={
        <>
          <PlaceCard place={company}>{company.address}</PlaceCard>
          <CompanyActions company={company} />
          <CompanyHistory company={company} />
        </>
      }
    />
  );
}

export const CompanyReviewScreen = () => <ItemLoader kind="companies" content={CompanyReview} />;
