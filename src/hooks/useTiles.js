import { useMemo } from "react";
import { useSelector } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { selectSettings } from "../redux/settingsSlice";

/** The base map in force, `{ template, credit, headers }`, or null. */
export function useTiles() {
  const { mapTiles } = useServices();
  const settings = useSelector(selectSettings);
  return useMemo(() => mapTiles.source(settings), [mapTiles, settings]);
}
