import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { searchFilters } from '@domain/schemas/search.js';
import { ChipChoices, ChipsField, NumberField, useSchemaForm } from '@/components/form';
import { useVocabulary } from '@/components/jobs';
import { Button, Sheet, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { NO_FILTERS } from '@/store/searchState';

const USUAL_PAY = [4000, 5000, 6000, 8000, 10_000];

const toFormValues = ({ category, payMin, tags }) => ({
  category,
  tags,
  payMin: `${payMin ?? ''}`,
});

function PayField({ form }) {
  const t = useT();
  const format = useFormat();
  const typed = useWatch({ control: form.control, name: 'payMin' });
  return (
    <View className="gap-1">
      <NumberField
        form={form}
        name="payMin"
        prefix="¥"
        label={t('search.filters.pay')}
        hint={t('search.filters.payHint')}
      />
      <ChipChoices
        optional
        label={t('search.filters.usualPay')}
        options={USUAL_PAY.map((pay) => ({ value: `${pay}`, label: format.money(pay) }))}
        value={typed}
        onChange={(pay) => form.setValue('payMin', pay ?? '', { shouldValidate: true })}
      />
    </View>
  );
}

/** Mounted only while open, so that it always starts from the filters in use. */
export function FilterSheet({ filters, onApply, onClose }) {
  const t = useT();
  const { categoryOptions, tagOptions } = useVocabulary();
  const form = useSchemaForm(searchFilters, { defaultValues: toFormValues(filters) });

  const apply = form.submit(({ category, payMin, tags }) => {
    onApply({ category: category ?? null, payMin: payMin || null, tags });
    onClose();
  });

  return (
    <Sheet
      open
      title={t('search.filters.title')}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            label={t('search.filters.reset')}
            onPress={() => form.reset(toFormValues(NO_FILTERS))}
          />
          <Button className="flex-1" label={t('search.filters.apply')} onPress={apply} />
        </View>
      }
    >
      <ChipsField multiple form={form} name="tags" label={t('kit.job.tags')} options={tagOptions} />
      <ChipsField
        optional
        form={form}
        name="category"
        label={t('kit.job.category')}
        options={categoryOptions}
      />
      <PayField form={form} />
    </Sheet>
  );
}
