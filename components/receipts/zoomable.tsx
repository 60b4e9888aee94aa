import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/libs/device/contracts';

const DOUBLE_TAP_SCALE = 3;
const MAX_SCALE = 8;
const SWIPE_DISTANCE = 60;

type Zoom = { scale: number; x: number; y: number };
const FITTED: Zoom = { scale: 1, x: 0, y: 0 };

/** Keeps the picture's edges from leaving the frame's. */
function withinFrame({ scale, x, y }: Zoom, frame: Size, content: Size): Zoom {
  'worklet';
  const shown = scale * Math.min(frame.width / content.width, frame.height / content.height);
  const slackX = Math.max(0, content.width * shown - frame.width) / 2;
  const slackY = Math.max(0, content.height * shown - frame.height) / 2;
  return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
}

/** Changes the scale, keeping the spot under the fingers in place. */
function scaledAbout(zoom: Zoom, wanted: number, spotX: number, spotY: number, frame: Size): Zoom {
  'worklet';
  const scale = clamp(wanted, 1, MAX_SCALE);
  const growth = scale / zoom.scale;
  const [x, y] = [spotX - frame.width / 2, spotY - frame.height / 2];
  return { scale, x: x - (x - zoom.x) * growth, y: y - (y - zoom.y) * growth };
}

type Props = PropsWithChildren<{ content: Size; onSwipe: (direction: 'left' | 'right') => void }>;

export function Zoomable({ content: { width, height }, onSwipe, children }: Props): ReactElement {
  const content = { width, height };
  const frame = useSharedValue<Size>(content);
  const zoom = useSharedValue(FITTED);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const next = scaledAbout(
      zoom.get(),
      zoom.get().scale * scaleChange,
      focalX,
      focalY,
      frame.get(),
    );
    zoom.set(withinFrame(next, frame.get(), content));
  });
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(withinFrame({ scale, x: x + changeX, y: y + changeY }, frame.get(), content));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && zoom.get().scale === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 'left' : 'right');
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      const next =
        zoom.get().scale > 1 ? FITTED : scaledAbout(FITTED, DOUBLE_TAP_SCALE, x, y, frame.get());
      zoom.set(withTiming(withinFrame(next, frame.get(), content)));
    });

  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View testID="zoomed" style={[styles.fill, transform]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, fill: { flex: 1 } });
