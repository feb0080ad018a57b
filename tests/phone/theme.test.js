import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { PAPER_THEMES } from "../../components/theme";
import { TYPE_COLOURS, TYPE_ICONS } from "../../src/catalog/typeSchema";

const TONES = ["muted", "accent", "green", "amber", "red"];

const TEXT_PAIRS = [
  ...["text", ...TONES].flatMap((ink) => [
    [ink, "ground"],
    [ink, "card"],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ["text", `${tone}Tint`],
  ]),
  ...["accentFill", "redFill", "darkFill"].map((fill) => ["inverse", fill]),
];

// As WCAG 2 defines it.
function contrast(...colours) {
  const [dark, light] = colours
    .map((hex) =>
      [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
        const channel =
          parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
        return (
          sum +
          weight *
            (channel <= 0.04045
              ? channel / 12.92
              : ((channel + 0.055) / 1.055) ** 2.4)
        );
      }, 0),
    )
    .sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

describe.each(Object.entries(PAPER_THEMES))(
  "in the %s theme",
  (_, { colors }) => {
    test("every text pair has 7:1 contrast", () => {
      expect(
        TEXT_PAIRS.filter(
          ([ink, fill]) => !(contrast(colors[ink], colors[fill]) >= 7),
        ),
      ).toEqual([]);
    });

    test("every pin has 3:1 against the map", () => {
      expect(
        TYPE_COLOURS.filter(
          (name) => !(contrast(colors.pins[name], colors.mapGround) >= 3),
        ),
      ).toEqual([]);
    });
  },
);

test("every icon offered for a type exists", () => {
  expect(
    TYPE_ICONS.filter((name) => !(name in MaterialCommunityIcons.glyphMap)),
  ).toEqual([]);
});
