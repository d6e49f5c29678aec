import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Line, useFont, vec } from '@shopify/react-native-skia';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Bar, CartesianChart, type ChartBounds } from 'victory-native';

import { color, typeScale } from '@/theme/tokens';

import { selectTickIndexes } from './selectTickIndexes';
import { formatCompact } from '../reportWords';

export interface BarChartProps {
  bars: { name: string; value: number }[];
  selected: number;
  onSelect: (index: number) => void;
}

const BAR = { widest: 44, shareOfSlot: 0.72, shortest: 2, corners: { topLeft: 8, topRight: 8 } };
const CHARACTER_WIDTH = 8.5;
const DRAG_SLOP = 8;

/** Only `LazyBarChart` imports this, because Skia is large. */
export default function BarChart({ bars, selected, onSelect }: BarChartProps) {
  const font = useFont(Inter_400Regular, typeScale.caption.fontSize);
  const [plot, setPlot] = useState<Pick<ChartBounds, 'left' | 'right'>>({ left: 0, right: 0 });
  const slotWidth = Math.max(1, plot.right - plot.left) / bars.length;

  const data = bars.map(({ value }, index) => ({ index, value }));
  const labelWidth = CHARACTER_WIDTH * Math.max(...bars.map(({ name }) => name.length));
  const tickIndexes = selectTickIndexes(bars.length, Math.ceil(labelWidth / slotWidth));

  const selectAt = ({ x }: { x: number }) =>
    onSelect(Math.min(bars.length - 1, Math.max(0, Math.floor((x - plot.left) / slotWidth))));
  // Only a sideways drag is the chart's, so that the screen still scrolls from here.
  const touch = Gesture.Race(
    Gesture.Tap().runOnJS(true).onStart(selectAt),
    Gesture.LongPress().runOnJS(true).onStart(selectAt),
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
      .onUpdate(selectAt),
  );
  const axis = { font, labelColor: color.muted, lineColor: color.line, labelOffset: 6 };

  return (
    <CartesianChart
      data={data}
      xKey="index"
      yKeys={['value']}
      domain={{ x: [-0.5, bars.length - 0.5], y: [0, Math.max(4, ...data.map(({ value }) => value))] }}
      padding={{ top: 12 }}
      xAxis={{
        ...axis,
        lineWidth: 0,
        tickValues: tickIndexes,
        tickCount: tickIndexes.length,
        formatXLabel: (index) => bars[index]?.name ?? '',
      }}
      yAxis={[{ ...axis, lineWidth: 1, tickCount: 4, formatYLabel: formatCompact }]}
      customGestures={touch}
      gestureHandlerConfig={{ touchAction: 'pan-y' }}
      onChartBoundsChange={setPlot}
    >
      {({ points, chartBounds, xScale }) => {
        // A period without sales keeps a stub, so that it shows as empty and not as missing.
        const tops = points.value.map((point) => ({
          ...point,
          y: Math.min(point.y ?? Infinity, chartBounds.bottom - BAR.shortest),
        }));
        const shape = {
          chartBounds,
          barWidth: Math.min(BAR.widest, (xScale(1) - xScale(0)) * BAR.shareOfSlot),
          roundedCorners: BAR.corners,
        };
        return (
          <>
            <Line
              p1={vec(xScale(selected), chartBounds.top)}
              p2={vec(xScale(selected), chartBounds.bottom)}
              color={color['accent-mid']}
              strokeWidth={1}
            />
            <Bar {...shape} points={tops} color={color['accent-mid']} />
            <Bar {...shape} points={tops.slice(selected, selected + 1)} color={color.accent} />
          </>
        );
      }}
    </CartesianChart>
  );
}
