import { Text, View } from 'react-native';
import { LIMITS } from '@domain/limits.js';
import { PAY_UNITS } from '@domain/vocabulary.js';
import { ChipsField, NumberField, SelectField, TextField } from '@/components/form';
import { JobRow, useVocabulary } from '@/components/jobs';
import { PinField } from '@/components/map';
import { CityField, DistrictField } from '@/components/places';
import { Section } from '@/components/ui';
import { useT } from '@/locales';
import { useJobAdvice } from './useJobAdvice';

function Part({ title, children }) {
  return (
    <Section title={title} className="border-t border-hairline pt-5">
      <View className="gap-5 pt-1">{children}</View>
    </Section>
  );
}

function Preview({ job, company }) {
  const t = useT();
  const complete = job.title.trim() !== '' && job.payMin <= job.payMax;
  const shownCompany = { name: company.name, verified: company.status === 'verified' };
  return (
    <View className="-mx-4 -mb-4 bg-ground p-4">
      <Section title={t('hiring.editor.preview')}>
        {complete ? (
          <JobRow job={{ ...job, company: shownCompany }} />
        ) : (
          <Text className="text-sm text-muted">{t('hiring.editor.previewLater')}</Text>
        )}
      </Section>
    </View>
  );
}

export function JobFields({ form, company }) {
  const t = useT();
  const { categoryOptions, tagOptions } = useVocabulary();
  const { job, warningFor } = useJobAdvice(form);
  const field = (name, label = t(`kit.job.${name}`)) => ({
    form,
    name,
    label,
    warning: warningFor(name),
  });
  const unitOptions = PAY_UNITS.map((value) => ({ value, label: t(`hiring.editor.per.${value}`) }));

  return (
    <>
      <TextField
        {...field('title')}
        placeholder={t('hiring.editor.titleExample')}
        max={LIMITS.title}
      />
      <SelectField {...field('category')} options={categoryOptions} />
      <NumberField {...field('headcount')} />
      <TextField
        {...field('description')}
        multiline
        placeholder={t('hiring.editor.dutiesExample')}
        max={LIMITS.description}
      />
      <TextField
        {...field('requirements')}
        optional
        multiline
        placeholder={t('hiring.editor.requirementsExample')}
        max={LIMITS.requirements}
      />

      <Part title={t('hiring.editor.payAndBenefits')}>
        <ChipsField {...field('payUnit', t('hiring.editor.payUnit'))} options={unitOptions} />
        <View className="flex-row gap-3">
          {['payMin', 'payMax'].map((name) => (
            <NumberField
              key={name}
              {...field(name, t(`hiring.editor.${name}`))}
              decimal
              prefix="¥"
              className="flex-1"
            />
          ))}
        </View>
        <ChipsField {...field('tags')} optional multiple options={tagOptions} />
      </Part>

      <Part title={t('hiring.editor.workplace')}>
        <CityField {...field('city')} onPick={() => form.setValue('district', '')} />
        <DistrictField {...field('district')} optional emptyValue="" city={job.city} />
        <TextField
          {...field('address')}
          placeholder={t('hiring.addressExample')}
          max={LIMITS.address}
        />
        <PinField
          form={form}
          city={job.city}
          label={t('kit.job.pin')}
          hint={t('hiring.editor.pinHint')}
          warning={warningFor('lat')}
        />
      </Part>

      <Preview job={job} company={company} />
    </>
  );
}
