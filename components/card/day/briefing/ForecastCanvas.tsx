import { Canvas, Line, Points, RoundedRect, vec } from '@shopify/react-native-skia';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ForecastHour } from '@/utils/day/types';

interface ForecastCanvasProps {
  hours: ForecastHour[];
  selectedIndex: number;
  axisMaximum: number;
  width: number;
}

export const PLOT_HEIGHT = 112;
/** Leaves room above the plot for the marks on short hours. */
export const PLOT_TOP = 20;
export const CANVAS_HEIGHT = PLOT_TOP + PLOT_HEIGHT + spacing.xs;

const BAR_WIDTH_FRACTION = 0.68;
const CORNER_RADIUS = 5;

export function ForecastCanvas({ hours, selectedIndex, axisMaximum, width }: ForecastCanvasProps) {
  const { colors } = useTheme();
  const columnWidth = width / hours.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;
  const getY = (count: number) => PLOT_TOP + PLOT_HEIGHT * (1 - count / axisMaximum);
  const rosteredPoints = hours.flatMap(({ rosteredCount }, index) => [
    vec(index * columnWidth, getY(rosteredCount)),
    vec((index + 1) * columnWidth, getY(rosteredCount)),
  ]);

  return (
    <Canvas style={{ width, height: CANVAS_HEIGHT }}>
      <RoundedRect
        x={selectedIndex * columnWidth}
        y={0}
        width={columnWidth}
        height={CANVAS_HEIGHT}
        r={CORNER_RADIUS}
        color={colors.border}
      />
      {[0, axisMaximum / 2, axisMaximum].map((count) => (
        <Line
          key={count}
          p1={vec(0, getY(count))}
          p2={vec(width, getY(count))}
          strokeWidth={1}
          color={colors.border}
        />
      ))}
      {hours.map(({ hour, requiredCount, missingCount }, index) => (
        <RoundedRect
          key={hour}
          x={(index + 0.5) * columnWidth - barWidth / 2}
          y={getY(requiredCount ?? 0)}
          width={barWidth}
          height={getY(0) - getY(requiredCount ?? 0)}
          r={CORNER_RADIUS}
          color={missingCount > 0 ? colors.danger : colors.brand}
        />
      ))}
      <Points
        points={rosteredPoints}
        mode="polygon"
        style="stroke"
        strokeWidth={2}
        strokeCap="round"
        color={colors.text}
      />
    </Canvas>
  );
}
