import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { usePalette } from "./theme";

export const ICON_FONT = MaterialCommunityIcons.font;

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 22, tone = "text", colour }) {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colour ?? palette[tone]}
    />
  );
}
