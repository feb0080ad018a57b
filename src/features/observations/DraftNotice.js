import { useIsFocused } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import { useServices } from "../../context/ServicesContext";

/** Leads to Capture, which offers the survey's half-filled form. */
export function DraftNotice({ surveyId, onPress }) {
  const { drafts } = useServices();
  if (!useIsFocused() || !drafts.get(surveyId)) return null;
  return (
    <Button
      look="tinted"
      icon="pencil"
      label="Review an unfinished observation"
      onPress={onPress}
      style={styles.band}
    />
  );
}

const styles = StyleSheet.create({
  band: { borderRadius: 0 },
});
