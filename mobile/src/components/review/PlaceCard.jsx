import { Text } from 'react-native';
import { PlaceMap } from '@/components/map';
import { Card, Section } from '@/components/ui';
import { useT } from '@/locales';
import { useIsWide } from './ItemScreen';

/** The typed address, as children, over the pin that should match it. */
export function PlaceCard({ place, children }) {
  const t = useT();
  // On a phone a map that pans would catch the thumb that scrolls the page.
  const still = !useIsWide();
  return (
    <Card>
      <Section title={t('review.place')}>
        <Text selectable className="text-base text-body">
          {children}
        </Text>
        <PlaceMap still={still} center={place} point={place} reachKm={8} />
      </Section>
    </Card>
  );
}
