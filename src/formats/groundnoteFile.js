import { FORMAT } from "../catalog/migrations";
import { MAX_PHOTO_BYTES } from "../catalog/photos";
import { areValidSettings } from "../catalog/settings";
import { isValidSurvey } from "../catalog/survey";
import { checkedType } from "../catalog/typeSchema";
import { sumOf } from "../utils/collections";
import { createProgress, stepOf } from "../utils/progress";
import { parseJson } from "../utils/text";
import { UserError } from "../utils/UserError";
import { stampedFileName } from "./fileNames";
import { archivesWithPhotos } from "./photoArchive";
import { checkSize, decode, joinTexts } from "./streams";

// A .groundnote file is a ZIP of "manifest.json" and, for each survey,
// "observations/<id>.jsonl". The photos follow. Its kind is "survey", "backup" or "type".

export const MANIFEST = "manifest.json";
const KINDS = ["survey", "backup", "type"];
const MAX_TEXT_BYTES = 100e6;
// Deflating this many observations takes about a second without a JIT.
const MOST_COMPRESSED = 5000;

const observationsPath = (surveyId) => `observations/${surveyId}.jsonl`;

/** A list of files to write. Each of `surveys` is `{ survey, count, read(visit, progress) }`, and `read` hands `visit` its pages. */
export const groundnoteFiles = (
  title,
  { kind, surveys = [], photos = [], types, settings, phone },
) =>
  archivesWithPhotos(
    stampedFileName(title, "groundnote"),
    photos,
    async (add, progress) => {
      const sessions = surveys.map(({ survey, count }) => ({
        ...survey,
        count,
      }));
      await add(MANIFEST, (put) =>
        put(
          JSON.stringify({
            groundnote: kind,
            format: FORMAT,
            sessions,
            types,
            settings,
            phone,
          }),
        ),
      );
      const compress = sumOf(surveys, ({ count }) => count) <= MOST_COMPRESSED;
      for (const [index, { survey, read }] of surveys.entries()) {
        const write = (put) =>
          read(
            ({ entries }) =>
              put(
                entries.map((entry) => `${JSON.stringify(entry)}\n`).join(""),
              ),
            stepOf(progress, index, surveys.length),
          );
        await add(observationsPath(survey.id), write, { compress });
      }
    },
  );

/** Refuses a heading that is not one of ours, or is from a later release. */
export function checkHeading(json, name) {
  if (json?.groundnote && json.format > FORMAT)
    throw new UserError("newerFile", { name });
  if (!KINDS.includes(json?.groundnote) || !Number.isInteger(json.format))
    throw new UserError("unknownFile", { name });
}

/**
 * One of our files as an import takes it, with all but its observations checked.
 * Each of `surveys` is `{ survey, count, batches(progress) }`.
 */
export function checkedContents({
  kind,
  name,
  surveys,
  types,
  settings = {},
  phone = {},
  ...rest
}) {
  const isDistinct = (values) => new Set(values).size === values.length;
  const checkedTypes = types.map((type) => checkedType(type, name));
  const isWhole =
    surveys.every(({ survey }) => isValidSurvey(survey)) &&
    [settings, phone].every(areValidSettings) &&
    ["id", "key"].every((key) =>
      isDistinct(checkedTypes.map((type) => type[key])),
    );
  if (!isWhole) throw new UserError("damagedFile", { name });
  return { ...rest, kind, name, surveys, types: checkedTypes, settings, phone };
}

async function* entryBatches(entry, name, progress) {
  let unfinished = "";
  const parsed = (lines) => lines.filter((line) => line.trim()).map(parseJson);
  for await (const text of decode(entry.chunks(progress), { name })) {
    const lines = text.split("\n");
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop();
    if (unfinished.length > MAX_TEXT_BYTES)
      throw new UserError("damagedFile", { name });
    yield parsed(lines);
  }
  yield parsed([unfinished]);
}

export async function readGroundnoteFile({ name, entries }) {
  const manifest = entries.get(MANIFEST);
  checkSize({ name, size: manifest.size }, MAX_TEXT_BYTES);

  const json = parseJson(
    await joinTexts(decode(manifest.chunks(createProgress()), { name })),
  );
  checkHeading(json, name);
  const { groundnote: kind, sessions, types, settings, phone } = json;
  if (
    ![sessions, types].every(Array.isArray) ||
    !sessions.every((session) => entries.has(observationsPath(session?.id)))
  )
    throw new UserError("damagedFile", { name });
  const surveys = sessions.map(({ count, ...survey }) => ({
    survey,
    count: Number(count) || 0,
    batches: (progress) =>
      entryBatches(entries.get(observationsPath(survey.id)), name, progress),
  }));
  for (const [path, { size }] of entries)
    if (path.endsWith(".jpg"))
      checkSize({ name: `${name}/${path}`, size }, MAX_PHOTO_BYTES);
  return checkedContents({
    entries,
    kind,
    name,
    surveys,
    types,
    settings,
    phone,
  });
}
