import { useRef, type PropsWithChildren } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DAYS_PER_WEEK } from '../../../domain/dates';
import { DAY_CELL_HEIGHT } from './DayCell';

const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_COMPLETION_DISTANCE = 40;
/** The grid follows the finger at this ratio, since no adjacent month is drawn beside it. */
const DRAG_RATIO = 0.35;
const SETTLE_ANIMATION = { duration: 160 };

interface MonthGestureAreaProps {
  /** `monthCount` is 1 for the next month and -1 for the previous one. */
  onSwipe(monthCount: number): void;
  onLongPress(weekIndex: number, weekday: number): void;
}

/** One detector for the whole grid, because a detector per day makes changing month slow. */
export function MonthGestureArea({
  onSwipe,
  onLongPress,
  children,
}: PropsWithChildren<MonthGestureAreaProps>) {
  const widthRef = useRef(0);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_COMPLETION_DISTANCE) {
        onSwipe(-Math.sign(translationX));
        // The new month enters from the opposite side.
        offset.set(-translationX * DRAG_RATIO);
      }
      offset.set(withTiming(0, SETTLE_ANIMATION));
    });

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(({ x, y }) =>
      onLongPress(
        Math.floor(y / DAY_CELL_HEIGHT),
        Math.floor((x / widthRef.current) * DAYS_PER_WEEK),
      ),
    );

  return (
    <GestureDetector gesture={Gesture.Race(swipe, longPress)} touchAction="pan-y">
      <Animated.View
        testID="month-grid"
        style={offsetStyle}
        onLayout={event => {
          widthRef.current = event.nativeEvent.layout.width;
        }}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
