import proj4 from "proj4";

/** `{ toDegrees([x, y]), needsGrid }` for a WKT or PROJ definition, or null if it can't be read. */
export function projectionOf(definition) {
  try {
    const projection = new proj4.Proj(definition);
    return {
      toDegrees: proj4(projection, proj4.WGS84).forward,
      needsGrid: projection.datum.grids?.some(({ isNull }) => !isNull),
    };
  } catch {
    return null;
  }
}
