import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { AppText } from '../ui/AppText';

const SIZE = 100;
const STROKE = 10;
const CENTRE = SIZE / 2;
const RING = { cx: CENTRE, cy: CENTRE, r: CENTRE - STROKE / 2, strokeWidth: STROKE, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

export function ScoreRing({ score }: { score: number }): ReactElement {
  const { accent, border } = usePalette();
  return (
    <View className="items-center justify-center" style={{ minWidth: SIZE, height: SIZE }}>
      <View aria-hidden className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={border} />
          {score > 0 && (
            <Circle
              {...RING}
              stroke={accent}
              strokeLinecap="round"
              strokeDasharray={[(LENGTH * score) / 100, LENGTH]}
            />
          )}
        </Svg>
      </View>
      <AppText size="title" bold testID="score">
        {useWording().percent(score)}
      </AppText>
    </View>
  );
}
