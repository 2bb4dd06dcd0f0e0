import { memo, type ReactNode } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { EVENT_DASH_PATTERN, GOAL_DASH_PATTERN } from '@/domain/charts/paths';
import type { TimeSeriesGeometry } from '@/domain/charts/timeSeriesGeometry';
import { usePalette } from '@/theme/theme';
import { FONT_FAMILIES, type ColorName } from '@/theme/tokens';

interface ChartCanvasProps {
  geometry: TimeSeriesGeometry<ColorName>;
}

/** Memoised so that dragging the tooltip does not redraw the chart. */
export const ChartCanvas = memo(function ChartCanvas({ geometry }: ChartCanvasProps): ReactNode {
  const palette = usePalette();
  return (
    <Svg aria-hidden width="100%" height="100%" fill="none">
      <Path d={geometry.gridPath} stroke={palette.raised} />
      <Path
        d={geometry.eventPath}
        stroke={palette.textMuted}
        strokeDasharray={EVENT_DASH_PATTERN}
      />
      {geometry.goals.map(({ path, color }, index) => (
        <Path
          key={index}
          d={path}
          stroke={palette[color]}
          strokeWidth={1.25}
          strokeDasharray={GOAL_DASH_PATTERN}
        />
      ))}
      {geometry.series.map((series, index) => (
        <G key={index} stroke={palette[series.color]} strokeWidth={1.25} strokeLinejoin="round">
          <Path d={series.linePath} strokeWidth={series.strokeWidth} />
          <Path d={series.solidMarkerPath} fill={palette[series.color]} />
          <Path d={series.hollowMarkerPath} fill={palette.card} />
        </G>
      ))}
      {geometry.labels.map(({ text, x, y, anchor }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fill={palette.textMuted}
          fontFamily={FONT_FAMILIES.regular}
          fontSize={geometry.plot.fontSize}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
});
