import { plural, t } from "@lingui/core/macro";
import { memo, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { ButtonRow } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { LiveText } from "../../../components/LiveText";
import { Text } from "../../../components/Text";
import { RADIUS, usePalette } from "../../../components/theme";
import {
  accuracyText,
  GRADE_WORDS,
} from "../../../components/wording/observations";
import { useFixFeed } from "../../hooks/useFixFeed";
import { useTicker } from "../../hooks/useTicker";
import { metres, metresOrKm } from "../../language/shownNumbers";
import { ageOf, gradeAccuracy, isFresh } from "../../location/fixes";
import { selectSettings } from "../../redux/settingsSlice";
import { metresBetween, positionText } from "../../utils/geometry";
import { LocationNotice } from "./LocationNotice";

const HELP_AFTER_MS = 30_000;

function averagingText({ average }) {
  if (!average) return t`Stand still while fixes are gathered.`;
  const { fixCount, spreadM, skipped } = average;
  return [
    plural(fixCount, { one: "# fix", other: "# fixes" }),
    t`spread ${metres(spreadM)}`,
    skipped > 0 && t`${skipped} skipped`,
  ]
    .filter(Boolean)
    .join(" · ");
}

function Panel({ tone, icon, title, place, age, remark, buttons, children }) {
  const palette = usePalette();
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
          <Icon name={icon} tone={tone} />
          <LiveText kind="title" tone={tone}>
            {title}
          </LiveText>
          {place && (
            <Text kind="title" tone={tone}>{`±${accuracyText(place)}`}</Text>
          )}
        </View>
        {age && (
          <Text kind="small" tone={tone}>
            {age}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <Text
          kind={place ? "mono" : "small"}
          tone={tone}
          style={styles.position}
        >
          {place ? positionText(place) : t`Looking for your position…`}
        </Text>
        {remark && (
          <Text kind="small" tone={tone}>
            {remark}
          </Text>
        )}
      </View>
      {children}
      <ButtonRow
        buttons={buttons.map((button) => ({ ...button, look: "plain" }))}
        inOneLine
      />
    </View>
  );
}

function ageText(milliseconds) {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  if (seconds < 120) return `${seconds} s`;
  return seconds < 7200
    ? t`${Math.floor(seconds / 60)} min`
    : `${Math.floor(seconds / 3600)} h`;
}

/**
 * The position that Save would store, and the only part of the screen that a new
 * fix redraws. `distanceText(metres)` words the way to `from`.
 */
export const FixPanel = memo(function FixPanel({ flow, from, distanceText }) {
  const limits = useSelector(selectSettings);
  const [fix, blocker, since] = [
    useFixFeed("fix"),
    useFixFeed("blocker"),
    useFixFeed("since"),
  ];
  const { held, averaging } = useSyncExternalStore(flow.subscribe, flow.get);
  const { now, wallClock } = useTicker();
  const isLive = fix && isFresh(fix, now);

  if (held) {
    return (
      <Panel
        tone="accent"
        icon="lock"
        title={t`Held`}
        place={held}
        age={t`Taken ${ageText(wallClock - Date.parse(held.capturedAt))} ago`}
        remark={isLive && t`${metresOrKm(metresBetween(held, fix))} from you`}
        buttons={[{ label: t`Release`, onPress: flow.release }]}
      >
        {held.isAccidental && (
          <LiveText
            kind="small"
            tone="accent"
          >{t`You may have moved, so averaging stopped at ${plural(held.fixCount, { one: "# fix", other: "# fixes" })}.`}</LiveText>
        )}
      </Panel>
    );
  }
  if (blocker) return <LocationNotice blocker={blocker} />;

  const place = averaging?.average ?? fix;
  const grade = isLive ? gradeAccuracy(place.accuracyM, limits) : null;
  return (
    <Panel
      tone={grade ?? "muted"}
      icon={grade ? "crosshairs-gps" : "crosshairs-question"}
      title={GRADE_WORDS[grade] ?? (fix ? t`Stale` : t`No fix yet`)}
      place={place}
      age={fix && t`Fix age ${Math.floor(ageOf(fix, now) / 1000)} s`}
      remark={
        averaging
          ? averagingText(averaging)
          : place &&
            from &&
            distanceText(metresOrKm(metresBetween(from, place)))
      }
      buttons={[
        { label: t`Hold position`, onPress: () => flow.hold({ limits }) },
        averaging
          ? { label: t`Stop averaging`, onPress: flow.release }
          : { label: t`Average position`, onPress: flow.startAveraging },
      ]}
    >
      {now - (fix?.takenAt ?? since ?? now) > HELP_AFTER_MS && (
        <LiveText
          kind="small"
          tone="muted"
        >{t`Move under open sky and turn off battery saving. On Android, location also needs Google Play services.`}</LiveText>
      )}
    </Panel>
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
    columnGap: 6,
  },
  verdict: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    maxWidth: "100%",
  },
  position: { minHeight: 20 },
});
