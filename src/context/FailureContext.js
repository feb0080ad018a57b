import { t } from "@lingui/core/macro";
import { createContext, useState } from "react";

import { Dialog } from "../../components/Dialog";
import { errorText } from "../../components/wording/errors";

/** A function that takes `{ error, retry }` and tells the user that a change could not be stored. */
export const FailureContext = createContext(null);

export function FailureProvider({ children }) {
  const [failure, setFailure] = useState(null);
  const close = () => setFailure(null);

  function retry() {
    close();
    failure.retry();
  }

  return (
    <FailureContext value={setFailure}>
      {children}
      {failure && (
        <Dialog
          title={t`Nothing was changed`}
          text={errorText(failure.error)}
          onDismiss={close}
          buttons={[
            { label: t`Cancel`, onPress: close },
            {
              label: t`Retry`,
              icon: "refresh",
              look: "primary",
              onPress: retry,
            },
          ]}
        />
      )}
    </FailureContext>
  );
}
