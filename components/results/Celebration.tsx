import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { ACCENTS } from '@/constants/palettes';
import { TIMINGS } from '@/constants/timings';

const PIECES = 30;
const COLOURS = Object.values(ACCENTS.dark);
/** Turning by the golden angle spreads any number of pieces evenly. */
const GOLDEN_ANGLE = 2.39996;

function Piece({ index, progress }: { index: number; progress: SharedValue<number> }): ReactElement {
  const { width, height } = useWindowDimensions();
  const reach = Math.min(width, 600) * 0.55 * Math.sqrt((index + 1) / PIECES);
  const flight = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = reach * (1 - (1 - time) ** 4);
    return {
      opacity: Math.min(1, 4 * (1 - time)),
      transform: [
        { translateX: spread * Math.cos(index * GOLDEN_ANGLE) },
        { translateY: spread * Math.sin(index * GOLDEN_ANGLE) + 0.45 * height * time ** 2 },
        { rotate: `${index * 37 + time * 540}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          top: 150,
          width: 10,
          height: 14,
          borderRadius: 3,
          backgroundColor: COLOURS[index % COLOURS.length],
        },
        flight,
      ]}
    />
  );
}

/** One burst of confetti in the five accents. Under reduced motion it is never mounted. */
export function Celebration(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    // Reanimated reads the system's setting once at launch; the caller follows it live.
    progress.set(
      withTiming(1, {
        duration: TIMINGS.celebration,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);
  return (
    <View
      aria-hidden
      testID="celebration"
      className="absolute inset-0 items-center overflow-hidden"
      style={{ pointerEvents: 'none' }}
    >
      {Array.from({ length: PIECES }, (_, index) => (
        <Piece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}
