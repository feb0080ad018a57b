import { useRef } from "react";

import { useServices } from "../context/ServicesContext";
import { writeFile } from "../formats/streams";
import { DOUBLE_TAP_MS } from "../utils/taps";
import { UserError } from "../utils/UserError";
import { useTask } from "./useTask";

/** A task that writes a file, `{ name, write }`, and hands it to the share sheet or a folder. */
export function useFileDelivery() {
  const { files } = useServices();
  const task = useTask();
  const last = useRef(null);

  function deliver(contents, route, handOver) {
    // A small file can be done before the second tap of a double tap lands.
    const request = { what: route + contents.name, at: performance.now() };
    if (
      last.current?.what === request.what &&
      request.at - last.current.at < DOUBLE_TAP_MS
    )
      return;
    task.start(async (step) => {
      const file = await writeFile(files, contents, step("Writing the file"));
      step(null);
      last.current = request;
      return handOver(file);
    });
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
      const name = await files.saveToFolder(file).catch((cause) => {
        throw new UserError("exportFailed", { cause });
      });
      return name && { tone: "green", text: `Saved ${name}` };
    });

  return { ...task, share, saveToFolder };
}
