import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { Fact } from "../../../components/Fact";
import { Text } from "../../../components/Text";
import { grouped } from "../../language/shownNumbers";
import { CountBars } from "./CountBars";
import { Figures, figureText, spreadFigures } from "./Figures";
import { Histogram } from "./Histogram";

export function FieldSummary({
  section: { title, count, blank, classes, spread, decimals, uniformity },
}) {
  return (
    <View testID={`summary of ${title}`} style={styles.section}>
      <Divider />
      <View>
        <Text kind="label" role="heading">
          {title}
        </Text>
        <Text kind="small" tone="muted">
          {blank > 0
            ? t`${grouped(count)} recorded, ${grouped(blank)} blank`
            : t`${grouped(count)} recorded`}
        </Text>
      </View>
      {spread && <Figures figures={spreadFigures(spread, decimals)} />}
      {uniformity !== null && (
        <Fact
          label={t`Uniformity (minimum ÷ mean)`}
          text={figureText(uniformity)}
        />
      )}
      {spread ? (
        <Histogram title={title} classes={classes} />
      ) : (
        <CountBars classes={classes} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
});
