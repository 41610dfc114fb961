import SearchX from 'lucide-react-native/icons/search-x';
import { NEARBY_RADII_KM } from '@domain/distance.js';
import { Button, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useActiveFilters } from './useActiveFilters';

const MOST_OFFERS = 4;

/** The props of an empty result's EmptyState: each offer loosens the search by one step. */
export function useNoResults({ criteria, change }) {
  const t = useT();
  const format = useFormat();
  const { mode, radiusKm, keyword, city } = criteria;
  const wider = mode === 'nearby' && NEARBY_RADII_KM.find((km) => km > radiusKm);
  const without = (name) => t('search.none.without', { name });

  const [first, ...others] = [
    wider && [t('search.none.wider', { distance: format.distance(wider) }), { radiusKm: wider }],
    ...useActiveFilters(criteria).map(({ label, removal }) => [without(label), removal]),
    keyword && [without(keyword), { keyword: '' }],
    mode !== 'anywhere' && [t('search.none.wholeCity'), { mode: 'anywhere' }],
    mode === 'anywhere' && city && [t('search.none.allCities'), { city: null }],
  ]
    .filter(Boolean)
    .slice(0, MOST_OFFERS)
    .map(([label, changes]) => ({ label, onPress: () => change(changes) }));

  return {
    icon: SearchX,
    title: t('search.none.title'),
    text: t(first ? 'search.none.loosen' : 'search.none.later'),
    action: first,
    children: others.map((offer, at) => <Button key={at} variant="text" {...offer} />),
  };
}
