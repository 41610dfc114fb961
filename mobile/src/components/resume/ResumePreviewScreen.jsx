import Eye from 'lucide-react-native/icons/eye';
import { toSharedResume } from '@domain/resume.js';
import { Notice, QueryView, Screen } from '@/components/ui';
import { useT } from '@/locales';
import { useGetResumeQuery } from '@/store/resumeApi';
import { SharedResume } from './SharedResume';

export function ResumePreviewScreen() {
  const t = useT();
  const query = useGetResumeQuery();
  return (
    <Screen title={t('resume.preview.title')} backTo="/resume">
      <Notice icon={Eye} text={t('resume.preview.text')} />
      <QueryView query={query}>
        {(resume) => <SharedResume resume={toSharedResume(resume)} />}
      </QueryView>
    </Screen>
  );
}
