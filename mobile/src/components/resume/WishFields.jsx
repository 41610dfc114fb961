import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { RESUME_LIMITS } from '@domain/resume.js';
import { ChipsField, NumberField, SwitchField } from '@/components/form';
import { useVocabulary } from '@/components/jobs';
import { PinField } from '@/components/map';
import { CityField } from '@/components/places';
import { useFormat } from '@/components/ui';
import { useT } from '@/locales';

/** The form values of the fields below, which the résumé and quick registration share. */
export const wishValues = (resume) => ({
  categories: resume.categories,
  city: resume.city,
  payMin: String(resume.payMin ?? ''),
  needsHousing: resume.needsHousing,
  stationId: resume.stationId,
  lat: resume.homeLat ?? resume.station?.lat ?? null,
  lng: resume.homeLng ?? resume.station?.lng ?? null,
});

export function WishFields({ form, savedStation }) {
  const t = useT();
  const format = useFormat();
  const { categoryOptions } = useVocabulary();
  const city = useWatch({ control: form.control, name: 'city' });
  const [station, setStation] = useState(savedStation);
  const change = (name, value) => form.setValue(name, value, { shouldDirty: true });

  function noteStation(place) {
    const picked = place?.lines ? place : null;
    setStation(picked);
    change('stationId', picked?.id ?? null);
  }
  // A home in the old city would put every job of the new one far away.
  function forgetHome() {
    if (!city) return;
    noteStation(null);
    change('lat', null);
    change('lng', null);
  }

  return (
    <>
      <ChipsField
        form={form}
        name="categories"
        label={t('resume.fields.categories')}
        hint={t('resume.fields.categoriesHint', { most: RESUME_LIMITS.categories })}
        options={categoryOptions}
        max={RESUME_LIMITS.categories}
        multiple
      />
      <CityField form={form} label={t('resume.fields.city')} onPick={forgetHome} />
      <NumberField
        form={form}
        name="payMin"
        label={t('resume.fields.payMin')}
        prefix="¥"
        suffix={t('resume.fields.perMonth')}
        optional
      />
      <SwitchField
        form={form}
        name="needsHousing"
        label={t('resume.fields.needsHousing')}
        hint={t('resume.fields.needsHousingHint')}
      />
      <PinField
        form={form}
        city={city}
        label={t('resume.fields.home')}
        hint={
          station
            ? t('resume.fields.homeStation', { station: format.placeName(station) })
            : t('resume.fields.homeHint')
        }
        onPlace={noteStation}
        optional
      />
    </>
  );
}
