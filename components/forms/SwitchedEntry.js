import { SwitchRow } from "../SwitchRow";
import { useEntry } from "./useEntry";

export function SwitchedEntry({ name, ...props }) {
  const { value, setValue } = useEntry(name);
  return <SwitchRow {...props} value={Boolean(value)} onChange={setValue} />;
}
