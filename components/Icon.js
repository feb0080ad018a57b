import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo } from "react";

import { usePalette } from "./theme";

export const ICON_FONT = MaterialCommunityIcons.font;

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  tone = "text",
  colour,
}) {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colour ?? palette[tone]}
    />
  );
});
