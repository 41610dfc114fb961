import { useT } from '@/locales';

/** "2号线" reads "Line 2" in English. Other names stay as they were imported. */
export function useLineName() {
  const t = useT();
  return ({ name }) =>
    name.replace(/^(\d+)号线$/, (_name, number) => t('places.station.line', { number }));
}
