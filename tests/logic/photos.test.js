import * as fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";

import { launch } from "../../app/launch";
import { createFakeAttachments } from "../../dev/standIns/attachments";
import { createFakeFiles } from "../../dev/standIns/files";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage";
import { photoIdsIn, photosName } from "../../src/catalog/observationForm";
import {
  MAX_PHOTO_BYTES,
  photoPath,
  photoPaths,
} from "../../src/catalog/photos";
import { PART_LIMITS } from "../../src/formats/photoArchive";
import { commitWithPhotos } from "../../src/redux/importing";
import {
  captureObservation,
  deleteObservations,
  editObservation,
} from "../../src/redux/observationChanges";
import { selectObservations } from "../../src/redux/observationSelectors";
import { backupFile } from "../../src/redux/ownFiles";
import { deleteSurvey, readPhotoIds } from "../../src/redux/photoStore";
import { repeatSurvey } from "../../src/redux/repeating";
import { surveySaved } from "../../src/redux/surveysSlice";
import { openCopies } from "../../src/storage/ledger";
import { volumeName } from "../../src/storage/volumes";
import {
  idOf,
  messageOf,
  NOON,
  noProgress,
  Phone,
  pickedFile,
  SURVEY,
  TREE,
  tree,
  written,
} from "./support";

/** A phone whose storage and files can fail, or be killed, after a number of writes. */
function faultyDevice() {
  const [storage, attachments] = [
    createMemoryStorage(),
    createFakeAttachments({}),
  ];
  const device = { attachments, fault: null };
  device.launch = async () => {
    const life = (device.life = { isDead: false });
    const guarded =
      (write) =>
      (...values) => {
        const { fault } = device;
        if (device.life === life && fault && fault.after-- <= 0)
          life.isDead ||= fault.kind === "kill";
        if (
          life.isDead ||
          device.life !== life ||
          (fault?.kind === "once" ? fault.after === -1 : fault?.after < 0)
        )
          throw new Error("fault");
        return write(...values);
      };
    const open = (name) => ({
      ...storage.open(name),
      ...Object.fromEntries(
        ["set", "remove", "clear"].map((key) => [
          key,
          guarded(storage.open(name)[key]),
        ]),
      ),
    });
    const { store, services } = await launch(
      {
        storage: { ...storage, open },
        files: createFakeFiles({}, {}),
        attachments: {
          ...attachments,
          adopt: async (...values) => guarded(attachments.adopt)(...values),
          remove: async (path) => guarded(attachments.remove)(path),
        },
      },
      noProgress,
    );
    await services.photoStore.sweep();
    return Object.assign(new Phone(), {
      store,
      services,
      storage,
      attachments,
    });
  };
  return device;
}

const addPhoto = ({ services }, id, refer) =>
  services.photoStore.add([id], (path) => pickedFile(path, path), refer);

async function captureWithPhoto(phone, serial, isSaved = true) {
  const [id, photos] = [idOf(serial), { [idOf(5000 + serial)]: NOON }];
  if (!phone.state.surveys[SURVEY.id]) phone.dispatch(surveySaved(SURVEY));
  await addPhoto(phone, idOf(5000 + serial), () =>
    phone.services.drafts.keep(SURVEY.id, {
      id,
      typeKey: "tree",
      values: { [photosName(TREE)]: photos },
    }),
  );
  if (!isSaved) return;
  phone.dispatch(
    captureObservation({
      surveyId: SURVEY.id,
      id,
      type: "tree",
      place: tree(0),
      attributes: {},
      photos,
    }),
  );
  phone.services.drafts.drop(SURVEY.id);
}

async function importWithPhotos(phone, files) {
  const plan = await phone.plan(files, { sides: { deletedHere: "theirs" } });
  await commitWithPhotos(phone.services, plan, {}, noProgress).finally(
    plan.discard,
  );
}

const withFirst = (change) => async (phone, serial) => {
  const [first] = phone.state.surveys[SURVEY.id]
    ? await phone.observations()
    : [];
  if (first) await change(phone, { surveyId: SURVEY.id, id: first.id }, serial);
};

