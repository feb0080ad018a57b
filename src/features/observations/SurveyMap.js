import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState, useSyncExternalStore } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { IconButton } from "../../../components/Button";
import { CardList } from "../../../components/CardList";
import { Dialog } from "../../../components/Dialog";
import { MapLegend } from "../../../components/maps/MapLegend";
import { PinMap } from "../../../components/maps/PinMap";
import { usePalette } from "../../../components/theme";
import { ColourDialog } from "./ColourDialog";
import { MyPosition, MyPositionNotice } from "./MyPosition";
import { ObservationCard } from "./ObservationCard";
import { useSurveyMarks } from "./useSurveyMarks";

const CHOICE_ROW_PX = 110;

/** `map` is from useMapState, which the screen keeps so that it survives a trip to the list. */
export function SurveyMap({ surveyId, map, ticked, onOpen, children }) {
  const palette = usePalette();
  const navigation = useNavigation();
  const marks = useSurveyMarks(surveyId);
  const [isColouring, setColouring] = useState(false);
  const [underTap, setUnderTap] = useState(null);
  const view = useSyncExternalStore(map.view.subscribe, map.view.get);
  const showsMe = useSyncExternalStore(map.showsMe.subscribe, map.showsMe.get);
  const isFollowing = view.movedBy === "position";

  function pressMyPosition() {
    map.showsMe.set(!isFollowing);
    map.view.set({
      camera: map.shown.get().camera,
      movedBy: isFollowing ? "finger" : "position",
    });
  }

  function open(observation) {
    setUnderTap(null);
    onOpen(observation);
  }

  return (
    <>
      <PinMap
        {...marks}
        view={view}
        setView={map.view.set}
        ticked={ticked}
        onShown={map.shown.set}
        onPick={(found) =>
          found.length === 1 ? onOpen(found[0]) : setUnderTap(found)
        }
        renderLayer={(surface) =>
          showsMe && <MyPosition map={surface} isFollowing={isFollowing} />
        }
        button={
          <IconButton
            label={isFollowing ? t`Hide my position` : t`My position`}
            icon={isFollowing ? "crosshairs-gps" : "crosshairs"}
            tone={showsMe ? "accent" : "text"}
            onPress={pressMyPosition}
          />
        }
      >
        {showsMe && <MyPositionNotice />}
        {children}
      </PinMap>
      <View
        style={[
          styles.key,
          { backgroundColor: palette.card, borderColor: palette.hairline },
        ]}
      >
        <ScrollView tabIndex={0} style={styles.legend}>
          <MapLegend {...marks.colouring} />
        </ScrollView>
        <IconButton
          label={t`Colour pins by`}
          icon="palette"
          tone="accent"
          onPress={() => setColouring(true)}
        />
        <IconButton
          label={t`Share figure`}
          icon="image-outline"
          tone="accent"
          onPress={() =>
            navigation.navigate("Figure", { surveyId, ...map.shown.get() })
          }
        />
      </View>
      {isColouring && (
        <ColourDialog
          surveyId={surveyId}
          onDismiss={() => setColouring(false)}
        />
      )}
      {underTap && (
        <Dialog
          title={t`${plural(underTap.length, { one: "# point", other: "# points" })} here`}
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
                  <ObservationCard
                    surveyId={surveyId}
                    observation={observation}
                    onPress={open}
                  />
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
  legend: { flex: 1, maxHeight: 96 },
  choices: { flexShrink: 1 },
});
