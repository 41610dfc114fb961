import Bookmark from 'lucide-react-native/icons/bookmark';
import FileText from 'lucide-react-native/icons/file-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { LinkRow } from '@/components/settings/LinkRow';
import { Avatar, Group } from '@/components/ui';
import { useT } from '@/locales';
import { useGetResumeQuery } from '@/store/resumeApi';
import { MeScreen } from './MeScreen';

export function SeekerMe() {
  const t = useT();
  const { data: resume } = useGetResumeQuery();
  return (
    <MeScreen name={resume?.name} avatar={<Avatar name={resume?.name} size={64} />}>
      <Group>
        <LinkRow
          icon={FileText}
          label={t('settings.me.resume')}
          hint={t('settings.me.resumeHint')}
          href="/resume"
        />
        <LinkRow
          icon={SlidersHorizontal}
          label={t('settings.me.wishes')}
          hint={t('settings.me.wishesHint')}
          href="/register"
        />
        <LinkRow icon={Bookmark} label={t('settings.me.saved')} href="/saved" />
      </Group>
    </MeScreen>
  );
}
