import { t } from "@lingui/core/macro";
import { Platform } from "react-native";

import { useServices } from "../context/ServicesContext";
import { writeFile } from "../formats/streams";
import { UserError } from "../utils/UserError";
import { useTask } from "./useTask";

/**
 * A task that hands files to the share sheet or a folder. `makeFiles({ attachments, progress })`
 * gives a file to write, `{ name, write }`, or a list of them.
 */
export function useFileDelivery() {
  const { files, attachments } = useServices();
  const task = useTask();

  const deliver = (makeFiles, handOver) =>
    task.start(async (step) => {
      const done = [];
      for (const contents of [
        await makeFiles({ attachments, progress: step(t`Writing the file`) }),
      ].flat()) {
        const file = await writeFile(
          files,
          contents,
          step(t`Writing the file`),
        );
        step(null);
        const outcome = await handOver(file, contents);
        if (outcome?.tone !== "green") return outcome;
        done.push(outcome.text);
      }
      return { tone: "green", text: done.join("\n") };
    });

  const share = (makeFiles) =>
    deliver(makeFiles, async (file, contents) => {
      // A cancelled share looks like a finished one, so nothing here says "shared".
      if (await files.share(file).catch(() => false))
        return { tone: "green", text: t`Wrote ${contents.name}` };
      return {
        tone: "amber",
        text: t`Sharing is unavailable. ${contents.name} stays saved in the app. Use Save to folder to reach it.`,
      };
    });

  const saveToFolder = (makeFiles) =>
    deliver(makeFiles, async (file) => {
      const name = await files.saveToFolder(file).catch((cause) => {
        throw new UserError("exportFailed", { cause });
      });
      if (name) return { tone: "green", text: t`Saved ${name}` };
      return Platform.OS === "android"
        ? {
            tone: "amber",
            text: t`Not saved. Android lets no app choose Downloads itself, so pick Documents, or make a folder inside Downloads.`,
          }
        : null;
    });

  return { ...task, share, saveToFolder };
}
