import Building2 from 'lucide-react-native/icons/building-2';
import { LinkRow } from '@/components/settings/LinkRow';
import { Group, itemsOf, PagedList, QueryView, Row, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useGetDisclosuresInfiniteQuery } from '@/store/privacyApi';

const LATEST_SHOWN = 3;

function DisclosureRow({ company, occasion, at }) {
  const t = useT();
  const format = useFormat();
  return (
    <Row
      icon={Building2}
      label={company.name}
      hint={`${t(`privacy.disclosures.got.${occasion}`)}\n${format.dateTime(at)}`}
    />
  );
}

export function LatestDisclosures() {
  const t = useT();
  const query = useGetDisclosuresInfiniteQuery();
  const items = itemsOf(query.currentData);
  return (
    <QueryView query={query}>
      {() => (
        <Group title={t('privacy.disclosures.title')}>
          {items.length === 0 && <Row label={t('privacy.disclosures.none')} />}
          {items.slice(0, LATEST_SHOWN).map((item) => (
            <DisclosureRow key={item.id} {...item} />
          ))}
          {items.length > LATEST_SHOWN && (
            <LinkRow label={t('privacy.disclosures.all')} href="/my-data/disclosures" />
          )}
        </Group>
      )}
    </QueryView>
  );
}

export function AllDisclosures() {
  const t = useT();
  return (
    <PagedList
      flush
      query={useGetDisclosuresInfiniteQuery()}
      renderItem={(item) => <DisclosureRow {...item} />}
      empty={{
        icon: Building2,
        title: t('privacy.disclosures.none'),
        text: t('privacy.disclosures.noneText'),
      }}
    />
  );
}
