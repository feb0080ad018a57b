import { importText } from "./support";

/** What is asked about these rows, and their times of day in UTC once it is answered. */
async function timesIn(header, rows, answers) {
  const { asked, observations } = await importText(
    [`lat,lon,${header}`, ...rows.map((row) => `40.7,-74.1,${row}`)].join("\n"),
    { typeKey: "tree", answers },
  );
  return [
    asked,
    observations.map(({ capturedAt }) => capturedAt?.slice(11, 16)),
  ];
}

test.each([
  ["Date,UTC Time", "14:30"],
  ["Date,timeUTC", "14:30"],
  ["Date,Time (UTC - 5)", "19:30"],
  ["Date,Hora (UTC−3)", "17:30"],
  ["Date,Time (GMT+530)", "09:00"],
  ["Date (GMT+8),Local time (GMT+8)", "06:30"],
])("the zone in %s is followed", async (header, time) =>
  expect(await timesIn(header, ["2024-03-14,14:30"], {})).toEqual([[], [time]]),
);

test("so is the one in a logger's header", async () =>
  expect(
    await timesIn('"Date Time, GMT-04:00"', ["03/14/2024 02:30:00 PM"], {}),
  ).toEqual([[], ["18:30"]]));

test.each([
  "Date,Time (GMT/BST)",
  "Date,Local time (not UTC)",
  "Date,Time (UTC+5.5)",
  "Date,time_gmt8",
  "Date,Outcome Time",
  "Mgmt Date,Time",
])("the zone under %s is asked for", async (header) =>
  expect(await timesIn(header, ["2024-03-14,14:30"], { zone: "60" })).toEqual([
    ["zone"],
    ["13:30"],
  ]),
);

test.each([
  [
    "date,time,AM/PM",
    ["2:30,PM", "14:30,PM", "2:40,"],
    ["14:30", "14:30", undefined],
  ],
  ["date,time", ["08:40-0800", "09:00:00-10:00"], ["16:40", "19:00"]],
  [
    "date,time",
    ["23:30-00:30", "9:00-9:30", "13:00-14:00"],
    [undefined, undefined, undefined],
  ],
])("%s with %j needs no question", async (header, rows, times) => {
  const dated = rows.map((row) => `2024-03-14,${row}`);
  const [asked, read] = await timesIn(header, dated, { zone: "0" });
  expect([asked.filter((key) => key !== "zone"), read]).toEqual([[], times]);
});

test.each([
  ["datetime,half", "12:05,a.m.", "halfDay", "yes", "00:05"],
  ["datetime,Observer", "09:30,PM", "halfDay", "no", "09:30"],
  ["datetime", "14:30-04:00", "span", "offset", "18:30"],
  ["datetime", "22:00-02:00", "span", "span", undefined],
])("under %s, %s is as the user says", async (header, row, key, answer, time) =>
  expect(
    await timesIn(header, [`2024-03-14 ${row}`], { zone: "0", [key]: answer }),
  ).toEqual([expect.arrayContaining([key]), [time]]),
);

test.each([
  ["2024-03-13", "14/03/24", "day", "2024-03-14"],
  ["3-Apr-24", "4/5/2024", "month", "2024-04-05"],
  ["13/04/2024", "4/5/2024", "mixed", undefined],
])(
  "after %s, %s is read %s first as the user says",
  async (first, second, order, day) => {
    const { asked, observations } = await importText(
      `lat,lon,time\n1.5,2.5,${first} 10:00Z\n1.5,2.6,${second} 10:00Z`,
      { typeKey: "tree", answers: { order } },
    );
    expect([asked, observations[1].capturedAt?.slice(0, 10)]).toEqual([
      day ? ["order"] : [],
      day,
    ]);
  },
);
