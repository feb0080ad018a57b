import { doubtAbout } from "../../src/formats/mapping/positionDoubts";
import { samplePairs } from "../../src/formats/mapping/proposePosition";
import { hasOpenSign } from "../../src/formats/mapping/proposeSigns";
import { importText } from "./support";

const importTrees = (text) => importText(text, { typeKey: "tree" });

async function expectUnasked(text, ...positions) {
  const { mapping, observations } = await importTrees(text);
  expect([
    mapping.position.system,
    hasOpenSign(mapping.position),
    ...observations.map(({ lat, lon }) => [lat, lon]),
  ]).toEqual(["EPSG:4326", false, ...positions]);
}

test.each([
  "LatDeg,LatMin,LatSec,LatDir,LongDeg,LongMin,LongSec,LongDir\n34,7,30,S,58,22,30,W",
  "lat_d,lat_m,lat_s,lon_d,lon_m,lon_s\n-34,7,30,-58,22,30",
  "Station,Lat deg,Lat min,Lon deg,Lon min\n1,-34,7.5,-58,22.5",
  "Latitude,Min,Sec,Longitude,Min,Sec\n-34.0,7.0,30.0,-58.0,22.0,30.0",
  "Lat °;Lat ';Lat '';Lon °;Lon ';Lon ''\n-34;7;30,0;-58;22;30,0",
  "lat_grau;lat_min;lat_seg;ns;long_grau;long_min;long_seg;ew\n34;7;30;S;58;22;30;W",
  "lat_deg,lon_deg,lat_min,lon_min\n-34,-58,7.5,22.5",
  "LatD,LatM,LatS,LonD,LonM,LonS\n-34,-7,-30,-58,-22,-30",
  "Lat deg,Lat min,Lon deg,Lon min,Transect\n-34,7.5,-58,22.5,3",
  "Sitio,Latitud,,,Longitud,,\n1,-34,7,30,-58,22,30",
  "lat;min;sec;lon;min;sec\n34°;07';30''S;58°;22';30''W",
])("minutes and seconds in columns of their own are read: %j", (text) =>
  expectUnasked(text, [-34.125, -58.375]),
);

test("under a degree the minus still counts, and a row without its minutes is left out", () =>
  expectUnasked(
    "lat,min,sec,lon,min,sec\n51,30,,-0,7,30\n51,,30,-0,7,30\n51,15,0,0,15,0",
    [51.5, -0.125],
    [51.25, 0.25],
  ));

test.each([
  "Lat deg,Lat min,Lon deg,Lon min,Section\n51,15,0,-15,36\n51,30,0,30,25",
  "lat,min,sec,lon,min,sec\n51,15,0,-0,15,0\n51,30,NA,0,30,NA",
])("only seconds are taken for seconds: %j", (text) =>
  expectUnasked(text, [51.25, -0.25], [51.5, 0.5]),
);

test.each([
  "Lat_Deg,Lat_Min,Lat_Sec,Lon_Deg,Lon_Min,Lon_Sec,Lat_DD,Lon_DD\n40,7,30,3,22,30,40.125,-3.375",
  "Latitude,Longitude,Lat_DD,Long_DD\n40 07 30,3 22 30,40.125,-3.375",
  "verbatimLatitude,verbatimLongitude,decimalLatitude,decimalLongitude\n40 7.5,3 22.5,40.125,-3.375",
  "Objekt;X;Y;Länge (m);Breite (m)\nBank;-3,3750;40,12501;1,8;0,6",
  "Tramo;Longitud;Lat;Long\nA;12,5;40,125;-3,375",
  "Tramo;Longitud;Ancho;Latitud;Longitud\nA;12,5;2;40,125;-3,375",
  "Lat_ED50,Lon_ED50,Lat_WGS84,Lon_WGS84\n40.126,-3.374,40.125,-3.375",
  "id;Coordinates (lat, lon)\n1;40.125, -3.375",
  "id;Species;Coordenadas (X, Y)\n1;Tilia;-3.375, 40.125",
  "lat;lon\n40º07´30´´N;3*22.500'W",
  `name;coordinates\na;40°07'30"N - 3°22'30"W`,
  "name,coordinates\na,40.125°N -3.375°E",
  'Latitude,N/S,Longitude,E/W,Park location\n40.125,N,3.375,W,"40.1, -3.3"',
  "Latitude (N),Longitude (W),Site lat,Site lon\n40.125,3.375,40.1,-3.3",
  `id,geometry\n1,"{'type': 'MultiPoint', 'coordinates': [[-3.375, 40.12501]]}"`,
])("the true position is told from columns like it: %j", (text) =>
  expectUnasked(text, [expect.closeTo(40.125, 4), -3.375]),
);

