import { useServices } from "../context/ServicesContext";
import { stampedFileName } from "../formats/fileNames";
import { writeRawData } from "../storage/rawData";
import { useFileDelivery } from "./useFileDelivery";

/** A task whose `save()` writes everything in storage, as it is, to a folder. */
export function useRawData() {
  const { storage } = useServices();
  const delivery = useFileDelivery();
  const save = () =>
    delivery.saveToFolder(() => ({
      name: stampedFileName("groundnote raw data", "json"),
      write: (append, progress) => writeRawData(storage, append, progress),
    }));
  return { ...delivery, save };
}
