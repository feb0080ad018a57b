import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { IconButton } from "../../../components/Button";
import { CardList } from "../../../components/CardList";
import { Dialog } from "../../../components/Dialog";
import { MapLegend } from "../../../components/maps/MapLegend";
import { looksOf } from "../../../components/maps/pinLooks";
import { PinMap } from "../../../components/maps/PinMap";
import { MenuDialog, radioIcon } from "../../../components/MenuDialog";
import { usePalette } from "../../../components/theme";
import { useTiles } from "../../hooks/useTiles";
import { selectTypes } from "../../redux/typesSlice";
import { selectView, viewChanged } from "../../redux/viewSlice";
import { counted } from "../../utils/numbers";
import { ObservationCard } from "./ObservationCard";
import { colourByField, colourByType } from "./pinColouring";

const CHOICE_ROW_PX = 110;

export function SurveyMap({ observations, tally, ticked, onOpen, children }) {
  const palette = usePalette();
  const tiles = useTiles();
  const allTypes = useSelector(selectTypes);
  const dispatch = useDispatch();
  const view = useSelector(selectView);
  const [chosenField, setChosenField] = useState(null);
  const [isColouring, setColouring] = useState(false);
  const [underTap, setUnderTap] = useState(null);

  // Colouring by a field narrows the view to its type, whose pins the others would hide.
  const colouredBy = chosenField?.type.key === view.type ? chosenField : null;
  const types = useMemo(
    () => allTypes.filter(({ key }) => tally.byType[key]),
    [allTypes, tally],
  );
  const { lookOf, legend } = useMemo(
    () =>
      colouredBy
        ? colourByField(colouredBy, observations, palette)
        : colourByType(types, palette),
    [colouredBy, observations, types, palette],
  );

  function colourBy(choice) {
    setChosenField(choice);
    if (choice || colouredBy)
      dispatch(viewChanged({ type: choice?.type.key ?? null }));
  }

  function open(observation) {
    setUnderTap(null);
    onOpen(observation);
  }

  return (
    <>
      <PinMap
        label={`Map of ${counted(observations.length, "observation")}`}
        points={observations}
        lookOf={lookOf}
        ticked={ticked}
        tiles={tiles}
        onPick={(found) =>
          found.length === 1 ? onOpen(found[0]) : setUnderTap(found)
        }
      >
        {children}
      </PinMap>
      <View
        style={[
          styles.key,
          { backgroundColor: palette.card, borderColor: palette.hairline },
        ]}
      >
        <MapLegend
          entries={[
            ...legend,
            {
              label: "Hollow: unverified",
              look: looksOf("hollow", "circle", palette.muted)[0],
            },
          ]}
        />
        <IconButton
          label="Colour pins by"
          icon="palette"
          tone="accent"
          onPress={() => setColouring(true)}
        />
      </View>

      {isColouring && (
        <MenuDialog
          title="Colour pins by"
          onDismiss={() => setColouring(false)}
          items={[
            {
              label: "Type",
              icon: radioIcon(!colouredBy),
              onPress: () => colourBy(null),
            },
            ...types.flatMap((type) =>
              type.fields
                .filter(({ kind }) => kind !== "choices")
                .map((field) => ({
                  label: `${type.name}: ${field.label}`,
                  icon: radioIcon(colouredBy?.field === field),
                  onPress: () => colourBy({ type, field }),
                })),
            ),
          ]}
        />
      )}
      {underTap && (
        <Dialog
          title={`${counted(underTap.length, "observation")} here`}
          onDismiss={() => setUnderTap(null)}
          list={
            <View
              style={[
                styles.choices,
                { height: Math.min(underTap.length, 4) * CHOICE_ROW_PX },
              ]}
            >
              <CardList
                inDialog
                items={underTap}
                renderCard={(observation) => (
                  <ObservationCard observation={observation} onPress={open} />
                )}
              />
            </View>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 8,
    borderTopWidth: 1,
  },
  choices: { flexShrink: 1 },
});
