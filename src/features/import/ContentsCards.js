import { t } from "@lingui/core/macro";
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
import { grouped } from "../../language/shownNumbers";
import { typeDifferences } from "../../merge/typeDifferences";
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
        text={t`New type: ${type.fields.filter(isAlwaysAsked).map(labelWithUnit).join(", ")}`}
      />
      {sameNamed && (
        <Notice
          tone="amber"
          title={t`It is not your type "${sameNamed.name}"`}
          text={[
            t`Both are kept, each with columns of its own.`,
            texts.ours && t`Yours: ${texts.ours}`,
            texts.theirs && t`The file's: ${texts.theirs}`,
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
    label: t`Use the name "${observer}"`,
    hint: t`It would be stamped on the points you capture`,
  }),
  baseMap: ({ showBaseMap, tileTemplate }) => ({
    label: t`Use its base map setting`,
    hint: showBaseMap
      ? t`Tiles would be fetched from ${tileTemplate}`
      : t`The base map would be off`,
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
        ? t`${name} (now "${surveys[id].name}")`
        : name,
    );
  return (
    <Card title={t`From the backup`}>
      <Fact label={t`New or renamed surveys`} text={grouped(names.length)} />
      {names.length > 0 && (
        <Text kind="small" tone="muted">
          {names.slice(0, MOST_NAMED).join(", ") +
            (names.length > MOST_NAMED ? "…" : "")}
        </Text>
      )}
      <Fact
        label={t`Settings`}
        text={plan.settings === settings ? t`Unchanged` : t`The later of each`}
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
