import { useWatch } from 'react-hook-form';
import { Text } from 'react-native';
import { LIMITS } from '@domain/limits.js';
import { optionalReasonInput, reasonInput } from '@domain/schemas/review.js';
import { TextField, useSchemaForm } from '@/components/form';
import { Button, Chip, ChipRow, Sheet } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';

/** Each chip adds its sentence to the reason, or takes it out again. */
function CommonReasons({ form, names }) {
  const t = useT();
  const reason = useWatch({ control: form.control, name: 'reason' });
  const write = (text) =>
    form.setValue('reason', text.trim(), {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  return (
    <ChipRow role="group" aria-label={t('review.commonReasons')}>
      {names.map((name) => {
        const sentence = t(`review.reasons.${name}.text`);
        const selected = reason.includes(sentence);
        const without = () => reason.replace(`${sentence}\n`, '').replace(sentence, '');
        return (
          <Chip
            key={name}
            role="checkbox"
            label={t(`review.reasons.${name}.label`)}
            selected={selected}
            onPress={() => write(selected ? without() : `${reason}\n${sentence}`)}
          />
        );
      })}
    </ChipRow>
  );
}

/**
 * Asks why, and closes when `onSubmit({reason})` gives true. The form outlives the sheet, so a
 * reason is still there after a stale decision has been looked at again.
 */
export function ReasonSheet({ open, action, name, common, optional, onClose, onSubmit }) {
  const t = useT();
  const online = useIsOnline();
  const form = useSchemaForm(optional ? optionalReasonInput : reasonInput, {
    defaultValues: { reason: '' },
  });
  const { isDirty, isSubmitting } = form.formState;
  const submit = form.submit(async (input) => {
    if (await onSubmit(input)) onClose();
  });
  function discard() {
    form.reset();
    onClose();
  }

  return (
    <Sheet
      open={open}
      title={t(`review.ask.${action}.title`)}
      dirty={isDirty}
      onClose={discard}
      footer={
        <Button
          variant={optional ? 'primary' : 'danger'}
          label={t(`review.ask.${action}.confirm`)}
          busy={isSubmitting}
          disabled={!online}
          onPress={submit}
        />
      }
    >
      <Text className="text-base text-body">{t(`review.ask.${action}.text`, { name })}</Text>
      {common && <CommonReasons form={form} names={common} />}
      <TextField
        multiline
        optional={optional}
        form={form}
        name="reason"
        label={t('review.reason')}
        max={LIMITS.note}
      />
    </Sheet>
  );
}
