import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import { canEditJob, jobStatusAfter } from '@domain/jobStatus.js';
import { toast, useConfirm, useErrorText } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useMoveOwnJobMutation } from '@/store/hiringApi';

const ICONS = {
  submit: Send,
  resume: Play,
  edit: Pencil,
  pause: Pause,
  duplicate: Copy,
  close: CircleX,
};

/** In the order of their likely use. A rejected job is resent from the editor, beside its reason. */
function allowedActions(job, company) {
  const can = (move) => Boolean(jobStatusAfter(job.status, move));
  const active = company.status !== 'suspended';
  const allowed = {
    submit: can('submit') && active && job.status !== 'rejected',
    resume: can('resume') && company.status === 'verified',
    edit: canEditJob(job.status) && active,
    pause: can('pause'),
    duplicate: active,
    close: can('close'),
  };
  return Object.keys(allowed).filter((name) => allowed[name]);
}

/** Gives `actionsFor(job)`: what the owner may do now, as `{name, label, icon, disabled, onPress}`. */
export function useJobActions(company) {
  const t = useT();
  const online = useIsOnline();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const [moveJob, { isLoading: moving }] = useMoveOwnJobMutation();

  const confirmClosing = ({ title }) =>
    confirm({
      title: t('hiring.closing.title', { title }),
      text: t('hiring.closing.text'),
      confirmLabel: t('hiring.actions.close'),
    });

  async function makeMove(job, move) {
    if (move === 'close' && !(await confirmClosing(job))) return;
    const { error } = await moveJob({ id: job.id, move });
    if (error) toast.error(errorText(error));
    else toast.success(t(`hiring.done.${move}`));
  }

  return function actionsFor(job) {
    const editorParams = { edit: { id: job.id }, duplicate: { copyOf: job.id } };
    return allowedActions(job, company).map((name) => {
      const params = editorParams[name];
      const corrects = name === 'edit' && job.status === 'rejected';
      return {
        name,
        label: corrects ? t('hiring.correct') : t(`hiring.actions.${name}`),
        icon: ICONS[name],
        disabled: !params && (!online || moving),
        onPress: () =>
          params ? router.push({ pathname: '/hr/job-form', params }) : makeMove(job, name),
      };
    });
  };
}
