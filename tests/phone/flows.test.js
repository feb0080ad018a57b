import { Picker } from "@react-native-picker/picker";
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { Blob } from "node:buffer";
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Platform,
} from "react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { createApp } from "../../app/createApp";
import { createStandIns } from "../../dev/standIns";
import * as formInputs from "../../src/catalog/formInputs";

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const control = (name, role = "button") =>
  screen.getAllByRole(role, { name }).at(-1);
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

let backHandlers;

beforeEach(() => {
  jest.useFakeTimers();
  backHandlers = new Set();
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_, handler) => {
      backHandlers.add(handler);
      return { remove: () => backHandlers.delete(handler) };
    });
});

async function press(name, role) {
  await userEvent.press(control(name, role));
  await pass(500);
}

/** Android's back button goes to the newest handler first. */
async function pressSystemBack() {
  act(() => void [...backHandlers].reverse().some((handler) => handler()));
  await pass(500);
}

/** Sends the event that each platform's native picker sends. */
async function choose(label, position, newValue) {
  if (Platform.OS === "ios") {
    await press(label);
    fireEvent(screen.UNSAFE_getByType("RNCPicker"), "change", {
      nativeEvent: { newValue, newIndex: position },
    });
    await press("Done");
  } else
    fireEvent(screen.getByLabelText(label), "select", {
      nativeEvent: { position },
    });
}

async function start(standIns = createStandIns({ onHandOver() {} })) {
  const App = createApp(standIns.services);
  render(<App />);
  await pass(100);
  await pass(100);
  return standIns;
}

async function fillTree(changes) {
  const standIns = await start();
  Object.assign(standIns.conditions, changes);
  sees("No surveys yet");
  await press("New survey");
  type("Name", "Park transect");
  await press("Save");
  sees("0 observations");
  await press("Add");
  await press("Tree", "radio");
  await choose("Condition", 1, "good");
  return standIns;
}

async function gesture(id, ...events) {
  act(() => fireGestureHandler(getByGestureTestId(id), events));
  await pass(500);
}

test("a tree is captured, found on the map, verified, exported and there after a restart", async () => {
  const standIns = await fillTree();
  await press("Save");
  await press("Done");
  sees("8 m");

  await press("Map", "radio");
  fireEvent(screen.getByTestId("map"), "layout", {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
  await pass(100);
  await gesture(
    "map-pan",
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { translationX: 100 },
    { state: State.END, translationX: 100 },
  );
  await gesture("map-tap", { state: State.ACTIVE, x: 274, y: 292 });
  await press("Verify");
  await press("Back");

  await press("Export");
  await press("GeoJSON", "radio");
  await press("Export");
  expect(
    JSON.parse(Buffer.concat(standIns.services.files.written[0].pieces))
      .features,
  ).toMatchObject([
    {
      geometry: { coordinates: [-0.127758, 51.507351] },
      properties: { verified: true, tree_condition: "good" },
    },
  ]);

  screen.unmount();
  await start(standIns);
  sees("1 verified");
  await gesture("hold-Park transect", {});
  await press("Delete");
  await press("Delete");
  sees("No surveys yet");
  expect(standIns.services.files.written).toEqual([]);
});

test("a poor fix asks first, and a failed write keeps the form for Retry", async () => {
  const { conditions } = await fillTree({ accuracyM: 45 });
  type("Species", "Oak");
  conditions.failsStorage = true;
  await press("Save");
  await press("Save anyway");
  expect(screen.getByLabelText("Species")).toHaveDisplayValue("Oak");
  conditions.failsStorage = false;
  await press("Retry");
  sees("Oak · Good · ±45 m");
});

test("pickers give a long label more than one line", async () => {
  await fillTree();
  if (Platform.OS === "ios") await press("Condition");
  expect(
    screen.UNSAFE_getAllByType(Picker)[0].props.numberOfLines,
  ).toBeGreaterThan(1);
});

test("a long task keeps the screen awake, and on Android a cancelled folder says why Downloads can't be had", async () => {
  const { services, log } = await fillTree();
  for (const name of ["Save", "Done", "Export"]) await press(name);
  services.files.saveToFolder = jest.fn(
    async () => void expect(log.wakeLocks).toBe(1),
  );
  await press("Save to folder");
  expect(
    await services.files.saveToFolder.mock.results[0].value,
  ).toBeUndefined();
  expect(log.wakeLocks).toBe(0);
  expect(screen.queryAllByText(/Downloads/)).toHaveLength(
    Platform.OS === "android" ? 1 : 0,
  );
});

test("a denied permission turns Save off and links to settings", async () => {
  const { log } = await fillTree({ access: "denied" });
  expect(control("Save")).toBeDisabled();
  await press("Open settings");
  expect(log.settingsOpened).toBe(1);
});

test("a new fix redraws the panel and not the form", async () => {
  const { services } = await fillTree();
  const drawForm = jest.spyOn(formInputs, "formInputs");
  act(() => services.location.emit({ accuracyM: 20 }));
  sees("±20 m");
  expect(drawForm).not.toHaveBeenCalled();
  type("Species", "Oak");
  expect(drawForm).toHaveBeenCalled();
});

test("errors and changes of fix quality are announced", async () => {
  const { services } = await fillTree();
  type("Trunk diameter (cm)", "0");
  act(() => services.location.emit({ accuracyM: 20 }));
  for (const text of ["Must be between 1 and 500 cm", "Fair"]) {
    if (Platform.OS === "ios")
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        text,
      );
    else
      expect(screen.getAllByText(text)[0]).toHaveProp(
        "accessibilityLiveRegion",
        "polite",
      );
  }
});

test("the system's back asks about a filled form, and location stops in the background and on leaving", async () => {
  AppState.addEventListener.mockClear();
  const { services, log } = await fillTree();
  async function watchersWhen(state) {
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener(state),
      ),
    );
    await pass(100);
    return services.location.watchers.size;
  }
  expect([
    await watchersWhen("inactive"),
    await watchersWhen("background"),
    await watchersWhen("active"),
  ]).toEqual([1, 0, 1]);

  await pressSystemBack();
  sees("Discard what you entered?");
  await pressSystemBack();
  expect(screen.queryByText("Discard what you entered?")).toBeNull();
  await pressSystemBack();
  await press("Discard");
  sees("0 observations");
  expect([services.location.watchers.size, log.wakeLocks]).toEqual([0, 0]);
});

test("of two files that start the app, one opens and the other waits", async () => {
  const standIns = createStandIns({ onHandOver() {} });
  const { files } = standIns.services;
  const { onReceived } = files;
  files.onReceived = (listener) => {
    const stop = onReceived(listener);
    for (const name of ["north.csv", "south.csv"])
      files.receive(Object.assign(new Blob(["lat,lon\n1.5,2.5"]), { name }));
    return stop;
  };
  await start(standIns);
  await screen.findByText("Match columns");
  sees("north.csv");
  sees("south.csv");
  sees("Finish here to open it");
});
