import { useController } from 'react-hook-form';
import { Chip, ChipRow, Row } from '@/components/ui';
import { useT } from '@/locales';
import { FieldFrame } from './FieldFrame';
import { Select } from './Select';

export function SelectField({
  form,
  name,
  options,
  placeholder,
  emptyValue = null,
  disabled,
  ...frame
}) {
  const t = useT();
  const { field, fieldState } = useController({ control: form.control, name });
  const value = field.value ?? '';
  const blank = { value: '', label: placeholder ?? t('kit.choose') };
  return (
    <FieldFrame ref={field.ref} error={fieldState.error?.message} {...frame}>
      <Select
        label={frame.label}
        options={frame.optional || value === '' ? [blank, ...options] : options}
        value={value}
        onChange={(chosen) => field.onChange(chosen === '' ? emptyValue : chosen)}
        invalid={fieldState.invalid}
        disabled={disabled}
      />
    </FieldFrame>
  );
}

/** One choice, or with `multiple` a list of at most `max`. An `optional` one can be unchosen. */
export function ChipChoices({ label, options, value, onChange, multiple, max, optional }) {
  const chosen = multiple ? (value ?? []) : [value];
  function toggle(option, selected) {
    if (multiple) onChange(selected ? chosen.filter((one) => one !== option) : [...chosen, option]);
    else onChange(selected && optional ? null : option);
  }
  return (
    <ChipRow role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => {
        const selected = chosen.includes(option.value);
        return (
          <Chip
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            selected={selected}
            disabled={!selected && chosen.length >= max}
            onPress={() => toggle(option.value, selected)}
          />
        );
      })}
    </ChipRow>
  );
}

export function ChipsField({ form, name, options, multiple, max, ...frame }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const counter = max && `${field.value?.length ?? 0}/${max}`;
  return (
    <FieldFrame ref={field.ref} error={fieldState.error?.message} counter={counter} {...frame}>
      <ChipChoices
        label={frame.label}
        optional={frame.optional}
        value={field.value}
        onChange={field.onChange}
        {...{ options, multiple, max }}
      />
    </FieldFrame>
  );
}

export function SwitchField({ form, name, ...row }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <FieldFrame ref={field.ref} error={fieldState.error?.message}>
      <Row flush checked={field.value} onToggle={field.onChange} {...row} />
    </FieldFrame>
  );
}
