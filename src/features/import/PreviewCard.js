import { t } from "@lingui/core/macro";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import {
  accuracyText,
  attributeRows,
} from "../../../components/wording/observations";
import { createPositionReader } from "../../formats/mapping/positionReader";
import { createRowReader } from "../../formats/mapping/rowReader";
import { labelled } from "../../language/punctuation";
import { metres } from "../../language/shownNumbers";
import { capturedText } from "../../language/shownTimes";
import { selectTypes } from "../../redux/typesSlice";
import { sortedBy } from "../../utils/collections";
import { positionText } from "../../utils/geometry";

const LOOKED_AT = 60;

function firstObservations(table, mapping, types) {
  const read = createRowReader({
    table,
    mapping,
    types,
    headingIndex: (index) => index,
    onRefused() {},
  });
  const positionAt = createPositionReader(mapping);
  const found = [];
  for (
    let index = 0;
    index < table.rows.length && found.length < LOOKED_AT;
    index++
  ) {
    const position = positionAt(table, index);
    if (typeof position !== "string")
      found.push({
        rowNumber: table.rowNumbers[index],
        ...read(table.rows[index], position).observation,
      });
  }
  // The third is the fullest, so that each conversion has an example.
  return [
    ...found.slice(0, 2),
    ...sortedBy(
      found.slice(2),
      ({ attributes }) => -Object.keys(attributes).length,
    ).slice(0, 1),
  ];
}

/** The first rows as they would be stored. */
export function PreviewCard({ table, mapping }) {
  const types = useSelector(selectTypes);
  const type = types.find(({ key }) => key === mapping.typeKey);
  const observations = firstObservations(table, mapping, types);
  return (
    <Card title={t`As they would be stored`}>
      {observations.map((observation) => {
        const { rowNumber, attributes, accuracyM, altitude, capturedAt, note } =
          observation;
        const values = attributeRows(type, observation)
          .filter(({ key }) => key in attributes)
          .map(({ label, text }) => labelled(label, text));
        const place = [
          accuracyM && `±${accuracyText(observation)}`,
          altitude !== undefined && t`altitude ${metres(altitude)}`,
          capturedAt && capturedText(observation, { exact: true }),
        ];
        return (
          <View key={rowNumber} testID="preview-row">
            <Text kind="mono">
              {labelled(rowNumber, positionText(observation))}
            </Text>
            <Text kind="small" numberOfLines={5}>
              {[...values, note && t`Note: ${note}`, ...place]
                .filter(Boolean)
                .join(" · ") || t`No values`}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
