import { t } from "@lingui/core/macro";

import { Button } from "../Button";
import { Text } from "../Text";

/** A form's main button, with the reason when it is off. */
export function SaveBar({ label = t`Save`, reason, onPress }) {
  return (
    <>
      {reason && (
        <Text kind="small" tone="muted">
          {reason}
        </Text>
      )}
      <Button
        label={label}
        look="primary"
        disabled={Boolean(reason)}
        onPress={onPress}
      />
    </>
  );
}
