import Eye from 'lucide-react-native/icons/eye';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Group, QueryView, Row, toast, useConfirm, useErrorText } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useGetResumeQuery, useUpdateResumeMutation } from '@/store/resumeApi';

const NO_HOME = { homeLat: null, homeLng: null, stationId: null };

/** A seeker's choices, or `only` some of them: 'visible', 'personalised', 'home'. */
export function Choices({ only, onChanged }) {
  const t = useT();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const online = useIsOnline();
  const query = useGetResumeQuery();
  const [update, { isLoading }] = useUpdateResumeMutation();
  const disabled = !online || isLoading;

  async function save(changes) {
    const { error } = await update(changes);
    if (error) toast.error(errorText(error));
    else onChanged?.();
  }

  async function clearHome() {
    const confirmed = await confirm({
      title: t('privacy.choices.clearHomeQuestion'),
      text: t('privacy.choices.clearHomeEffect'),
      confirmLabel: t('kit.clear'),
    });
    if (confirmed) await save(NO_HOME);
  }

  function rowsFor(resume) {
    const hasHome = Object.keys(NO_HOME).some((field) => resume[field] != null);
    return {
      visible: {
        icon: Eye,
        label: t('resume.fields.visible'),
        hint: t('privacy.choices.visibleHint'),
        checked: resume.visibleToEmployers,
        onToggle: (on) => save({ visibleToEmployers: on }),
      },
      personalised: {
        icon: Sparkles,
        label: t('privacy.choices.personalised'),
        hint: t('privacy.choices.personalisedHint'),
        checked: resume.personalisedPicks,
        onToggle: (on) => save({ personalisedPicks: on }),
      },
      home: hasHome
        ? { icon: MapPinOff, label: t('privacy.choices.clearHome'), onPress: clearHome }
        : { icon: MapPinOff, label: t('privacy.choices.noHome') },
    };
  }

  // Offline the lists below matter more than an error about choices that cannot be saved anyway.
  if (!online && !query.currentData) return null;
  return (
    <QueryView query={query}>
      {(resume) => (
        <Group title={t('privacy.choices.title')}>
          {Object.entries(rowsFor(resume))
            .filter(([name]) => only?.includes(name) ?? true)
            .map(([name, row]) => (
              <Row key={name} disabled={disabled} {...row} />
            ))}
        </Group>
      )}
    </QueryView>
  );
}
