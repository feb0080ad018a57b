import { t } from "@lingui/core/macro";
import { useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import { LiveText } from "../../../components/LiveText";
import { MapPlate } from "../../../components/maps/MapPlate";
import { PositionLayer } from "../../../components/maps/PositionLayer";
import { useServices } from "../../context/ServicesContext";
import { useFixFeed, useLocationWatch } from "../../hooks/useFixFeed";
import { useTicker } from "../../hooks/useTicker";
import { isFresh } from "../../location/fixes";

/** Watches the location while it is mounted, and draws it on the `map`. */
export function MyPosition({ map, isFollowing }) {
  const fix = useFixFeed("fix");
  const { now } = useTicker();
  const hasCentred = useRef(false);
  useLocationWatch();

  const onFix = useEffectEvent(() => {
    if (isFollowing && fix) map.follow(fix, { isFirst: !hasCentred.current });
    hasCentred.current = isFollowing && (hasCentred.current || Boolean(fix));
  });
  useEffect(() => onFix(), [fix, isFollowing]);

  return (
    fix && (
      <PositionLayer fix={fix} isStale={!isFresh(fix, now)} live={map.live} />
    )
  );
}

/** Says why there is no dot. */
export function MyPositionNotice() {
  const { device } = useServices();
  const [fix, blocker] = [useFixFeed("fix"), useFixFeed("blocker")];
  if (fix) return null;
  return (
    <MapPlate corner="topLeft">
      {blocker && blocker !== "off" ? (
        <Button
          label={t`Allow precise location`}
          onPress={device.openSettings}
        />
      ) : (
        <LiveText kind="small" style={styles.words}>
          {blocker
            ? t`Location services are off`
            : t`Looking for your position…`}
        </LiveText>
      )}
    </MapPlate>
  );
}

const styles = StyleSheet.create({ words: { padding: 15 } });
