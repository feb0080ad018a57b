import * as fc from "fast-check";

import { showValue } from "../../src/catalog/fieldKinds";
import { placeOf } from "../../src/catalog/observation";
import { usageElsewhere, usageIn } from "../../src/catalog/typeRevision";
import {
  editableOf,
  typeFromEditable,
} from "../../src/features/types/editableType";
import {
  captureObservation,
  deleteObservations,
  editObservation,
  recaptureObservation,
  setVerified,
} from "../../src/redux/observationChanges";
import { selectOwnTypes, typeSaved } from "../../src/redux/typesSlice";
import { keyedBy, mapValues } from "../../src/utils/collections";
import { deviceMoment } from "../../src/utils/time";
import { idOf, observation, ownType, Phone } from "./support";

// Three phones work on one survey and swap files. A number's last digit says which
// unit it was entered in, and an option's first word never changes, so a value that changed meaning shows.

const UNITS = [undefined, "cm", "m", "mW", "MW", "M"];
const SKEWS = [0, -86_400_000, 3_600_000];

const PIT = ownType({
  name: "Pit",
  fields: [
    { label: "Depth", kind: "number", unit: "cm" },
    { label: "Soil", kind: "choice", options: [{ label: "Clay" }] },
  ],
});

const typeOn = (phone) =>
  selectOwnTypes(phone.state).find(({ id }) => id === PIT.id);

function valueFor(field, pick) {
  if (field.kind === "number") return 10 * pick + UNITS.indexOf(field.unit);
  return field.options?.[pick % field.options.length].key ?? `text ${pick}`;
}

async function reviseOn(phone, change) {
  const previous = typeOn(phone);
  const usage = usageIn(await phone.observations(), usageElsewhere(previous));
  const editable = editableOf(previous);
  phone.dispatch(
    typeSaved(
      typeFromEditable(
        { ...editable, fields: change(editable.fields) },
        { previous, usage },
      ),
    ),
  );
}

const changeOptions = (change) => (fields) =>
  fields.map((field) =>
    field.options ? { ...field, options: change(field.options) } : field,
  );

const ACTIONS = {
  capture({ phone, pick, serial }) {
    const { key, fields } = typeOn(phone);
    const attributes = Object.fromEntries(
      fields.map((field) => [field.key, valueFor(field, pick)]),
    );
    return phone.change(captureObservation, 10 + serial, {
      type: key,
      attributes,
      place: { lat: 1, lon: 2, ...deviceMoment() },
    });
  },
  async edit({ phone, pick, number }) {
    const { fields } = typeOn(phone);
    const field = fields[pick % fields.length];
    const old = (await phone.observations()).find(
      ({ id }) => id === idOf(number),
    );
    await phone.change(editObservation, number, {
      attributes: {
        ...old?.attributes,
        [field.key]: pick % 5 ? valueFor(field, pick) : null,
      },
      note: pick % 3 ? old?.note : `note ${pick}`,
    });
  },
  verify: ({ phone, pick, number }) =>
    phone.change(setVerified, number, { verified: pick % 3 > 0 }),
  recapture: ({ phone, pick, number }) =>
    phone.change(recaptureObservation, number, {
      place: { lat: pick / 2, lon: 2, ...deviceMoment() },
    }),
  delete: ({ phone, number }) => phone.change(deleteObservations, number),
  addField: ({ phone, pick }) =>
    reviseOn(phone, (fields) => [
      ...fields,
      {
        label: "Width",
        ...(pick % 7 < 6
          ? { kind: "number", unit: UNITS[pick % 7] }
          : { kind: "text" }),
      },
    ]),
  retireField: ({ phone }) =>
    reviseOn(phone, ([first, ...rest]) => [
      { ...first, retired: !first.retired },
      ...rest,
    ]),
  addOption: ({ phone, pick }) =>
    reviseOn(
      phone,
      changeOptions((options) => [
        { label: ["Sand", "Silt"][pick % 2] },
        ...options,
      ]),
    ),
  reword: ({ phone, pick }) =>
    reviseOn(
      phone,
      changeOptions((options) =>
        options.map((option) => ({
          ...option,
          label: `${option.label.split(" ")[0]} ${pick}`,
        })),
      ),
    ),
  send: async ({ phone, pick, files }) =>
    files.push(await (pick % 2 ? phone.share() : phone.backup())),
  // Now and then the user turns down what is proposed.
  receive: ({ phone, pick, files }) =>
    phone.import(files.at(-1 - (pick % Math.min(files.length, 3))), {
      sides:
        pick % 4
          ? {}
          : {
              both: "ours",
              types: "ours",
              relabels: "ours",
              deletedThere: "ours",
              deletedHere: "theirs",
            },
    }),
};

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(
      ...Object.keys(ACTIONS),
      "edit",
      "edit",
      "send",
      "receive",
      "receive",
    ),
    who: fc.nat(2),
    number: fc.integer({ min: 1, max: 3 }),
    pick: fc.nat(99),
  }),
  { minLength: 30, maxLength: 30 },
);

