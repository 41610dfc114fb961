import { useMemo } from 'react';
import { useLanguage } from '@/locales';
import { createFormats } from '@/utils/format';

export function useFormat() {
  const language = useLanguage();
  return useMemo(() => createFormats(language), [language]);
}
