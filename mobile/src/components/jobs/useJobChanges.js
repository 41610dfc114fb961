import { useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useVocabulary } from './useVocabulary';

const TERMS = [
  'title',
  'category',
  'pay',
  'tags',
  'headcount',
  'description',
  'requirements',
  'city',
  'district',
  'address',
  'pin',
];
// People read these columns together, as one term.
const TERM_OF = { payMin: 'pay', payMax: 'pay', payUnit: 'pay', lat: 'pin', lng: 'pin' };

/** `describe(field, job)` gives `{label, value}`; `changes(before, after)` feeds ChangeList. */
export function useJobChanges() {
  const t = useT();
  const format = useFormat();
  const { categoryName, tagName } = useVocabulary();
  const readers = {
    category: (job) => categoryName(job.category),
    pay: (job) => job.payMin && format.pay(job),
    tags: (job) => job.tags?.map(tagName).join(t('kit.listSeparator')),
    pin: (job) => job.lat && `${job.lat.toFixed(5)}, ${job.lng.toFixed(5)}`,
  };

  function describe(field, job) {
    const term = TERM_OF[field] ?? field;
    const value = readers[term] ? readers[term](job) : job[term];
    return { label: t(`kit.job.${term}`), value: String(value ?? '') };
  }
  // A term that either side does not carry is unknown, not changed.
  const carries = (job, term) =>
    Object.keys(job).some((field) => (TERM_OF[field] ?? field) === term);
  const changes = (before, after) =>
    TERMS.filter((term) => carries(before, term) && carries(after, term))
      .map((term) => {
        const { label, value } = describe(term, before);
        return { label, before: value, after: describe(term, after).value };
      })
      .filter((change) => change.before !== change.after);

  return { describe, changes };
}
