import { useMemo } from 'react';
import { CATEGORY_NAMES, TAG_NAMES } from '@domain/vocabulary.js';
import { useLanguage } from '@/locales';

export function useVocabulary() {
  const language = useLanguage();
  return useMemo(() => {
    const optionsOf = (names) =>
      Object.entries(names).map(([value, name]) => ({ value, label: name[language] }));
    return {
      categoryName: (key) => CATEGORY_NAMES[key]?.[language],
      tagName: (key) => TAG_NAMES[key]?.[language],
      categoryOptions: optionsOf(CATEGORY_NAMES),
      tagOptions: optionsOf(TAG_NAMES),
    };
  }, [language]);
}
