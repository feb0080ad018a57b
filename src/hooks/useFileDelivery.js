import { Platform } from "react-native";

import { useServices } from "../context/ServicesContext";
import { writeFile } from "../formats/streams";
import { UserError } from "../utils/UserError";
import { useTask } from "./useTask";

/** A task that writes a file, `{ name, write }`, and hands it to the share sheet or a folder. */
export function useFileDelivery() {
  const { files } = useServices();
  const task = useTask();
  function deliver(contents, handOver) {
    task.start(async (step) => {
      const file = await writeFile(files, contents, step("Writing the file"));
      step(null);

      return handOver(file);
    });
  }

  const share = (contents) =>
    deliver(contents, async (file) => {
      // A cancelled share looks like a finished one, so nothing here says "shared".
      if (await files.share(file).catch(() => false))
        return { tone: "green", text: `Wrote ${contents.name}` };
      return {
        tone: "amber",
        text: `Sharing is unavailable. ${contents.name} stays saved in the app. Use Save to folder to reach it.`,
      };
    });

  const saveToFolder = (contents) =>
    deliver(contents, async (file) => {
      const name = await files.saveToFolder(file).catch((cause) => {
        throw new UserError("exportFailed", { cause });
      });
      if (name) return { tone: "green", text: `Saved ${name}` };
      return Platform.OS === "android"
        ? {
            tone: "amber",
            text: "Not saved. Android lets no app choose Downloads itself, so pick Documents, or make a folder inside Downloads.",
          }
        : null;
    });

  return { ...task, share, saveToFolder };
}
