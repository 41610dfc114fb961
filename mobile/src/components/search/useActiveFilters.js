import { useVocabulary } from '@/components/jobs';
import { useFormat } from '@/components/ui';
import { useT } from '@/locales';

/** Each filter in use, with its label and the change to the criteria that takes it away. */
export function useActiveFilters({ category, payMin, tags }) {
  const t = useT();
  const format = useFormat();
  const { categoryName, tagName } = useVocabulary();
  return [
    category && { label: categoryName(category), removal: { category: null } },
    payMin && {
      label: t('search.filters.payFrom', { pay: format.money(payMin) }),
      removal: { payMin: null },
    },
    ...tags.map((tag) => ({
      label: tagName(tag),
      removal: { tags: tags.filter((other) => other !== tag) },
    })),
  ].filter(Boolean);
}
