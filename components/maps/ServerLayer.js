import { useCallback, useEffect, useState } from "react";

import { tileAddress, tilesInView } from "../../src/map/tiles";
import { TileLayer } from "./TileLayer";

const RETRY_MS = 8000;

/** A tile server's tiles. Those that fail are asked for again, and `onFailing` hears whether any in view has. */
export function ServerLayer({ server, camera, size, live, onFailing }) {
  const [{ failed, attempts }, setState] = useState({
    failed: {},
    attempts: {},
  });
  const onError = useCallback(
    (id) =>
      setState((old) => ({
        ...old,
        failed: { ...old.failed, [id]: (old.attempts[id] ?? 0) + 1 },
      })),
    [],
  );
  const tiles = tilesInView(server, camera, size).map((tile) => ({
    ...tile,
    uri: tileAddress(server.template, tile),
    attempt: attempts[tile.id],
  }));
  const failures = Math.max(0, ...tiles.map(({ id }) => failed[id] ?? 0));

  useEffect(() => {
    if (failures === 0) return undefined;
    onFailing(true);
    const timer = setTimeout(
      () =>
        setState((old) => ({
          failed: {},
          attempts: { ...old.attempts, ...old.failed },
        })),
      RETRY_MS * Math.min(failures, 8),
    );
    return () => {
      clearTimeout(timer);
      onFailing(false);
    };
  }, [failures, onFailing]);

  return <TileLayer headers={server.headers} {...{ tiles, live, onError }} />;
}
