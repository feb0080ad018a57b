import { importText, pickedFile } from "./support";

const positionsOf = (observations) =>
  observations.map(({ lat, lon }) => [lat, lon]);

test.each([
  `Latitud;Longitud\n40°30'00"N;3°45'00"O`,
  `Latitud;Longitud\n3°45'00"O;40°30'00"N`,
  `Latitud;Longitud\n40°30'00"n;3°45'00"o`,
  `Latitud;Longitud\n40°30'00" N.;3°45'00" O.`,
  "Latitud;Longitud\nN 40.5;O\u00a03.75",
  "Latitud;Longitud\n40d30m00sN;3d45m00sO",
  `nombre;coordenadas\na;40°30'N 3°45'O`,
  `nombre;coordenadas\na;3°45'00" O 40°30'00" N`,
  "nombre;coordenadas\na;O 3.75, N 40.5",
  "nombre;coordenadas\na;(40.5 N, 3.75 O)",
  "nombre;coordenadas\na;40,5° N, 3,75° O",
  `Olmo;40°30'00"N 3°45'00"O`,
  "Latitud (N);Longitud (O)\n40.5;3.75",
  "Latitud N;Longitud O\n40.5;3.75",
  "lat;lon;E/O\n40.5;3.75;O",
  "latitude;N/S;longitude;L/O\n40.5;N;3.75;O",
  "lat;lon;hem_lon\n40.5;3.75;O.",
  "Latitud (ºN);Longitud O grados\n40.5;3.75",
])(
  '"O" is read only as the user says, and a wrong answer can be mended: %j',
  async (text) => {
    const { phone, mapping, report, observations } = await importText(text, {
      typeKey: "tree",
    });
    expect([
      mapping.position.letterO,
      [...report.leftOut.keys()],
      observations,
    ]).toEqual(["", ["letterO"], []]);
    for (const [letterO, lon] of [
      ["E", 3.75],
      ["W", -3.75],
    ]) {
      await phone.import(pickedFile("trees.csv", text), {
        position: { ...mapping.position, letterO },
      });
      expect(positionsOf(await phone.observations())).toEqual([[40.5, lon]]);
    }
  },
);

test.each([
  "lat;lon;hemisferio\n40.5;3.75;Oeste\n48.25;16.5;Leste",
  "lat;lon;hemisphere\n40.5;3.75;W\n48.25;16.5;E\n41.5;2.5;-\n41.5;2.5;0",
  `lat;lon\n40°30' nord;3°45' ouest\n48°15' Nord;16°30' Ost`,
  `lat;lon\n3°45'W;40°30'N\n48°15'N;16°30'E`,
  `name;lon lat\na;3°45' W 40°30' N\nb;48°15' N 16°30' E`,
  "lat;lon\n40.5N;3.75W\n48.25N;16.5E\n41.5N;2.5N",
  "lat;lon;side\n40.5;-3.75;E\n48.25;16.5;W",
  "Lat (N);Lon (W)\n40.5 N;3.75 W\n48.25 N;16.5 E",
  "lat;lon;\n40.5;-3.75;L\n48.25;16.5;L",
  "GPSLatitude;GPSLongitude;GPSLongitudeRef\n40.5;3.75;West\n48.25;16.5;East",
  "lat;lng;lng_dir\n40.5;3.75;W\n48.25;16.5;E",
  "lat;lon;hemisphere\n40.5;3.75;NW\n48.25;16.5;NE",
  `name;position\na;N 40° 30.000 W 003° 45.000\nb;48°15'N / 16°30'E`,
  "Tree's latitude;Tree's longitude\n40.5;-3.75\n48.25;16.5",
  "lat;hem1;lon;hem2\n3.75;W;40.5;N\n16.5;E;48.25;N",
  "lat;lon\nN 40.5;W 3.75\nN 48.25;E 16.5\nN 40°30'00s;W 3°45'00s",
  "position;hemisphere\n40.5, 3.75;NW\n48.25, 16.5;NE",
  "X (N);Y (E)\n40.5;-3.75\n48.25;16.5",
  "name;Coordinates (E, N)\na;-3.75, 40.5\nb;16.5, 48.25",
  "Latitude (d:m:s);Longitude (d:m:s)\n40:30:00 N;3:45:00 W\n48:15:00 N;16:30:00 E",
  "lat;lon;East or west\n40.5;3.75;West\n48.25;16.5;East",
])(
  "letters and words that can mean one thing need no question: %j",
  async (text) => {
    const { mapping, observations } = await importText(text);
    expect(mapping.position.letterO).toBeUndefined();
    expect(positionsOf(observations)).toEqual([
      [40.5, -3.75],
      [48.25, 16.5],
    ]);
  },
);