test("a minus that only another pair of columns has is asked about", async () => {
  const { mapping } = await importTrees(
    "lat,lon,lat_old,lon_old\n52.62,1.29,52.62,-1.29",
  );
  expect(mapping.position).toMatchObject({ lat: 0, signs: { lon: "?" } });
});

test.each([
  "lat,lon,Datum\n52.5,13.25,SIRGAS 2000",
  "Lat (EPSG:4283),Lon (EPSG:4283)\n52.5,13.25",
  "Coordinates: OSGB36 and WGS84\nLat (WGS84),Lon (WGS84)\n52.5,13.25",
  "lat,lon,Performed by\n52.5,13.25,DM",
  "type,lat,lon\nW,52.5,13.25",
  "lat,lon,Datum\n52.5,13.25,Mai 2024",
  "lat,lon,geodeticDatum\n52.5,13.25,unknown",
  "utm_x,utm_y,datum,lat_wgs84,lon_wgs84\n392121,5819121,ED50,52.5,13.25",
])("nothing is asked about %j", (text) => expectUnasked(text, [52.5, 13.25]));

test("degrees are never read as the metres of a grid that the file also has", async () => {
  const text = "x,y,crs,lat,lon\n392121,5819121,EPSG:25833,52.5,13.25";
  expect((await importTrees(text)).mapping.position).toMatchObject({
    lat: 3,
    system: "EPSG:4326",
  });
  const { report } = await importText(text, {
    typeKey: "tree",
    system: "EPSG:25833",
  });
  expect([...report.leftOut]).toEqual([["notOnGrid", [2]]]);
});

test("a northing from across the equator is left out", async () => {
  const { report } = await importText(
    "Easting,Northing\n450000,10000\n450000,9950000",
    {
      typeKey: "tree",
      system: "EPSG:32636",
    },
  );
  expect([...report.leftOut]).toEqual([["outOfRange", [3]]]);
});

test("rows in another UTM zone than the chosen one are left out", async () => {
  const leftOutOf = async (first, second) =>
    (
      await importText(
        `Zone,Easting,Northing\n${first},392250,5819200\n${second},692250,5819200`,
        { typeKey: "tree", system: "EPSG:32633" },
      )
    ).report.leftOut.get("otherDatum");
  expect(await leftOutOf("33U", "32U")).toEqual([3]);
  expect(await leftOutOf("33U", "33T")).toBeUndefined();
  expect(await leftOutOf("1", "2")).toBeUndefined();
  expect(await leftOutOf("32", "32")).toBeUndefined();
});

test.each(["NAD27 CONUS", "North American Datum 1927", "Córrego Alegre"])(
  "a datum of %s is not taken for WGS84",
  (datum) =>
    expect(
      importTrees(`lat,lon,Datum\n37.8,-122.4,${datum}`),
    ).rejects.toMatchObject({
      values: { name: datum },
    }),
);

test("a street's side is no hemisphere", () =>
  expectUnasked(
    "Street,N/S,Latitude,Longitude\nMain,S,52.5125,13.4125\nMain,N,52.52,13.42",
    [52.5125, 13.4125],
    [52.52, 13.42],
  ));

test.each([
  ["Lat_NAD27,Long_NAD27\n37.875,-122.25", { mention: "NAD27" }],
  [
    "Datum: SAD-69\nid;Latitude;Longitude\n1;-23,55;-46,625",
    { mention: "SAD-69" },
  ],
  ["Lat (DD.MMSS),Lon (DD.MMSS)\n52.3045,13.2445", { mention: "DD.MMSS" }],
  ["LAT,NS,LONG,EW,LLUNIT\n23.3300,S,46.3730,W,DMS", { mention: "DMS" }],
  ["id,lat,lon,species\n1,52,51,13,41,Tilia", { areWhole: true }],
  ["lat,lon,coord_datum\n37.875,-122.25,NAD27", { mention: "NAD27" }],
  ["Lat (EPSG: 4267),Lon (EPSG: 4267)\n37.8,-122.2", { mention: "EPSG: 4267" }],
  [
    "Lat,Lat min,Lat dec,Lon,Lon min,Lon dec\n40,42,750,-74,0,750",
    { areWhole: true },
  ],
  ["Objekt;Länge;Breite\nBank;1,8;0,6", undefined],
])(
  "numbers that only pass for degrees are asked about: %j",
  async (text, doubt) => {
    const {
      table,
      mapping: { position },
    } = await importTrees(text);
    expect(position.system).toBe("");
    expect(doubtAbout(table, position, samplePairs(table, position))).toEqual(
      doubt,
    );
  },
);

test("a grid is proposed before a length and a width", async () => {
  const { mapping } = await importTrees(
    "Objekt;Länge;Breite;Rechtswert;Hochwert\nBank;1,8;0,6;392250;5819200",
  );
  expect(mapping.position).toMatchObject({ lat: 4, lon: 3, system: "" });
});