/** The survey and its type, whatever they are keyed by on this phone. Checks each value's meaning on the way. */
async function meaningOn(phone) {
  const type = typeOn(phone);
  const nameOf = (field) =>
    `${field.sharedAs ?? field.key} ${field.kind} ${field.unit}`;
  function valuesOf({ attributes }) {
    return Object.entries(attributes).map(([key, value]) => {
      const field = type.fields.find((each) => each.key === key);
      if (field.kind === "number") expect(field.unit).toBe(UNITS[value % 10]);
      else
        expect(showValue(field, value).slice(0, 4).toLowerCase()).toBe(
          value.slice(0, 4),
        );
      return [nameOf(field), showValue(field, value)];
    });
  }
  return {
    fields: Object.fromEntries(
      type.fields.map((field) => [
        nameOf(field),
        [
          Boolean(field.retired),
          new Set(field.options?.map(({ label }) => label)),
        ],
      ]),
    ),
    observations: mapValues(
      keyedBy(await phone.observations(), "id"),
      (each) => {
        expect(each.type).toBe(type.key);
        return {
          ...placeOf(each),
          verified: each.verified,
          note: each.note,
          values: Object.fromEntries(valuesOf(each)),
        };
      },
    ),
  };
}

test("three phones with skewed clocks converge, and no value changes its unit or option", async () => {
  jest.useFakeTimers();
  const property = fc.asyncProperty(steps, async (sequence) => {
    let now = Date.UTC(2026, 8, 1);
    const first = await Phone.with({
      types: [PIT],
      observations: [1, 2, 3].map((number) =>
        observation(number, PIT, { depthCm: 41, soil: "clay" }),
      ),
    });
    const files = [await first.share()];
    // One already has an unrelated type of the same name.
    const phones = [
      first,
      await Phone.open(),
      await Phone.with({
        types: [
          ownType({ name: "Pit", fields: [{ label: "Depth", kind: "text" }] }),
        ],
      }),
    ];
    for (const phone of phones) await phone.import(files[0]);

    for (const [serial, { action, who, ...step }] of sequence.entries()) {
      jest.setSystemTime((now += 60_000) + SKEWS[who]);
      await ACTIONS[action]({ ...step, phone: phones[who], serial, files });
    }

    const last = [files[files.length >> 1]];
    for (const phone of phones) last.push(await phone.share());
    // Each in its own order, with an old file among them, and all twice.
    for (const [index, phone] of phones.entries())
      for (const file of [...last.slice(index + 1), ...last, ...last])
        await phone.import(file);
    const results = [];
    for (const phone of phones)
      results.push(await meaningOn(await phone.restarted()));
    expect(results[1]).toEqual(results[0]);
    expect(results[2]).toEqual(results[0]);
  });
  await fc.assert(property, { seed: 12, numRuns: 60, endOnFailure: true });
});
