import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { addSurvey, sampleSurvey } from "../../dev/sampleData";
import { deleteObservations } from "../../src/redux/observationChanges";
import { settingsChanged } from "../../src/redux/settingsSlice";
import { isEqual, mapValues } from "../../src/utils/collections";
import {
  importText,
  messageOf,
  observation,
  ownType,
  Phone,
  pickedFile,
  SURVEY,
  tree,
  trees,
} from "./support";

const NOISE = ownType({
  name: "Noise",
  fields: [
    { label: "Level", kind: "number", max: 500 },
    { label: "Loud", kind: "boolean" },
  ],
});

/** A backup with each of its texts changed. */
async function spoiled(change) {
  const { bytes } = await (
    await Phone.with({ types: [NOISE], observations: trees(2) })
  ).backup();
  return pickedFile(
    "b.groundnote",
    zipSync(
      mapValues(unzipSync(bytes), (entry) => strToU8(change(strFromU8(entry)))),
    ),
  );
}

test.each([600, 20_001])(
  "a backup with %d observations restores onto an empty phone exactly",
  async (count) => {
    const phone = await Phone.with({
      survey: {
        ...SURVEY,
        notes: "It’s wet",
        headings: [
          { name: "b", kind: "text" },
          { name: "a", kind: "real" },
        ],
      },
      types: [NOISE],
      observations: [
        observation(1, NOISE, { level: 61 }, { cells: ["", "1.50"] }),
        tree(2),
      ],
    });
    await phone.change(deleteObservations, 2);
    phone.dispatch(settingsChanged({ greenM: 5 }));
    await addSurvey(phone.store, sampleSurvey(count));
    const other = await Phone.open();
    await other.import(await phone.backup());
    expect(
      isEqual(
        await (await other.restarted()).contents(),
        await phone.contents(),
      ),
    ).toBe(true);
  },
);

test("a heading is stored and backed up once, however many rows have it", async () => {
  const { phone } = await importText(
    `lat,lon,species,A long heading\n${"1.5,2.5,Oak,x\n".repeat(200)}`,
  );
  const texts = Object.values(unzipSync((await phone.backup()).bytes)).map(
    (entry) => strFromU8(entry),
  );
  expect(texts.join().match(/A long heading/g)).toHaveLength(1);
});

test.each([
  ['"lat":51.5', '"lat":151.5'],
  ['"condition":"good"', '"condition":{}'],
  ['"type":"tree"', '"type":"constructor"'],
  ['"capturedAt":"', '"capturedAt":"junk'],
])(
  "an observation with %s spoiled is counted, and the rest are restored",
  async (from, to) => {
    const { report } = await (
      await Phone.open()
    ).import(await spoiled((text) => text.replace(from, to)));
    expect(report).toMatchObject({ added: 1, damaged: 1 });
  },
);

test.each([
  ['"format":2', '"format":3', /newer version/],
  ['"settings":{}', '"settings":{"greenM":50}', /is damaged/],
  ['"name":"Park transect"', '"name":7', /is damaged/],
  ['"key":"noise"', '"key":"tree"', /malformed, at key/],
  ['"key":"noise"', '"key":"constructor"', /malformed, at key/],
  ['"key":"level"', '"key":"toString"', /malformed, at fields\[0\].key/],
  ['"key":"level"', '"key":"a,b"', /malformed, at fields\[0\].key/],
  ['"key":"level"', '"key":"lOUD"', /malformed, at fields/],
  ['"boolean"', '"choice"', /malformed, at fields\[1\]/],
  ['"max":500', '"max":"500"', /malformed, at fields\[0\].max/],
  ['"fields":[', '"fields":[null,', /malformed, at fields\[0\]/],
])(
  "a file with %s as %s is refused with its cause",
  async (from, to, message) => {
    const file = await spoiled((text) => text.replace(from, to));
    expect(await messageOf((await Phone.open()).import(file))).toMatch(message);
  },
);

test("a backup that is cut, or has one digit changed, is refused and leaves nothing", async () => {
  const { bytes } = await spoiled(String);
  const stored = Buffer.from(zipSync(unzipSync(bytes), { level: 0 }));
  stored.write("6", stored.indexOf("51.5") + 3);
  const phone = await Phone.open();
  expect(
    await messageOf(phone.import(pickedFile("b", bytes.subarray(0, -30)))),
  ).toMatch(/incomplete/);
  expect(await messageOf(phone.import(pickedFile("b", stored)))).toMatch(
    /damaged/,
  );
  expect((await phone.restarted()).state.surveys).toEqual({});
});
