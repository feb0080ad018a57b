import { t } from "@lingui/core/macro";
import { useEffect, useState } from "react";

import { MenuDialog, radioIcon } from "../../../components/MenuDialog";
import { useServices } from "../../context/ServicesContext";

const SORTS = {
  newest: t`Newest first`,
  oldest: t`Oldest first`,
  accuracy: t`Worst accuracy first`,
  nearest: t`Nearest first`,
};

export function SortDialog({ sort, onChange, onDismiss }) {
  const { location } = useServices();
  const [isLocated, setLocated] = useState(null);

  useEffect(() => {
    Promise.all([location.readAccess(), location.servicesOn()]).then(
      ([access, isOn]) => setLocated(access === "granted" && isOn),
      () => setLocated(false),
    );
  }, [location]);

  if (isLocated === null) return null;
  return (
    <MenuDialog
      title={t`Sort`}
      text={
        isLocated
          ? undefined
          : t`Sorting by nearest appears once location is on and allowed.`
      }
      onDismiss={onDismiss}
      items={Object.entries(SORTS).map(
        ([key, label]) =>
          (key !== "nearest" || isLocated) && {
            label,
            icon: radioIcon(key === sort),
            onPress: () => onChange(key),
          },
      )}
    />
  );
}