test.each(["Poda (S/N)", "Side (E/W)", "Chemistry", "hemisphere"])(
  "signed numbers stay as they are beside %j",
  async (header) => {
    const { observations } = await importText(
      `lat;lon;${header}\n-23.5;-46.5;N\n-23.25;-46.25;E`,
    );
    expect(positionsOf(observations)).toEqual([
      [-23.5, -46.5],
      [-23.25, -46.25],
    ]);
  },
);

test.each([
  ["lat;lon;Podado (S/N)", "S", ["lat"]],
  ["LATITUDE;LONGITUDEW;note", "", ["lon"]],
  ["lat;lon;dir", "S", ["lat"]],
  ["lat;lon;section", "W", ["lon"]],
  ["lat;lon;Orientación", "O", ["lon"]],
  ["lat;lon;Halbkugel", "Süd", ["lat"]],
  ["lat_s;lon_s;note", "", ["lat"]],
  ["South end lat;South end lon;note", "", ["lat"]],
  ["Latitude (W.G.S. 84);Longitude (W.G.S. 84);note", "", ["lat", "lon"]],
  [
    "Latitude (negative for south);Longitude (negative for west);note",
    "",
    ["lat", "lon"],
  ],
  ["südliche Breite;westliche Länge;note", "", ["lat", "lon"]],
  ["Широта (ю.ш.);Долгота (з.д.);note", "", ["lat", "lon"]],
])(
  "a mere hint of a hemisphere is asked about: %j",
  async (header, cell, axes) => {
    const { mapping, observations } = await importText(
      `${header}\n40.5;3.75;${cell}`,
    );
    expect(Object.entries(mapping.position.signs)).toEqual(
      axes.map((axis) => [axis, "?"]),
    );
    expect(observations).toEqual([]);
  },
);

test.each([
  ["34-30-00S;058-22-30W", [[-34.5, -58.375]]],
  ["S 34-30-00,0;W 58-22-30,0", [[-34.5, -58.375]]],
  ["58-22.5 W;34-30.0 S", [[-34.5, -58.375]]],
  ["34-10-05;58-11-12", []],
  ["12-3N;14-2E", []],
  ["34-61-00S;58-22-30W", []],
])(
  "degrees, minutes and seconds between hyphens need their letter: %s",
  async (row, positions) => {
    const { observations } = await importText(`lat;lon\n${row}`, {
      typeKey: "tree",
    });
    expect(positionsOf(observations)).toEqual(positions);
  },
);

test.each([
  ["Site,Latitude,Longitude\n,°S,°W\n1,34.6,58.375", ["lat", "lon"]],
  ["id,latitude,longitude\n,degrees_north,degrees_west\nA,40.7,74.01", ["lon"]],
  ["Coordinates in degrees South\nSite,Lat,Long\n1,34.6,58.375", ["lat"]],
  ["West Park trees\nSite,Lat,Long\n1,34.6,58.375", []],
  ["No,Latitude (LS),Longitude (BT)\n1,6.2,106.8", ["lat"]],
  ["Latitud (LN),Longitud (LW)\n19.425,99.125", ["lon"]],
  ["lat;lon\n34.61 S;58.31 W\n34.62;58.32", ["lat", "lon"]],
  ["Address,N/S,Street,Lat,Lon\n120,S,State St,41.8801,-87.6277", ["lat"]],
])(
  "a hemisphere in a title, a row of units or other rows is asked about: %j",
  async (text, axes) => {
    const { mapping } = await importText(text);
    expect(Object.entries(mapping.position.signs ?? {})).toEqual(
      axes.map((axis) => [axis, "?"]),
    );
  },
);
