import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, Notice, QueryView, Screen, useFormat } from '@/components/ui';
import { useT } from '@/locales';
import { useIsOnline } from '@/store/connectivity';
import { useGetReviewItemQuery } from '@/store/reviewApi';
import { listPath } from './paths';

const TWO_COLUMNS_FROM = 900;
// Longer than a double tap, shorter than reading an item.
const ARMING_MS = 600;

export const useIsWide = () => useWindowDimensions().width >= TWO_COLUMNS_FROM;

/** Loads the item that the address names, for a `Content` that starts afresh with each one. */
export function ItemLoader({ kind, content: Content }) {
  const t = useT();
  const { id } = useLocalSearchParams();
  const query = useGetReviewItemQuery({ kind, id });
  if (query.currentData) return <Content key={id} item={query.currentData} />;
  return (
    <Screen title={t(`review.item.${kind}`)} backTo={listPath(kind)}>
      <QueryView query={query} />
    </Screen>
  );
}

/** They appear where the last ones were, so they sit out the second half of a double tap. */
function ArmedButtons({ buttons, busyWith }) {
  const online = useIsOnline();
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="flex-row gap-3">
      {buttons.map(({ name, disabled, ...button }) => (
        <Button
          key={name}
          className="flex-1"
          busy={busyWith === name}
          disabled={disabled || !armed || !online || Boolean(busyWith)}
          {...button}
        />
      ))}
    </View>
  );
}

function DecisionBar({ kind, revision, decision, buttons }) {
  const t = useT();
  const { waiting, edited, overtaken, busyWith } = decision;
  const onward = { name: 'skip', label: t('review.next'), onPress: decision.skip };
  const checked = {
    name: 'check',
    label: t('review.edited.checked'),
    variant: 'outline',
    onPress: decision.acceptEdit,
  };
  const shown = (!waiting && [onward]) || (edited && [checked]) || buttons;
  return (
    <View className={`gap-2 ${useIsWide() ? 'w-[460px] self-end' : ''}`}>
      {edited && <Notice tone="danger" text={t('review.edited.text')} />}
      {overtaken && <Notice tone="danger" text={t(`review.overtaken.${kind}`)} />}
      <ArmedButtons key={`${revision} ${shown[0].name}`} buttons={shown} busyWith={busyWith} />
    </View>
  );
}

/** A phone reads `lead`, `main`, `rest` downwards. A wide window has `main` beside the others. */
export function ItemScreen({ kind, item, decision, buttons, lead, main, rest, children }) {
  const t = useT();
  const format = useFormat();
  const wide = useIsWide();
  const { waiting, overtaken, inQueue, busyWith } = decision;
  const since = item.submittedAt ?? item.createdAt;
  return (
    <Screen
      title={t(`review.item.${kind}`)}
      subtitle={waiting && t('review.waiting', { time: format.elapsed(since) })}
      backTo={listPath(kind)}
      actions={
        waiting &&
        inQueue && (
          <Button
            small
            variant="text-white"
            label={t('review.skip')}
            disabled={Boolean(busyWith)}
            onPress={decision.skip}
          />
        )
      }
      footer={
        (waiting || (overtaken && inQueue)) && (
          <DecisionBar kind={kind} revision={item.revision} decision={decision} buttons={buttons} />
        )
      }
    >
      {wide ? (
        <View className="flex-row items-start gap-4">
          <View className="flex-1 gap-4">{main}</View>
          <View className="w-[460px] gap-4">
            {lead}
            {rest}
          </View>
        </View>
      ) : (
        <>
          {lead}
          {main}
          {rest}
        </>
      )}
      {children}
    </Screen>
  );
}
