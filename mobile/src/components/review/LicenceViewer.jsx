import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useAuthorisedImage } from '@/components/shell/useAuthorisedImage';
import { IconButton, LoadingState, Notice } from '@/components/ui';
import { useT } from '@/locales';
import { useIsWide } from './ItemScreen';
import { useZoom } from './useZoom';

const ZOOM_STEP = 2;
const CENTRED = { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' };

function Photo({ path, label, style, onLoad, onError }) {
  const source = useAuthorisedImage(path);
  if (!source) return null;
  return (
    <Image
      {...{ source, style, onLoad, onError }}
      accessibilityLabel={label}
      cachePolicy="none"
      contentFit="contain"
      allowDownscaling={false}
    />
  );
}

/** A licence photo that zooms in its place, so that the typed credentials stay in sight. */
export function LicenceViewer({ path, title, onLoad }) {
  const t = useT();
  const height = useIsWide() ? 520 : 280;
  const [width, setWidth] = useState(0);
  const [turns, setTurns] = useState(0);
  const [state, setState] = useState('loading');
  const zoom = useZoom({ width, height });
  const size = turns % 2 ? { width: height, height: width } : { width, height };

  return (
    <View className="overflow-hidden rounded-2xl bg-white">
      <View className="flex-row items-center py-1 pl-4 pr-1">
        <Text role="heading" aria-level={2} className="flex-1 text-base font-bold text-ink">
          {title}
        </Text>
        <IconButton
          icon={ZoomOut}
          label={t('review.licence.zoomOut')}
          disabled={!zoom.isZoomed}
          onPress={() => zoom.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('review.licence.zoomIn')}
          disabled={zoom.atMost}
          onPress={() => zoom.zoomBy(ZOOM_STEP)}
        />
        <IconButton
          icon={RotateCw}
          label={t('review.licence.turn')}
          onPress={() => setTurns(turns + 1)}
        />
      </View>
      {state === 'failed' ? (
        <Notice
          tone="warning"
          className="m-3"
          text={t('review.licence.failed')}
          action={{ label: t('common.retry'), onPress: () => setState('loading') }}
        />
      ) : (
        <GestureDetector gesture={zoom.gesture} touchAction={zoom.isZoomed ? 'none' : 'pan-y'}>
          <View
            testID="licence-frame"
            collapsable={false}
            className={`overflow-hidden bg-fill ${zoom.isZoomed ? 'web:cursor-grab' : ''}`}
            style={{ height }}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            {state === 'loading' && <LoadingState />}
            <Animated.View style={[StyleSheet.absoluteFill, CENTRED, zoom.style]}>
              <Photo
                path={path}
                label={title}
                style={{ ...size, transform: [{ rotate: `${turns * 90}deg` }] }}
                onError={() => setState('failed')}
                onLoad={() => {
                  setState('shown');
                  onLoad?.();
                }}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      )}
    </View>
  );
}
