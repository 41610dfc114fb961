import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { COMPANY_FIELDS, companyStatusAfter } from '@domain/companyStatus.js';
import { changedFields, pickFields } from '@domain/records.js';
import { companyInput } from '@domain/schemas/companies.js';
import { RestoredNotice, useDraftForm } from '@/components/form';
import {
  Button,
  Notice,
  QueryView,
  Screen,
  StepDots,
  toast,
  useBackButton,
  useConfirm,
} from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { COMPANY_DRAFT } from '@/store/drafts';
import { useOwnCompany, useSaveCompanyMutation } from '@/store/hiringApi';
import { CompanyNotice } from './CompanyNotice';
import { COMPANY_STEPS } from './companySteps';
import { useLicenceUpload } from './useLicenceUpload';

const BLANK = {
  name: '',
  creditCode: '',
  licenceImageUrl: '',
  address: '',
  contactRole: '',
  lat: null,
  lng: null,
};

/** Setup goes step by step. A correction shows every field, since it may be to any one. */
function CompanyForm({ company }) {
  const t = useT();
  const online = useIsOnline();
  const confirm = useConfirm();
  const [saveCompany] = useSaveCompanyMutation();
  const [step, setStep] = useState(0);
  const saved = company ? pickFields(company, COMPANY_FIELDS) : BLANK;
  const { form, draft } = useDraftForm(COMPANY_DRAFT, companyInput, saved);
  const upload = useLicenceUpload((path) => form.setValue('licenceImageUrl', path));
  const stepped = !company;
  const verified = company?.status === 'verified';
  const { isSubmitting } = form.formState;

  function showStepOf(errors = {}) {
    const faulty = COMPANY_STEPS.findIndex(({ fields }) => fields.some((name) => name in errors));
    if (faulty >= 0) setStep(faulty);
  }

  async function next() {
    if (await form.trigger(COMPANY_STEPS[step].fields, { shouldFocus: true })) setStep(step + 1);
  }

  const confirmNewReview = () =>
    confirm({
      title: t('hiring.company.reviewAgain.title'),
      text: t('hiring.company.reviewAgain.text'),
      confirmLabel: t('hiring.company.reviewAgain.confirm'),
    });

  const submit = form.submit(async (values) => {
    if (company && changedFields(company, values, COMPANY_FIELDS).length === 0) {
      return toast.info(t('hiring.company.unchanged'));
    }
    if (verified && !(await confirmNewReview())) return;
    const { error } = await saveCompany({ id: company?.id, ...values });
    if (error) {
      // The server drops a photo that is unused for a day, and a restored form can be older.
      if (error.fields?.licenceImageUrl) form.setValue('licenceImageUrl', '');
      showStepOf(error.fields);
      throw error;
    }
    draft.forget();
    router.dismissTo('/hr/company');
  }, showStepOf);

  const canGoBack = stepped && step > 0;
  const stepBack = canGoBack ? () => setStep(step - 1) : undefined;
  useBackButton(stepBack);
  const mainAction =
    stepped && step < COMPANY_STEPS.length - 1
      ? { label: t('hiring.next'), disabled: upload.busy, onPress: next }
      : {
          label: t('hiring.submit'),
          busy: isSubmitting,
          disabled: !online || upload.busy,
          onPress: submit,
        };

  return (
    <Screen
      ground="white"
      className="gap-5 p-4"
      title={t(stepped ? 'hiring.company.setUp' : 'hiring.company.edit')}
      backTo="/hr/jobs"
      onBack={stepBack}
      toolbar={
        stepped && (
          <StepDots
            steps={COMPANY_STEPS.map(({ name }) => t(`hiring.company.steps.${name}`))}
            current={step}
          />
        )
      }
      footer={
        <View className="flex-row gap-3">
          {canGoBack && (
            <Button variant="outline" label={t('hiring.previous')} onPress={stepBack} />
          )}
          <Button className="flex-1" {...mainAction} />
        </View>
      }
    >
      {company?.status === 'rejected' && <CompanyNotice company={company} />}
      {verified && <Notice tone="warning" text={t('hiring.company.reviewAgain.text')} />}
      {!canGoBack && <RestoredNotice draft={draft} />}
      {(stepped ? [COMPANY_STEPS[step]] : COMPANY_STEPS).map(({ name, Fields }) => (
        <Fields key={name} form={form} upload={upload} />
      ))}
    </Screen>
  );
}

export function CompanyFormScreen() {
  const t = useT();
  const query = useOwnCompany();
  const company = query.currentData;
  if (company === undefined) {
    return (
      <Screen title={t('hiring.company.title')} backTo="/hr/jobs">
        <QueryView query={query} />
      </Screen>
    );
  }
  if (company && !companyStatusAfter(company.status, 'edit'))
    return <Redirect href="/hr/company" />;
  return <CompanyForm company={company} />;
}