const STEPS = {
  capture: captureWithPhoto,
  draft: (phone, serial) => captureWithPhoto(phone, serial, false),
  removePhoto: withFirst((phone, target) =>
    phone.dispatch(editObservation({ ...target, photos: undefined })),
  ),
  remove: withFirst((phone, { surveyId, id }) =>
    phone.dispatch(deleteObservations({ surveyId, ids: [id] })),
  ),
  repeat: withFirst((phone, { surveyId }, serial) =>
    phone.dispatch(
      repeatSurvey(
        {
          surveyId,
          id: idOf(900 + serial),
          name: "Again",
          chosen: selectObservations(phone.state, surveyId),
        },
        noProgress,
      ),
    ),
  ),
  async cascade(phone, serial) {
    const ids = Object.keys(phone.state.surveys);
    const id = ids[serial % ids.length];
    if (id)
      phone.dispatch(
        deleteSurvey(id, await phone.dispatch(readPhotoIds([id], noProgress))),
      );
  },
  async handIn(phone, serial) {
    const other = await faultyDevice().launch();
    await captureWithPhoto(other, 100 + (serial % 3));
    await importWithPhotos(phone, await other.share());
  },
};

test("after any failed write or kill, every record's photos exist, and after a kill no stray file does", async () => {
  const step = fc.record({
    kind: fc.constantFrom("capture", ...Object.keys(STEPS)),
    fault: fc.option(
      fc.record({
        kind: fc.constantFrom("kill", "kill", "kill", "full", "once"),
        after: fc.nat(22),
      }),
      { freq: 3 },
    ),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 15, maxLength: 15 }),
    async (steps) => {
      const device = faultyDevice();
      let phone = await device.launch();
      for (const [index, { kind, fault }] of steps.entries()) {
        device.fault = fault && { ...fault };
        await STEPS[kind](phone, index + 1).catch((error) =>
          expect([error.code, Boolean(fault)]).toEqual(["storageFailed", true]),
        );
        await phone.services.photoStore.sweep();
        device.fault = null;
        if (device.life.isDead) phone = await device.launch();
        phone.services.drafts.flush();
        await phone.services.photoStore.sweep();

        const recorded = [
          ...(await phone.dispatch(
            readPhotoIds(Object.keys(phone.state.surveys), noProgress),
          )),
        ];
        const drafted = phone.services.drafts
          .all()
          .flatMap(({ values }) => photoIdsIn(values));
        expect(new Set(device.attachments.blobs.keys())).toEqual(
          new Set([...recorded, ...drafted].flatMap(photoPaths)),
        );
      }
    },
  );
  await fc.assert(property, { seed: 17, numRuns: 120, endOnFailure: true });
});

test("a store that has lost its surveys costs no photo", async () => {
  const device = faultyDevice();
  const phone = await device.launch();
  await captureWithPhoto(phone, 1);
  ["index", volumeName(1)]
    .flatMap((name) => openCopies(phone.storage, name))
    .forEach((copy) => copy.clear());
  expect((await device.launch()).state.surveys).toEqual({});
  expect(device.attachments.blobs.size).toBe(2);
});

test("a backup too large for one ZIP is split, and its parts restore in any order", async () => {
  const phone = await faultyDevice().launch();
  for (const serial of [1, 2, 3]) await captureWithPhoto(phone, serial);
  const lowered = jest.replaceProperty(PART_LIMITS, "photos", 2);
  const parts = await Promise.all(
    (await phone.dispatch(backupFile(phone.tools()))).map(written),
  );
  lowered.restore();
  expect(parts.map(({ name }) => name.split("_").at(-1))).toEqual([
    "1-of-2.groundnote",
    "2-of-2.groundnote",
  ]);
  const other = await faultyDevice().launch();
  for (const part of parts.reverse()) await importWithPhotos(other, part);
  expect([...other.attachments.blobs.keys()].sort()).toEqual(
    [...phone.attachments.blobs.keys()].sort(),
  );
});

test("an archive can't write outside the photo folders, or unpack a photo past the limit", async () => {
  const phone = await faultyDevice().launch();
  await captureWithPhoto(phone, 1);
  const entries = unzipSync((await phone.share()).bytes);
  const list = `observations/${SURVEY.id}.jsonl`;
  const other = await faultyDevice().launch();
  const escaping = {
    ...entries,
    [list]: strToU8(
      Buffer.from(entries[list]).toString().replace(idOf(5001), "../../x"),
    ),
    "photos/../../x.jpg": strToU8("x"),
  };
  await importWithPhotos(other, pickedFile("a.groundnote", zipSync(escaping)));
  expect(other.attachments.blobs.size).toBe(0);
  const swollen = zipSync(
    {
      ...entries,
      [photoPath(idOf(5001))]: new Uint8Array(MAX_PHOTO_BYTES + 1),
    },
    { level: 0 },
  );
  expect(
    await messageOf(
      importWithPhotos(other, pickedFile("a.groundnote", swollen)),
    ),
  ).toMatch("limit of 20 MB");
});
