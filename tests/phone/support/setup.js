import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// A phone has no Buffer. Loaded without it, the text decoder takes the path that it takes there.
const { Buffer } = globalThis;
delete globalThis.Buffer;
require("@exodus/bytes/encoding.js");
globalThis.Buffer = Buffer;

// The first run on a cold cache is slow.
configure({ asyncUtilTimeout: 60_000 });

let complaints;
beforeEach(() => {
  complaints = [];
  for (const level of ["error", "warn"])
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => complaints.push(parts.join(" ")));
});
afterEach(() => expect(complaints).toEqual([]));
