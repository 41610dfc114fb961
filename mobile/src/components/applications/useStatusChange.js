import { isOpenApplication } from '@domain/applicationStatus.js';
import { toast, useConfirm, useErrorText } from '@/components/ui';
import { useT } from '@/locales';
import { useSetApplicationStatusMutation } from '@/store/applicationsApi';

/** `change(status)` asks first where the status is final. */
export function useStatusChange(id) {
  const t = useT();
  const confirm = useConfirm();
  const errorText = useErrorText();
  const [setStatus, { isLoading }] = useSetApplicationStatusMutation();

  const askAbout = (status) =>
    confirm({
      title: t(`applications.moves.${status}.question`),
      text: t(`applications.moves.${status}.effect`),
      confirmLabel: t(`applications.moves.${status}.label`),
      danger: status !== 'hired',
    });

  async function change(status) {
    if (!isOpenApplication(status) && !(await askAbout(status))) return;
    const { error } = await setStatus({ id, status });
    if (error) toast.error(errorText(error));
    else toast.success(t(`applications.moves.${status}.done`));
  }
  return { change, changing: isLoading };
}
