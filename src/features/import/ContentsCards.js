import { useStore } from "react-redux";

import { Card } from "../../../components/Card";
import { Fact } from "../../../components/Fact";
import { FormPreview } from "../../../components/forms/FormPreview";
import { SwitchedEntry } from "../../../components/forms/SwitchedEntry";
import { LinkCard } from "../../../components/LinkCard";
import { Notice } from "../../../components/Notice";
import { Text } from "../../../components/Text";
import { labelWithUnit } from "../../catalog/fieldKinds";
import { isAlwaysAsked } from "../../catalog/typeSchema";
import { typeDifferences } from "../../merge/typeDifferences";
import { grouped } from "../../utils/numbers";
import { typeDifferenceTexts } from "./differenceText";

/** A type that the import brings, and how it differs from one of the same name. */
export function NewTypeCard({ type, sameNamed, withPreview }) {
  const texts =
    sameNamed &&
    typeDifferenceTexts(
      typeDifferences(sameNamed, { ...type, name: sameNamed.name }),
    );
  return (
    <>
      <LinkCard
        icon={type.icon}
        colour={type.colour}
        title={type.name}
        text={`New type: ${type.fields.filter(isAlwaysAsked).map(labelWithUnit).join(", ")}`}
      />
      {sameNamed && (
        <Notice
          tone="amber"
          title={`It is not your type "${sameNamed.name}"`}
          text={[
            `Both are kept, each with columns of its own.`,
            texts.ours && `Yours:\n${texts.ours}`,
            texts.theirs && `The file's:\n${texts.theirs}`,
          ]
            .filter(Boolean)
            .join("\n\n")}
        />
      )}
      {withPreview && <FormPreview type={type} />}
    </>
  );
}

const OFFERS = {
  observer: ({ observer }) => ({
    label: `Use the name "${observer}"`,
    hint: "It would be stamped on the points you capture",
  }),
  baseMap: ({ showBaseMap, tileTemplate }) => ({
    label: "Use its base map setting",
    hint: showBaseMap
      ? `Tiles would be fetched from ${tileTemplate}`
      : "The base map would be off",
  }),
};

const MOST_NAMED = 20;

/** What a backup brings besides observations. This phone's own settings change only if switched on here. */
export function BackupCard({ plan }) {
  const { surveys, settings } = useStore().getState();
  const names = plan.surveys
    .filter(({ id, name }) => surveys[id]?.name !== name)
    .map(({ id, name }) =>
      surveys[id] && surveys[id].name !== name
        ? `${name} (now "${surveys[id].name}")`
        : name,
    );
  return (
    <Card title="From the backup">
      <Fact label="New or renamed surveys" text={grouped(names.length)} />
      {names.length > 0 && (
        <Text kind="small" tone="muted">
          {names.slice(0, MOST_NAMED).join(", ") +
            (names.length > MOST_NAMED ? "…" : "")}
        </Text>
      )}
      <Fact
        label="Settings"
        text={plan.settings === settings ? "Unchanged" : "The later of each"}
      />
      {Object.entries(plan.phoneOffers).map(([key, offer]) => (
        <SwitchedEntry
          key={key}
          name={`accepted.${key}`}
          {...OFFERS[key](offer)}
        />
      ))}
    </Card>
  );
}
