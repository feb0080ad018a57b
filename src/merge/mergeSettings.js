import { PHONE_SETTINGS, PORTABLE_SETTINGS } from "../catalog/settings";
import { withoutNulls } from "../utils/collections";

// The two limits make sense only together.
const TOGETHER = [["greenM", "amberM"]];
const GROUPS = [
  ...TOGETHER,
  ...Object.keys(PORTABLE_SETTINGS)
    .filter((key) => !TOGETHER.flat().includes(key))
    .map((key) => [key]),
];

const latestStamp = ({ stamps }, keys) =>
  keys
    .map((key) => stamps?.[key] ?? "")
    .sort()
    .at(-1);

/** Each portable setting as it was last changed. Gives `ours` itself if none is later in `theirs`. */
export const mergeSettings = (ours, theirs) =>
  GROUPS.filter((keys) => latestStamp(theirs, keys) > latestStamp(ours, keys))
    .flat()
    .reduce(
      (merged, key) =>
        withoutNulls({
          ...merged,
          [key]: theirs[key],
          stamps: withoutNulls({ ...merged.stamps, [key]: theirs.stamps[key] }),
        }),
      ours,
    );

/** What a backup has of another phone's own settings that differs here, by what the user would agree to. */
export function phoneOffers(ours, theirs) {
  const differs = (key) =>
    (theirs[key] ?? PHONE_SETTINGS[key]) !== (ours[key] ?? PHONE_SETTINGS[key]);
  const { observer, showBaseMap, tileTemplate, tileCredit } = {
    ...PHONE_SETTINGS,
    ...theirs,
  };
  return {
    ...(observer && differs("observer") && { observer: { observer } }),
    ...((tileTemplate || !showBaseMap) &&
      (differs("tileTemplate") || differs("showBaseMap")) && {
        baseMap: { showBaseMap, tileTemplate, tileCredit },
      }),
  };
}
