import { useNavigation } from "@react-navigation/native";

import { useServices } from "../context/ServicesContext";

/** Gives a function that opens the file chooser, and takes what is chosen to Import. */
export function useImportPicker(task) {
  const { files } = useServices();
  const navigation = useNavigation();
  return () =>
    task.start(async () => {
      const picked = await files.pick({ multiple: false });
      if (picked.length > 0) navigation.navigate("Import", { picked });
    });
}
