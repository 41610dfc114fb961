import { lazy, Suspense } from 'react';
import { EmptyState } from '@/components/ui';
import { useT } from '@/locales';

function MapMissing() {
  const t = useT();
  return <EmptyState title={t('places.map.missing')} />;
}

// Loaded on first use. Offline that fails, and the screen around the map must still show.
const LeafletMap = lazy(() =>
  import('./leaflet/LeafletMap').catch(() => ({ default: MapMissing })),
);

export function LeafletHost(props) {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  );
}
