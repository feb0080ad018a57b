import { useRef } from "react";

import { useServices } from "../context/ServicesContext";
import { writePieces } from "../formats/textFiles";
import { DOUBLE_TAP_MS } from "../utils/taps";
import { useTask } from "./useTask";

/** A task that writes a file, `{ name, pieces }`, and hands it to the share sheet or a folder. */
export function useFileDelivery() {
  const { files } = useServices();
  const task = useTask();
  const last = useRef(null);

  function deliver({ name, pieces }, route, handOver) {
    // A small file can be done before the second tap of a double tap lands.
    const request = { what: route + name, at: performance.now() };
    if (
      last.current?.what === request.what &&
      request.at - last.current.at < DOUBLE_TAP_MS
    )
      return;
    task.start(async ({ slice }) => {
      const file = await slice(
        "Writing the file",
        writePieces(files, name, pieces),
      );
      last.current = request;
      return handOver(file);
    }, "Export failed, storage unavailable");
  }

  const share = (contents) =>
    deliver(contents, "share", async (file) => {
      // A cancelled share looks like a finished one, so nothing here says "shared".
      if (await files.share(file).catch(() => false))
        return { tone: "green", text: `Wrote ${contents.name}` };
      return {
        tone: "amber",
        text: `Sharing is unavailable. ${contents.name} stays saved in the app. Use Save to folder to reach it.`,
      };
    });

  const saveToFolder = (contents) =>
    deliver(contents, "folder", async (file) => {
      const name = await files.saveToFolder(file);
      return name && { tone: "green", text: `Saved ${name}` };
    });

  return { ...task, share, saveToFolder };
}
