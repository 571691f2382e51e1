import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { usePalette } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { familyFor } from '@/lib/fonts';
import { dateOf } from '@/src/core/domain/calendar';
import type { DayActivity } from '@/stores/progressStore';

interface Props {
  days: DayActivity[];
  width: number;
  height: number;
}

export const ActivityChart = memo(function ActivityChart({ days, width, height }: Props): ReactElement {
  const { number, direction, language } = useWording();
  const { accent, border, card, ink, muted } = usePalette();
  const bars = days.map(({ day, answers }) => ({ date: number(dateOf(day).date), answers: answers || null }));
  // Even steps of whole answers.
  const top = 4 * Math.ceil(Math.max(1, ...days.map(({ answers }) => answers)) / 4);
  return (
    // The chart is laid out left to right; time follows the language by the order of its bars.
    <View aria-hidden {...{ dir: 'ltr' }} style={{ direction: 'ltr' }}>
      <BarChart
        data={direction === 'rtl' ? bars.reverse() : bars}
        xKey="date"
        yKey="answers"
        width={width}
        height={height}
        yDomain={{ min: 0, max: top, nice: false }}
        yTickCount={3}
        formatYLabel={number}
        barRadius={3}
        legend={false}
        selectionAnimation={false}
        theme={{
          background: card,
          plotBackground: card,
          grid: border,
          axis: border,
          text: ink,
          mutedText: muted,
          series: [accent],
          typography: { fontFamily: familyFor(language.script, false) },
        }}
      />
    </View>
  );
});
