import { textsOf } from "../streams";
import { streamXml } from "../xmlStream";
import { featureTable } from "./features";

const NAMES = { cmt: "comment", desc: "description", sym: "symbol" };

async function* waypoints(file, progress) {
  const found = [];
  let feature = null;
  const handlers = {
    open(name, attribute) {
      if (name === "wpt")
        feature = {
          properties: {},
          geometry: {
            type: "Point",
            coordinates: [attribute("lon"), attribute("lat")],
          },
        };
      // A track or a route is accounted for as one feature that is not a point.
      else if (name === "trk" || name === "rte")
        found.push({ geometry: { type: "LineString" } });
      else if (feature && name === "link")
        feature.properties.link = attribute("href");
    },
    close(name, text) {
      if (name === "wpt") {
        found.push(feature);
        feature = null;
      } else if (feature && name === "ele")
        feature.geometry.coordinates[2] = Number(text);
      else if (feature && text.trim())
        feature.properties[NAMES[name] ?? name] = text;
    },
  };
  for await (const _ of streamXml(textsOf(file, progress), file.name, handlers))
    yield found.splice(0);
}

export const readGpx = (file, progress) =>
  featureTable(file, (runProgress) => waypoints(file, runProgress), progress);
