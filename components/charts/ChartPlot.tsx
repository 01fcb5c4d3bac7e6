import { memo, type ReactElement } from 'react';
import { G, Svg } from 'react-native-svg';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryChart } from 'victory-native/lib/components/victory-chart';

import { DateTickLabel, GridLine, HiddenAxisPart, ValueTickLabel } from './axisParts';
import type { ChartModel } from './chartLayer';
import { getDayDomain } from './geometry/plotFrame';
import { LayerShape } from './LayerShape';
import { ShadedRegionShape } from './ShadedRegionShape';
import type { PlotLayout } from './usePlotLayout';

interface ChartPlotProps {
  model: ChartModel;
  layout: PlotLayout;
}

const SHARED_AXIS_PROPS = {
  // A crossing axis would drop its tick at zero.
  crossAxis: false,
  groupComponent: <G />,
  axisComponent: <HiddenAxisPart />,
  tickComponent: <HiddenAxisPart />,
};

/** Victory skips a grid line whose style is transparent, as its default theme's is. */
const VALUE_AXIS_STYLE = { grid: { stroke: 'currentColor' } };

/** The static part of a chart. It is memoised, so moving the cursor does not re-render it. */
export const ChartPlot = memo(function ChartPlot({ model, layout }: ChartPlotProps): ReactElement {
  const { frame, valueTicks, dateTicks } = layout;
  const { width, height } = frame;
  return (
    <Svg width={width} height={height} pointerEvents="none">
      <VictoryChart
        standalone={false}
        groupComponent={<G />}
        width={width}
        height={height}
        padding={{
          left: 0,
          top: frame.plotTop,
          right: width - frame.plotWidth,
          bottom: height - frame.plotBottom,
        }}
        domain={{ x: [...getDayDomain(model.dayCount)], y: [...frame.valueDomain] }}
      >
        {model.shadedRegion && <ShadedRegionShape region={model.shadedRegion} frame={frame} />}
        <VictoryAxis
          {...SHARED_AXIS_PROPS}
          dependentAxis
          orientation="right"
          style={VALUE_AXIS_STYLE}
          tickValues={valueTicks}
          gridComponent={<GridLine layout={layout} />}
          tickLabelComponent={<ValueTickLabel layout={layout} />}
        />
        <VictoryAxis
          {...SHARED_AXIS_PROPS}
          tickValues={dateTicks.map((tick) => tick.dayIndex)}
          gridComponent={<HiddenAxisPart />}
          tickLabelComponent={<DateTickLabel layout={layout} />}
        />
        {model.layers.map((layer, layerIndex) => (
          <LayerShape key={layerIndex} layer={layer} frame={frame} />
        ))}
      </VictoryChart>
    </Svg>
  );
});
