import { Path } from "react-native-svg";

import { PIN_SHAPES } from "../../src/catalog/pinShapes";
import { usePalette } from "../theme";

/** Any number of like pins as one path. `places` are "Mx y" commands. */
export function PinPath({ look: { shape, colour }, isHollow, places }) {
  const palette = usePalette();
  return (
    places.length > 0 && (
      <Path
        d={places.join(PIN_SHAPES[shape]) + PIN_SHAPES[shape]}
        fill={isHollow ? palette.card : colour}
        stroke={colour}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    )
  );
}

/** Dots are the ends of lines with no length. The smallest are square, which looks the same and draws much faster. */
export function DotPath({ colour, size, places }) {
  return (
    places.length > 0 && (
      <Path
        testID="dots"
        d={`${places.join("h.1")}h.1`}
        fill="none"
        stroke={colour}
        strokeWidth={size > 3 ? size : 2.6}
        strokeLinecap={size > 3 ? "round" : "square"}
      />
    )
  );
}
