import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import { EmptyState, QueryView, useErrorText } from '@/components/ui';
import { useT } from '@/locales';
import { useUser } from '@/store/session';

const ABOUT_THE_COMPANY = ['company_required', 'company_suspended', 'talent_needs_verification'];

/** Puts a refusal in the place of `children`, so that résumés loaded earlier do not stay on show. */
export function CompanyGate({ query, children }) {
  const t = useT();
  const errorText = useErrorText();
  const { onboarded } = useUser();
  const { error } = query;

  if (error?.status === 404) return <QueryView query={{ ...query, currentData: undefined }} />;
  if (!ABOUT_THE_COMPANY.includes(error?.reason)) return children;
  return (
    <EmptyState
      icon={Building}
      title={errorText(error)}
      action={{
        label: t(onboarded ? 'applications.company.status' : 'applications.company.setUp'),
        onPress: () => router.push(onboarded ? '/hr/company' : '/hr/company-form'),
      }}
    />
  );
}
