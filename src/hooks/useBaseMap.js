import { useMemo } from "react";
import { useSelector } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { selectMapFiles, selectSettings } from "../redux/settingsSlice";

/** What maps can draw under their pins: the tile `server` or null, the map `files`, and `tileOf(file, tile)`. */
export function useBaseMap() {
  const { mapTiles, mapLibrary } = useServices();
  const settings = useSelector(selectSettings);
  const files = useSelector(selectMapFiles);
  return useMemo(
    () => ({
      server: mapTiles.source(settings),
      files: settings.showBaseMap ? files : [],
      tileOf: mapLibrary.tileOf,
    }),
    [mapTiles, mapLibrary, settings, files],
  );
}
