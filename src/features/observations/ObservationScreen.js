import { t } from "@lingui/core/macro";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector, useStore } from "react-redux";

import { Button, IconButton } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { DeleteDialog } from "../../../components/DeleteDialog";
import { Fact } from "../../../components/Fact";
import { IconDisc } from "../../../components/IconDisc";
import { PhotoRibbon } from "../../../components/media/PhotoRibbon";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { attributeRows } from "../../../components/wording/observations";
import { createdAtOf, updatedAtOf } from "../../catalog/observation";
import { photoIdsOf } from "../../catalog/photos";
import { useServices } from "../../context/ServicesContext";
import { useChange } from "../../hooks/useChange";
import { grouped } from "../../language/shownNumbers";
import { momentText } from "../../language/shownTimes";
import {
  deleteObservations,
  setVerified,
} from "../../redux/observationChanges";
import { selectObservation } from "../../redux/observationSelectors";
import { selectSurvey } from "../../redux/surveysSlice";
import { selectTypesByKey } from "../../redux/typesSlice";
import { selectListed } from "../../redux/viewSelectors";
import { ConcernsCard } from "./ConcernsCard";
import { VerifiedPill } from "./ObservationPills";
import { PlaceCard } from "./PlaceCard";
import { VisitsCard } from "./VisitsCard";

function HistoryCard({ observation, survey }) {
  const facts = {
    [t`Observer`]: observation.observer,
    [t`Verified on`]:
      observation.verifiedAt && momentText(observation.verifiedAt),
    [t`Created`]: momentText(createdAtOf(observation)),
    [t`Last changed`]: momentText(updatedAtOf(observation)),
    [t`From file`]: observation.sourceFile,
    [t`From survey`]:
      observation.sourceSurvey !== survey.name && observation.sourceSurvey,
  };
  return (
    <Card title={t`Record`}>
      {Object.entries(facts).map(([label, text]) =>
        text ? <Fact key={label} label={label} text={text} /> : null,
      )}
      <Fact label={t`ID`} text={observation.id} mono />
    </Card>
  );
}

export function ObservationScreen({ navigation, route }) {
  const { surveyId, id } = route.params;
  const store = useStore();
  const { photoStore } = useServices();
  const change = useChange();
  const observation = useSelector((state) =>
    selectObservation(state, surveyId, id),
  );
  const survey = useSelector((state) => selectSurvey(state, surveyId));
  const typesByKey = useSelector(selectTypesByKey);
  const [isDeleting, setDeleting] = useState(false);
  // The list as it was on opening: verifying an observation must not lose its place in it.
  const [listed] = useState(() => selectListed(store.getState(), surveyId));
  const index = useMemo(
    () => listed.findIndex((other) => other.id === id),
    [listed, id],
  );
  if (!observation) return null;

  const type = typesByKey[observation.type];
  const target = { surveyId, ids: [id] };
  const goTo = (screen) => () => navigation.navigate(screen, { surveyId, id });
  const stepTo = (neighbour) => ({
    repeats: true,
    disabled: index < 0 || !neighbour,
    onPress: () => navigation.setParams({ id: neighbour.id }),
  });

  return (
    <Screen
      title={type.name}
      subtitle={
        index >= 0 && t`${grouped(index + 1)} of ${grouped(listed.length)}`
      }
      actions={
        <IconButton
          label={t`Delete`}
          icon="delete-outline"
          tone="red"
          onPress={() => setDeleting(true)}
        />
      }
      footer={
        <View style={styles.steps}>
          <IconButton
            label={t`Previous`}
            icon="chevron-left"
            {...stepTo(listed[index - 1])}
          />
          <Button
            {...(observation.verified
              ? { label: t`Unverify` }
              : { label: t`Verify`, icon: "check-decagram", look: "primary" })}
            onPress={() =>
              change(
                setVerified({ ...target, verified: !observation.verified }),
              )
            }
            style={styles.main}
          />
          <IconButton
            label={t`Next`}
            icon="chevron-right"
            {...stepTo(listed[index + 1])}
          />
        </View>
      }
    >
      <ConcernsCard
        surveyId={surveyId}
        observation={observation}
        onOpen={(twin) =>
          navigation.push("Observation", { surveyId, id: twin.id })
        }
      />
      <Card>
        <View style={styles.heading}>
          <IconDisc icon={type.icon} colour={type.colour} />
          <VerifiedPill verified={observation.verified} />
          <Button
            label={t`Edit`}
            icon="pencil"

            onPress={goTo("Edit")}
            style={styles.edit}
          />
        </View>
        {observation.notFound && <Text kind="strong">{t`Not found`}</Text>}
        {!observation.notFound &&
          attributeRows(type, observation).map(({ key, label, text }) => (
            <Fact key={key} label={label} text={text} />
          ))}
        {observation.photos && (
          <PhotoRibbon
            key={id}
            ids={photoIdsOf(observation)}
            uriOf={photoStore.uriOf}
            size={96}
          />
        )}
        {Boolean(observation.note) && (
          <View>
            <Text tone="muted">{t`Note`}</Text>
            <Text selectable>{observation.note}</Text>
          </View>
        )}
      </Card>
      {observation.placeId && (
        <VisitsCard survey={survey} observation={observation} />
      )}
      <PlaceCard
        observation={observation}
        type={type}
        onRecapture={goTo("Recapture")}
      />
      {observation.cells && (
        <Card title={t`Kept from the file`}>
          {observation.cells.map((text, index) =>
            text ? (
              <Fact
                key={index}
                label={survey.headings[index]?.name}
                text={text}
              />
            ) : null,
          )}
        </Card>
      )}
      <HistoryCard observation={observation} survey={survey} />
      {isDeleting && (
        <DeleteDialog
          title={t`Delete this observation?`}
          onDismiss={() => setDeleting(false)}
          onDelete={() =>
            change(deleteObservations(target), () =>
              navigation.popTo("Survey", { surveyId }),
            )
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
  },
  edit: { marginLeft: "auto" },
  steps: { flexDirection: "row", alignItems: "center", gap: 8 },
  main: { flex: 1 },
});
