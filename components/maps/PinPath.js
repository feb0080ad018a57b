import { Path } from "react-native-svg";

import { PIN_SHAPES } from "../../src/catalog/pinShapes";
import { usePalette } from "../theme";

const PLUS = "m5-8h6m-3-3v6";

/** Any number of like pins as one path. `places` are "Mx y" commands. */
export function PinPath({
  look: { shape, colour, isHollow, isEdged },
  places,
}) {
  const palette = usePalette();
  const d = places.join(PIN_SHAPES[shape]) + PIN_SHAPES[shape];
  return (
    <>
      {/* The ends of a colour scale would be lost on a ground of the same lightness. */}
      {isEdged && (
        <Path
          d={d}
          fill="none"
          stroke={palette.text}
          strokeWidth={5}
          strokeLinejoin="round"
        />
      )}
      <Path
        d={d}
        fill={isHollow ? palette.card : colour}
        stroke={colour}
        strokeWidth={isEdged ? 3.5 : 2.5}
        strokeLinejoin="round"
      />
    </>
  );
}

/** The small plus beside pins that stand for more than one observation. */
export function MorePath({ places }) {
  const palette = usePalette();
  return (
    <Path
      d={places.join(PLUS) + PLUS}
      fill="none"
      stroke={palette.text}
      strokeWidth={1.5}
    />
  );
}
