import { FROM_FORMAT_1 } from "../../catalog/migrations";
import { withUniqueId } from "../../catalog/typeKeys";
import { sortedBy, sumOf } from "../../utils/collections";
import { UserError } from "../../utils/UserError";
import { checkedContents, checkHeading } from "../groundnoteFile";
import { streamJsonArray } from "../jsonStream";

/** Gives `batches(first, last, progress)`, which goes on from where the last call stopped if it can. */
function resumable(file) {
  let [stream, latest, report] = [];
  let at = Infinity;
  return async function* batches(first, last, progress) {
    if (at > first) {
      stream = streamJsonArray(file, "observations", () => report());
      at = -1;
    }
    for (let wanted = first; wanted <= last; wanted++) {
      report = () => progress((wanted - first) / (last - first + 1));
      while (at < wanted) {
        const next = at + 1;
        // A stream that throws is finished, and must be started again.
        at = Infinity;
        latest = (await stream.next()).value.items;
        at = next;
      }
      yield latest;
    }
  };
}

/** A backup or type file of format 1, which is one JSON object with all surveys' observations in one list. */
export async function readFormat1File(file, progress) {
  const { name } = file;
  const spans = new Map();
  let json;
  let at = 0;
  for await (const { items = [], rest } of streamJsonArray(
    file,
    "observations",
    progress,
  )) {
    for (const item of items) {
      if (!spans.has(item?.sessionId))
        spans.set(item?.sessionId, {
          first: at,
          count: 0,
          headings: new Map(),
        });
      const span = spans.get(item?.sessionId);
      span.last = at;
      span.count++;
      for (const heading in item?.extras)
        if (!span.headings.has(heading))
          span.headings.set(heading, span.headings.size);
    }
    json = rest;
    at++;
  }
  checkHeading(json, name);
  const {
    groundnote: kind,
    sessions = [],
    types = [json.type],
    settings = {},
  } = json;
  if (![sessions, types].every(Array.isArray))
    throw new UserError("damagedFile", { name });

  const batches = resumable(file);
  const spanOf = (session) =>
    spans.get(session?.id) ?? {
      first: at,
      last: -1,
      count: 0,
      headings: new Map(),
    };
  const surveys = sortedBy(
    sessions,
    (session) => spanOf(session).first + spanOf(session).last / at,
  ).map((session) => {
    const { first, last, count, headings } = spanOf(session);
    return {
      survey: FROM_FORMAT_1.survey(session, headings),
      count,
      async *batches(surveyProgress) {
        for await (const items of batches(first, last, surveyProgress))
          yield items
            .filter((item) => item?.sessionId === session.id)
            .map((item) => FROM_FORMAT_1.observation(item, headings));
      },
    };
  });
  return checkedContents({
    kind,
    name,
    surveys,
    types: types.reduce(
      (done, type) => [
        ...done,
        withUniqueId({ ...FROM_FORMAT_1.type(type) }, done),
      ],
      [],
    ),
    ...FROM_FORMAT_1.settings(settings),
    isFormat1: true,
    strays:
      sumOf([...spans.values()], ({ count }) => count) -
      sumOf(surveys, ({ count }) => count),
  });
}
