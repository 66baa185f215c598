import { View } from 'react-native';

import { CanvasSunMarker } from '../sun/sunLayers';
import { CanvasWind } from '../weather/CanvasWind';
import { VertexLoupe } from './VertexLoupe';

/** Views over the drawing that neither pan nor zoom, bottom to top. They take no touches. */
export function CanvasMarkers() {
  return (
    <View className="pointer-events-none absolute inset-0">
      <CanvasWind />
      <CanvasSunMarker />
      <VertexLoupe />
    </View>
  );
}
