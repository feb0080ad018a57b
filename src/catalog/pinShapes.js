import { rounded } from "../utils/numbers";

function polygon(...corners) {
  const steps = corners
    .slice(2)
    .map((value, index) => rounded(value - corners[index], 1));
  return `m${corners[0]} ${corners[1]}l${steps.join(" ")}z`;
}

/** SVG path data relative to a pin's centre, so one path can hold any number of pins. */
export const PIN_SHAPES = {
  circle: "m-6 0a6 6 0 1 1 12 0a6 6 0 1 1-12 0z",
  triangle: polygon(0, -7.5, 7, 5, -7, 5),
  square: polygon(-5, -5, 5, -5, 5, 5, -5, 5),
  diamond: polygon(0, -7.5, 7, 0, 0, 7.5, -7, 0),
  wedge: polygon(-7, -5, 7, -5, 0, 7.5),
  star: polygon(0, -8.5, 3, -3, 8.5, 0, 3, 3, 0, 8.5, -3, 3, -8.5, 0, -3, -3),
  house: polygon(0, -7.5, 6, -1.5, 6, 6, -6, 6, -6, -1.5),
  hourglass: polygon(-6, -7, 6, -7, 2.5, 0, 6, 7, -6, 7, -2.5, 0),
  bar: polygon(-8, -3.5, 8, -3.5, 8, 3.5, -8, 3.5),
  post: polygon(-3.5, -8, 3.5, -8, 3.5, 8, -3.5, 8),
  arrow: polygon(-7, -7, 8, 0, -7, 7, -3.5, 0),
  dome: "m-7.5 4a7.5 9 0 0 1 15 0z",
};
