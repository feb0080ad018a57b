import { ButtonRow } from "../../../components/Button";
import { LinkCard } from "../../../components/LinkCard";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import {
  withUniqueName,
  hasSameFields,
  meaningClash,
  reviseType,
} from "../../catalog/typeRevision";
import { useChange } from "../../hooks/useChange";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { typeSaved } from "../../redux/typesSlice";
import { FormPreview } from "./FormPreview";
import { useTypeUsage } from "./useTypeUsage";

/** Previews a type from a file, and puts any clash with a stored one to the user. */
export function SharedTypeScreen({ route }) {
  const { type, fileName } = route.params;
  const change = useChange();
  const { leave } = useLeaveGuard(false);
  const { types, stored, usage } = useTypeUsage(type.key);

  const add = () => change(typeSaved(withUniqueName(type, types)), leave);
  const replace = () =>
    change(
      typeSaved(
        withUniqueName(
          reviseType(stored, type, usage),
          types.filter((other) => other !== stored),
        ),
      ),
      leave,
    );
  const sameNamed =
    stored ??
    types.find(({ name }) => name.toLowerCase() === type.name.toLowerCase());

  function decision() {
    if (!sameNamed)
      return {
        buttons: [{ label: "Add type", look: "primary", onPress: add }],
      };
    const isCopy = (other) =>
      other.sharedAs === type.key ||
      (other === stored && other.name === type.name);
    if (
      types.some(
        (other) =>
          isCopy(other) && !other.retired && hasSameFields(other, type),
      )
    ) {
      return {
        notice: { tone: "green", text: "You already have this type." },
        buttons: [{ label: "Done", onPress: leave }],
      };
    }
    const clash = stored && meaningClash(stored, type, usage);
    const sentences = [
      clash &&
        `Yours can't be replaced: its field "${clash.label}" holds values of another kind or unit.`,
      stored &&
        !clash &&
        "If you use the file's, your fields that hold values are kept as retired.",
      `If you keep both, this one becomes "${withUniqueName(type, types).name}", with columns of its own.`,
    ];
    return {
      notice: {
        tone: "amber",
        title: `It differs from your type "${sameNamed.name}"`,
        text: sentences.filter(Boolean).join(" "),
      },
      buttons: [
        { label: "Keep mine", onPress: leave },
        { label: "Keep both", onPress: add },
        stored &&
          !clash && {
            label: "Use the file's",
            look: "primary",
            onPress: replace,
          },
      ],
    };
  }

  const { notice, buttons } = decision();
  return (
    <Screen title="Shared type" footer={<ButtonRow buttons={buttons} />}>
      <LinkCard
        icon={type.icon}
        colour={type.colour}
        title={type.name}
        text={fileName}
      />
      {notice && <Notice {...notice} />}
      <FormPreview type={type} />
    </Screen>
  );
}
