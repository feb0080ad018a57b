import { t } from "@lingui/core/macro";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { Button } from "../../../components/Button";
import { LiveText } from "../../../components/LiveText";
import { WhenSlow } from "../../../components/TaskStatus";
import { GUTTER } from "../../../components/theme";
import { useFixFeed, useLocationWatch } from "../../hooks/useFixFeed";
import { useTicker } from "../../hooks/useTicker";
import { isFresh } from "../../location/fixes";
import { selectView, viewChanged } from "../../redux/viewSlice";
import { metresBetween } from "../../utils/geometry";

// Any less and the receiver's own wander would shuffle the list under a finger.
const RESORT_AFTER_M = 5;

/** While mounted, keeps the view's origin at the surveyor, or says that it can't. It asks for permission only at a press. */
export function NearestOrigin() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const origin = useSelector((state) => selectView(state).origin);
  const fix = useFixFeed("fix");
  const isLive = Boolean(useTicker().now && fix && isFresh(fix));
  const [mayAsk, setMayAsk] = useState(false);
  const isDenied = useFixFeed("blocker") === "denied";
  useLocationWatch({ mayAsk });

  useEffect(() => {
    if (!isFocused) return;
    // The order stays as it was, so that the list does not jump. Only its distances go.
    if (!isLive) dispatch(viewChanged({ isOriginLive: false }));
    else if (origin && metresBetween(origin, fix) < RESORT_AFTER_M)
      dispatch(viewChanged({ isOriginLive: true }));
    else
      dispatch(
        viewChanged({
          isOriginLive: true,
          origin: { lat: fix.lat, lon: fix.lon },
        }),
      );
  }, [dispatch, isFocused, isLive, fix, origin]);

  if (isDenied && !mayAsk)
    return (
      <View style={styles.notice}>
        <Button
          icon="crosshairs"

          label={t`Show the nearest first`}
          onPress={() => setMayAsk(true)}
        />
      </View>
    );
  return (
    !isLive && (
      <WhenSlow>
        <LiveText
          kind="small"
          tone="amber"
          style={styles.notice}
        >{t`No fix, so the list may not be nearest first`}</LiveText>
      </WhenSlow>
    )
  );
}

const styles = StyleSheet.create({
  notice: { flexShrink: 0, paddingHorizontal: GUTTER, paddingTop: 6 },
});
