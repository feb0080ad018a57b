import { Path } from "react-native-svg";

import { tilePlacing } from "../../src/map/tiles";

/** A path in a tile's own units, with a stroke of `width` pixels however far the tile is enlarged. */
export function TilePath({
  tile,
  camera,
  size,
  width = 0,
  fill = "none",
  ...props
}) {
  const { x, y, unit } = tilePlacing(tile, camera, size);
  return (
    <Path
      {...props}
      fill={fill}
      transform={`matrix(${unit} 0 0 ${unit} ${x} ${y})`}
      strokeWidth={width / unit}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
