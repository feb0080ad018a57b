import { useEffect, useState } from "react";

import { tilesInView } from "../../src/map/tiles";
import { mapValues, sortedBy } from "../../src/utils/collections";
import { createProgress } from "../../src/utils/progress";
import { TileLayer } from "./TileLayer";
import { VectorLayer } from "./VectorLayer";

// Drawn beyond the view, so that a short drag uncovers no blank.
const MARGIN_PX = 48;

/** A map file's tiles. The last view's stay until this one's are read, so pins never wait for them. */
export function FileLayer({ file, tileOf, camera, size, live, onFailing }) {
  const [drawn, setDrawn] = useState(null);

  useEffect(() => {
    const reading = new AbortController();
    const progress = createProgress({ signal: reading.signal });
    const wider = mapValues(size, (length) => length + 2 * MARGIN_PX);
    async function read() {
      const tiles = new Map();
      let hasFailed = false;
      await new Promise((resolve) => setTimeout(resolve));
      for (const wanted of tilesInView(file, camera, wider)) {
        const tile = await tileOf(file, wanted).catch(
          () => void (hasFailed = true),
        );
        await progress(0);
        if (tile) tiles.set(tile.id, tile);
      }
      setDrawn({
        camera,
        size: wider,
        tiles: sortedBy([...tiles.values()], ({ z }) => z),
      });
      onFailing(hasFailed);
    }
    // It rejects only when a later view has taken over.
    read().catch(() => {});
    return () => {
      reading.abort();
      onFailing(false);
    };
  }, [file, tileOf, camera, size, onFailing]);

  if (!drawn) return null;
  return file.isVector ? (
    <VectorLayer {...drawn} live={live} />
  ) : (
    <TileLayer tiles={drawn.tiles} live={live} />
  );
}
