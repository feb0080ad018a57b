import { StyleSheet } from "react-native";

import { Button } from "./Button";
import { RADIUS } from "./theme";

/** What a list leaves free at its end, so that its last row clears the button. */
export const ADD_BUTTON_ROOM = 88;

export function AddButton(props) {
  return <Button {...props} icon="plus" look="dark" style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: {
    position: "absolute",
    right: 16,
    bottom: 16,
    minHeight: 56,
    paddingHorizontal: 22,
    borderRadius: RADIUS.pill,
    boxShadow: "0 3px 8px rgba(0, 0, 0, 0.3)",
  },
});
