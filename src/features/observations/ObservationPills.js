import { t } from "@lingui/core/macro";
import { useSelector } from "react-redux";

import { Pill } from "../../../components/Pill";
import { accuracyText } from "../../../components/wording/observations";
import { gradeAccuracy } from "../../location/fixes";
import { selectSettings } from "../../redux/settingsSlice";

export function VerifiedPill({ verified }) {
  return verified ? (
    <Pill tone="green" icon="check-decagram" label={t`Verified`} />
  ) : (
    <Pill label={t`Unverified`} />
  );
}

export function AccuracyPill({ accuracyM }) {
  const limits = useSelector(selectSettings);

  return (
    <Pill
      tone={gradeAccuracy(accuracyM, limits)}
      icon="crosshairs-gps"
      label={accuracyText({ accuracyM })}
    />
  );
}
