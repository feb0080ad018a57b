import { version } from "../../package.json";

// Tile servers' policies ask that the app names itself.
const HEADERS = { "User-Agent": `Groundnote/${version}` };

/** MapTiles: the user's own template if there is one, or else the one that the app was built with. */
export const createMapTiles = (builtIn) => ({
  source({ showBaseMap, tileTemplate, tileCredit }) {
    const { template, credit } = tileTemplate
      ? { template: tileTemplate, credit: tileCredit }
      : builtIn;
    return showBaseMap && template
      ? { template, credit, headers: HEADERS }
      : null;
  },
});
