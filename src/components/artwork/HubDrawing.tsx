import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { HubName } from '../../navigation/routes';
import { CanoeDrawing } from './CanoeDrawing';
import { ChickadeeDrawing } from './ChickadeeDrawing';
import { DeerDrawing } from './DeerDrawing';
import { MountainDrawing } from './MountainDrawing';
import { TroutDrawing } from './TroutDrawing';

const drawings = {
  fish: TroutDrawing,
  hunt: DeerDrawing,
  explore: MountainDrawing,
  rideAndBoat: CanoeDrawing,
  science: ChickadeeDrawing,
};

export const HubDrawing = memo(function HubDrawing({
  hub,
  width,
}: {
  hub: HubName;
  width: number;
}) {
  const Drawing = drawings[hub];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 120 90">
        <Drawing />
      </Svg>
    </View>
  );
});
