import { keyedBy } from "../utils/collections";
import { isOnEarth } from "../utils/geometry";
import { isObject, parseJson } from "../utils/text";
import { isIso } from "../utils/time";
import { observationsOf } from "./pages";

// Quotes inside JSON strings are escaped, so this matches only where an observation starts.
const OBSERVATION_START = /,?"[0-9a-f-]{36}":(?=\{)/;

const isObservation = (observation) =>
  typeof observation?.id === "string" &&
  typeof observation.type === "string" &&
  isOnEarth(observation.lat, observation.lon) &&
  isObject(observation.attributes);

/** Whether a stored document has the shape that its name promises. */
export function isSound(name, data) {
  if (!isObject(data)) return false;
  const [kind, id] = name.split("/");
  if (kind === "page") return observationsOf(data).every(isObservation);
  if (kind === "survey") {
    return (
      data.session?.id === id &&
      typeof data.session.name === "string" &&
      isIso(data.session.createdAt) &&
      Number.isInteger(data.pages)
    );
  }
  if (kind === "type") return data.key === id && Array.isArray(data.fields);
  return true;
}

/** The observations that are still whole in a broken page. */
export function salvage(name, text) {
  if (!name.startsWith("page/")) return undefined;
  const observations = text
    .split(OBSERVATION_START)
    // The last observation is followed by up to two closing braces of the page.
    .map(
      (piece) =>
        parseJson(piece) ??
        parseJson(piece.slice(0, -1)) ??
        parseJson(piece.slice(0, -2)),
    )
    .filter(isObservation);
  return observations.length > 0 ? keyedBy(observations, "id") : undefined;
}
