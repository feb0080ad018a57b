import { t } from "@lingui/core/macro";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useSelector } from "react-redux";

import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { sizeText } from "../../../components/wording/observations";
import { PHOTO_FOLDERS } from "../../catalog/photos";
import { useServices } from "../../context/ServicesContext";
import { selectMapFiles } from "../../redux/settingsSlice";
import { sumOf } from "../../utils/collections";
import { createProgress } from "../../utils/progress";

async function bytesIn(attachments, folders, progress) {
  let bytes = 0;
  for (const folder of folders) {
    for (const { size } of await attachments.list(folder)) {
      bytes += size;
      await progress(0);
    }
  }
  return bytes;
}

/** The space that photos and map files take, if there are any. */
export function SpaceCard() {
  const { attachments, photoStore } = useServices();
  const mapBytes = sumOf(useSelector(selectMapFiles), ({ size }) => size);
  const [photoBytes, setPhotoBytes] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const counting = new AbortController();
      photoStore
        .sweep()
        .then(() =>
          bytesIn(
            attachments,
            Object.keys(PHOTO_FOLDERS),
            createProgress({ signal: counting.signal }),
          ),
        )
        .then(setPhotoBytes, () => {});
      return () => counting.abort();
    }, [attachments, photoStore]),
  );
  return (
    photoBytes + mapBytes > 0 && (
      <Card title={t`Space used`}>
        <Fact label={t`Photos`} text={sizeText(photoBytes)} />
        <Fact label={t`Map files`} text={sizeText(mapBytes)} />
      </Card>
    )
  );
}
