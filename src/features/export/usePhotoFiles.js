import { useEffect, useMemo, useState } from "react";

import { photoIdsOf } from "../../catalog/photos";
import { useServices } from "../../context/ServicesContext";
import { openPhotos } from "../../formats/photoArchive";
import { createProgress } from "../../utils/progress";

/** These observations' photos, as openPhotos gives them, or null until they have been looked for. */
export function usePhotoFiles(observations) {
  const { attachments } = useServices();
  const [found, setFound] = useState({});
  const ids = useMemo(
    () => observations.filter(({ photos }) => photos).flatMap(photoIdsOf),
    [observations],
  );
  useEffect(() => {
    const looking = new AbortController();
    if (ids.length > 0)
      openPhotos(
        attachments,
        ids,
        ["photos"],
        createProgress({ signal: looking.signal }),
      ).then(
        (photos) => setFound({ ids, photos }),
        () => {},
      );
    return () => looking.abort();
  }, [attachments, ids]);
  if (ids.length === 0) return ids;
  return found.ids === ids ? found.photos : null;
}
