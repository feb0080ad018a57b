import { squash } from "../utils/text";

// Shifts to WGS84 from the EPSG dataset (© IOGP), by the names that EPSG and ESRI give each datum.
// proj4 has a table of its own, which is not used: its Belgian shift is 187 m out.
const DATUMS = [
  [/wgs(19)?84|worldgeodeticsystem1984/, 0, "0,0,0"],
  [
    /nad(19)?83|northamerican(datum)?1983|sirgas|itrf|gda(19)?94|gda2020|geocentricdatumofaustralia|nzgd2000/,
    2,
    "0,0,0",
  ],
  [
    /etr[sf]|europeanterrestrial|rgf(19)?93|sweref99|irenet95|rdn2008|retedinamica|htrs96|croatianterrestrial|slovenia(geodeticdatum)?1996/,
    2,
    "0,0,0",
  ],
  [
    /isn93|islandsnet|lks9[24]|latvia1992|lithuania1994|est97|estonia1997|jgd20|twd(19)?97|china(geodetic\w+)?2000|korea2000|svy21/,
    2,
    "0,0,0",
  ],
  [
    /osgb(19)?36|ordnancesurveyofgreatbritain1936/,
    2,
    "446.448,-125.157,542.06,0.15,0.247,0.842,-20.489",
  ],
  [
    /tm[67]5|geodeticdatumof1965/,
    1,
    "482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15",
  ],
  [
    /amersfoort/,
    1,
    "565.4171,50.3319,465.5524,-0.398957,0.343988,-1.8774,4.0725",
  ],
  [
    /bd72|belge1972/,
    1,
    "-106.8686,52.2978,-103.7239,0.3366,-0.457,1.8422,-1.2747",
  ],
  [/ch1903/, 2, "674.374,15.056,405.346"],
  [
    /dhdn|deutscheshauptdreiecksnetz/,
    3,
    "598.1,73.7,418.2,0.202,0.045,-2.455,6.7",
  ],
  [
    /^d?mgi$|militargeographische/,
    2,
    "577.326,90.129,463.919,5.137,1.474,5.297,2.4232",
  ],
  [/sjtsk$/, 6, "570.8,85.7,462.8,4.998,1.587,5.261,3.56"],
  [/hd72|hungarian(datum)?1972/, 1, "52.17,-71.82,-14.9"],
  [/montemario$/, 4, "-104.1,-49.1,-9.9,0.971,-2.917,0.714,-11.68"],
  [/^ed50$|european(datum)?1950$/, 10, "-87,-98,-121"],
  [/ggrs(19)?87|greekgeodetic/, 1, "-199.87,74.79,246.62"],
];

/** `{ accuracyM, shift }` for a datum's name, if it is known. */
export function datumNamed(name) {
  const [, accuracyM, shift] =
    DATUMS.find(([pattern]) => pattern.test(squash(name))) ?? [];
  return shift && { accuracyM, shift };
}
