import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ChoiceBox, FieldFrame, SelectField } from '@/components/form';
import { useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { CityPicker } from './CityPicker';
import { useCity } from './useCity';

export function CityField({ form, name = 'city', onPick, ...frame }) {
  const { placeName } = useFormat();
  const { field, fieldState } = useController({ control: form.control, name });
  const [open, setOpen] = useState(false);
  const city = useCity(field.value);
  function pick(picked) {
    if (picked.name === field.value) return;
    field.onChange(picked.name);
    onPick?.(picked);
  }
  return (
    <FieldFrame ref={field.ref} error={fieldState.error?.message} {...frame}>
      <ChoiceBox
        label={frame.label}
        text={city ? placeName(city) : field.value}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      <CityPicker open={open} value={field.value} onPick={pick} onClose={() => setOpen(false)} />
    </FieldFrame>
  );
}

export function DistrictField({ form, name = 'district', city, ...field }) {
  const t = useT();
  const saved = useWatch({ control: form.control, name });
  const known = useCity(city)?.districts ?? [];
  // A saved district that our table lacks must still show.
  const districts = [...new Set([...known, saved].filter(Boolean))];
  return (
    <SelectField
      form={form}
      name={name}
      options={districts.map((district) => ({ value: district, label: district }))}
      placeholder={city ? undefined : t('places.cityFirst')}
      disabled={districts.length === 0}
      {...field}
    />
  );
}
