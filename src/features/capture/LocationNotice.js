import { t } from "@lingui/core/macro";

import { Notice } from "../../../components/Notice";
import { useServices } from "../../context/ServicesContext";

const BLOCKERS = {
  denied: {
    title: t`Location permission is denied`,
    text: t`Every observation is tied to a place on the ground, so Groundnote needs your location while it is open. It stays on this device.`,
  },
  approximate: {
    title: t`Location is only approximate`,
    text: t`An approximate location can be kilometres out. Turn on precise location for Groundnote.`,
  },
  off: {
    title: t`Location services are off`,
    text: t`Turn on location in your phone's settings. Capture carries on by itself when you do.`,
  },
};

export function LocationNotice({ blocker }) {
  const { device } = useServices();
  // The link leads to the app's own page, which has no switch for the phone's services.
  const buttons =
    blocker === "off"
      ? undefined
      : [
          {
            label: t`Open settings`,
            icon: "cog",
            onPress: device.openSettings,
          },
        ];
  return <Notice tone="red" {...BLOCKERS[blocker]} buttons={buttons} />;
}
