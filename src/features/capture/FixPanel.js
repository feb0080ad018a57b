import { memo, useEffect, useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { ButtonRow } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { LiveText } from "../../../components/LiveText";
import { Text } from "../../../components/Text";
import { RADIUS, usePalette } from "../../../components/theme";
import { GRADE_WORDS } from "../../../components/wording/observations";
import { useFixFeed } from "../../hooks/useFixFeed";
import { ageOf, gradeAccuracy, isFresh } from "../../location/fixes";
import { selectSettings } from "../../redux/settingsSlice";
import { metresBetween, positionText } from "../../utils/geometry";
import { counted, metres, metresOrKm } from "../../utils/numbers";
import { LocationNotice } from "./LocationNotice";

const HELP_AFTER_MS = 30_000;

function useTicker() {
  const [now, setNow] = useState(() => performance.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(performance.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return now;
}

function averagingText({ average, hasMoved }) {
  if (hasMoved) return "You have moved away from where averaging began.";
  if (!average) return "Stand still while fixes are gathered.";
  const skipped = average.skipped > 0 ? ` · ${average.skipped} skipped` : "";
  return `${counted(average.fixCount, "fix", "fixes")} · spread ${metres(average.spreadM)}${skipped}`;
}

/** The only part of the screen that a new fix redraws. `from` is a point to give the distance to. */
export const FixPanel = memo(function FixPanel({ averager, from, fromName }) {
  const palette = usePalette();
  const limits = useSelector(selectSettings);
  const [fix, blocker, since] = [
    useFixFeed("fix"),
    useFixFeed("blocker"),
    useFixFeed("since"),
  ];
  const averaging = useSyncExternalStore(averager.subscribe, averager.get);
  const now = useTicker();
  if (blocker) return <LocationNotice blocker={blocker} />;

  const place = averaging?.average ?? fix;
  const grade =
    fix && isFresh(fix, now) ? gradeAccuracy(place.accuracyM, limits) : null;
  const tone = grade ?? "muted";

  return (
    <View
      testID="fix-panel"
      style={[
        styles.panel,
        { backgroundColor: palette[`${tone}Tint`], borderColor: palette[tone] },
      ]}
    >
      <View style={styles.line}>
        <View style={styles.verdict}>
          <Icon
            name={grade ? "crosshairs-gps" : "crosshairs-question"}
            tone={tone}
          />
          <LiveText kind="title" tone={tone}>
            {GRADE_WORDS[grade] ?? (fix ? "Stale" : "No fix yet")}
          </LiveText>
          {place && (
            <Text kind="title" tone={tone}>
              {`±${metres(place.accuracyM)}`}
            </Text>
          )}
        </View>
        {fix && (
          <Text
            kind="small"
            tone={tone}
          >{`Fix age ${Math.floor(ageOf(fix, now) / 1000)} s`}</Text>
        )}
      </View>
      <Text kind={place ? "mono" : "small"} tone={tone} style={styles.position}>
        {place ? positionText(place) : "Looking for your position…"}
      </Text>
      {now - (fix?.takenAt ?? since ?? now) > HELP_AFTER_MS && (
        <LiveText kind="small" tone={tone}>
          Move under open sky and turn off battery saving. On Android, location
          also needs Google Play services.
        </LiveText>
      )}
      <View style={styles.line}>
        <Text kind="tag" tone={tone} style={styles.remark}>
          {averaging
            ? averagingText(averaging)
            : place &&
              from &&
              `${metresOrKm(metresBetween(from, place))} from ${fromName}`}
        </Text>
        <ButtonRow
          snug
          style={styles.buttons}
          buttons={[
            averaging?.hasMoved && {
              label: "Start again",
              onPress: averager.start,
            },
            averaging
              ? { label: "Stop averaging", onPress: averager.stop }
              : { label: "Average position", onPress: averager.start },
          ]}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 10,
    gap: 4,
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 6,
  },
  verdict: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    maxWidth: "100%",
  },
  position: { minHeight: 20 },
  remark: { flexGrow: 1, flexBasis: 100 },
  buttons: { maxWidth: "100%" },
});
