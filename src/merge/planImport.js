import { BUILT_IN_TYPES } from "../catalog/builtInTypes";
import { joinOutlines } from "../catalog/outline";
import { newSurvey } from "../catalog/survey";
import { timeInFileName } from "../formats/fileNames";
import { addToGroup, isEqual } from "../utils/collections";
import { stepOf } from "../utils/progress";
import { utcNow } from "../utils/time";
import { createDifferences } from "./differences";
import { checkEstimates, headroomFor } from "./importLimits";
import { mergeSettings, phoneOffers } from "./mergeSettings";
import { mergeSurvey } from "./mergeSurvey";
import { mergeTable } from "./mergeTable";
import { mergeType } from "./mergeTypes";

const newReport = ({ name, kind, strays = 0 }) => ({
  name,
  kind,
  added: 0,
  updated: 0,
  deleted: 0,
  present: 0,
  sameIds: 0,
  earlier: 0,
  damaged: strays,
  far: [],
  leftOut: new Map(),
  refused: new Map(),
});

/** Older files first, whatever order they were chosen in. */
function inOrder(sources) {
  const orderOf = ({ name, modifiedAt = 0 }) =>
    `${timeInFileName(name) || new Date(modifiedAt).toISOString()} ${String(modifiedAt).padStart(16)} ${name}`;
  return [...sources].sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
}

/**
 * The one merge, for tables, shared surveys, type files and backups. A backup's surveys keep
 * their ids, and all else goes to `surveyId`. `openTarget(survey, headroom, progress)` gives
 * where a survey's result is put. A shared survey that `isHome` does too. `choices` are as in differences.js.
 */
export async function planImport(
  { sources, surveyId, choices = {}, sameIds, state, openTarget },
  progress,
) {
  const now = utcNow();
  const plan = {
    reports: [],

    newTypes: [],
    surveys: [],
    types: [],
    settings: state.settings,
    phoneOffers: {},
    // For each photo that the result has, the entries of an archive that holds it.
    photos: new Map(),
  };
  let types = [...BUILT_IN_TYPES, ...Object.values(state.types)];
  const partsBySurvey = new Map();

  const { found, deciderFor } = createDifferences(choices);
  const updatedIds = new Set();

  for (const source of inOrder(sources)) {
    const report = newReport(source);
    plan.reports.push(report);
    if (source.kind === "table") {
      addToGroup(partsBySurvey, surveyId, { ...source, report });
      continue;
    }
    const typeMatches = new Map();
    for (const theirs of source.types) {
      const { type, fieldKeys, isNew, sameNamed } = mergeType(types, theirs, {
        ...source,
        decide: deciderFor(source.name),
      });
      types = [...types.filter(({ key }) => key !== type.key), type];
      typeMatches.set(theirs.key, { key: type.key, fieldKeys });
      if (isNew) plan.newTypes.push({ type, sameNamed });
    }
    for (const part of source.surveys)
      addToGroup(
        partsBySurvey,
        source.kind === "backup" || source.isHome ? part.survey.id : surveyId,
        { ...part, source, typeMatches, report },
      );
    if (source.kind === "backup") {
      plan.settings = mergeSettings(plan.settings, source.settings ?? {});
      Object.assign(
        plan.phoneOffers,
        phoneOffers(state.phone, source.phone ?? {}),
      );
    }
  }

  for (const [index, [id, parts]] of [...partsBySurvey].entries()) {
    const step = (from, to) => (done) =>
      progress((index + from + done * (to - from)) / partsBySurvey.size);
    const ours = state.surveys[id];
    // A hand-in does not rename the survey that it joins.
    const survey =
      parts.reduce(
        (best, part) =>
          part.survey?.id === id &&
          (!best ||
            (part.source.kind === "backup" &&
              part.survey.updatedAt > best.updatedAt))
            ? part.survey
            : best,
        ours,
      ) ?? newSurvey(id, "", now);
    const headroom = headroomFor(parts, {
      isNewSurvey: !ours,
      isEmptyStore: Object.keys(state.surveys).length === 0,
    });
    await step(0, 0)(0);
    checkEstimates(parts, headroom);

    const start = ours ? 0.15 : 0;
    const target = await openTarget(
      { id, headings: ours?.headings ?? [] },
      headroom,
      step(0, start),
    );
    const outlines = joinOutlines(
      ours?.outlines,
      ...parts.map((part) => part.survey?.outlines),
    );
    const result = {
      ...survey,
      headings: target.headings,
      ...(outlines.length > 0 && { outlines }),
    };
    for (const [at, part] of parts.entries()) {
      const context = {
        target,
        types,
        now,
        sameIds,
        isOnlySource: !ours && parts.length === 1,
        photos: plan.photos,
        report: part.report,
        decide: deciderFor(part.report.name, result, target),
        count(outcome, observationId) {
          part.report[outcome]++;
          if (outcome === "updated" && target.original(observationId))
            updatedIds.add(id + observationId);
        },
      };
      target.setWriter(part.report.name);
      await (part.table ? mergeTable : mergeSurvey)(
        part,
        context,
        stepOf(step(start, 0.95), at, parts.length),
      );
    }
    await target.finish(step(0.95, 1));
    if (!isEqual(result, ours)) plan.surveys.push(result);
  }

  plan.types = types.filter(
    (type) => !type.builtIn && type !== state.types[type.key],
  );
  return {
    ...plan,
    updated: updatedIds.size,
    differences: [...found.values()].filter(({ group }) => group),
  };
}
