import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { SHARED_RESUME_FIELDS } from '@domain/resume.js';
import { Notice } from '@/components/ui';
import { useT } from '@/locales';

/** Says, before the tap, which company gets which fields. */
export function SharingNotice({ company }) {
  const t = useT();
  const fields = SHARED_RESUME_FIELDS.map((field) => t(`applications.sharing.fields.${field}`));
  return (
    <Notice
      tone="neutral"
      icon={ShieldCheck}
      title={t('applications.sharing.title')}
      text={t('applications.sharing.text', {
        company: company.name,
        fields: fields.join(t('kit.listSeparator')),
      })}
      action={{
        label: t('applications.sharing.preview'),
        onPress: () => router.push('/resume-preview'),
      }}
    />
  );
}
