import { Choices } from "../Choices";
import { FieldFrame } from "./FieldFrame";

export function LabelledChoices(props) {
  return (
    <FieldFrame label={props.label}>
      <Choices {...props} />
    </FieldFrame>
  );
}
