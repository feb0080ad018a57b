import { plural, t } from "@lingui/core/macro";
import { useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { ButtonRow } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { FieldFrame } from "../../../components/forms/FieldFrame";
import { LabelledChoices } from "../../../components/forms/LabelledChoices";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { LiveText } from "../../../components/LiveText";
import { Screen } from "../../../components/Screen";
import { SwitchRow } from "../../../components/SwitchRow";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import {
  sizeText,
  STATUSES,
  typeOptions,
} from "../../../components/wording/observations";
import { filterObservations } from "../../analysis/filters";
import { unvisitedRow } from "../../catalog/places";
import { EXPORT_FORMATS } from "../../catalog/settings";
import { useServices } from "../../context/ServicesContext";
import { exportFile, exportWithPhotos } from "../../formats/exportFile";
import { stampedFileName } from "../../formats/fileNames";
import { useActiveFilters } from "../../hooks/useActiveFilters";
import { useChange } from "../../hooks/useChange";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { grouped } from "../../language/shownNumbers";
import {
  selectObservations,
  selectPlaces,
} from "../../redux/observationSelectors";
import { selectSettings, settingsChanged } from "../../redux/settingsSlice";
import { selectSurvey } from "../../redux/surveysSlice";
import { selectTypes } from "../../redux/typesSlice";
import {
  selectFound,
  selectMatchingPlaces,
  selectUnvisited,
} from "../../redux/viewSelectors";
import { selectView } from "../../redux/viewSlice";
import { sumOf } from "../../utils/collections";
import { usePhotoFiles } from "./usePhotoFiles";

export function ExportScreen({ route }) {
  const { surveyId } = route.params;
  const survey = useSelector((state) => selectSurvey(state, surveyId));
  const all = useSelector((state) => selectObservations(state, surveyId));
  const types = useSelector(selectTypes);
  const view = useSelector(selectView);
  const { defaultFormat, withDetails } = useSelector(selectSettings);
  const change = useChange();
  const delivery = useFileDelivery();
  const [formatKey, setFormatKey] = useState(defaultFormat);
  const [type, setType] = useState(view.type ?? "");
  const [status, setStatus] = useState(view.status);

  const { sqlite } = useServices();
  const listFilters = useActiveFilters().filter(
    ({ key }) => key !== "type" && key !== "status",
  );
  const places = useSelector((state) => selectPlaces(state, surveyId));
  const unvisited = useSelector((state) => selectUnvisited(state, surveyId));
  const matchingPlaces = useSelector((state) =>
    selectMatchingPlaces(state, surveyId),
  );
  const [withUnvisited, setWithUnvisited] = useState(false);
  const [followsList, setFollowsList] = useState(false);
  const found = useSelector((state) => selectFound(state, surveyId));

  const observations = useMemo(
    () => filterObservations(followsList ? found : all, { type, status }),
    [followsList, found, all, type, status],
  );
  const leftOut = all.length - observations.length;
  const extraRows = withUnvisited
    ? filterObservations(followsList ? matchingPlaces : unvisited, {
        type,
        status: "all",
      })
    : [];
  const photos = usePhotoFiles(observations);
  const [withPhotos, setWithPhotos] = useState(false);
  const disabled =
    observations.length + extraRows.length === 0 || (withPhotos && !photos);
  function makeFiles() {
    const contents = {
      survey,
      observations: all,
      chosen: observations.concat(extraRows.map(unvisitedRow)),
      places,
      types,
      withDetails,
      formatKey,
      sqlite,
    };
    return withPhotos && photos.length > 0
      ? exportWithPhotos(contents, photos)
      : exportFile(contents);
  }

  return (
    <Screen
      title={t`Export`}
      subtitle={survey.name}
      footer={
        <>
          <TaskStatus task={delivery} />
          <LiveText kind="tag">
            {leftOut > 0
              ? t`${plural(observations.length, { one: "# observation", other: "# observations" })} to export, ${grouped(leftOut)} left out`
              : t`${plural(observations.length, { one: "# observation", other: "# observations" })} to export`}
          </LiveText>
          <ButtonRow
            buttons={[
              {
                label: t`Save to folder`,
                disabled,
                onPress: () => delivery.saveToFolder(makeFiles),
              },
              {
                label: t`Export`,
                icon: "export-variant",
                look: "primary",
                disabled,
                onPress: () => delivery.share(makeFiles),
              },
            ]}
          />
        </>
      }
    >
      <Card title={t`Observations`}>
        <OptionPicker
          label={t`Type`}
          blankLabel={t`All types`}
          options={typeOptions(types)}
          value={type}
          onChange={setType}
        />
        <LabelledChoices
          label={t`Status`}
          options={STATUSES}
          value={status}
          onChange={setStatus}
        />
        <SwitchRow
          label={t`Include unverified`}
          value={status !== "verified"}
          onChange={(isOn) => setStatus(isOn ? "all" : "verified")}
        />
        {unvisited.length > 0 && (
          <SwitchRow
            label={t`Include places not visited`}
            hint={
              withUnvisited &&
              plural(extraRows.length, { one: "# place", other: "# places" })
            }
            value={withUnvisited}
            onChange={setWithUnvisited}
          />
        )}
        {listFilters.length > 0 && (
          <SwitchRow
            label={t`Only what the list shows`}
            hint={listFilters.map(({ label }) => label).join(" · ")}
            value={followsList}
            onChange={setFollowsList}
          />
        )}
      </Card>
      <Card title={t`File`}>
        <LabelledChoices
          label={t`Format`}
          options={EXPORT_FORMATS}
          value={formatKey}
          onChange={setFormatKey}
        />
        <SwitchRow
          label={t`Include capture details`}
          hint={t`More columns: time offset, altitude datum, averaging, source and observer`}
          value={withDetails}
          onChange={(isOn) => change(settingsChanged({ withDetails: isOn }))}
        />
        {photos?.length > 0 && (
          <SwitchRow
            label={t`Include photos`}
            hint={t`A ZIP with ${plural(photos.length, { one: "# photo", other: "# photos" })}, ${sizeText(sumOf(photos, ({ size }) => size))}`}
            value={withPhotos}
            onChange={setWithPhotos}
          />
        )}
        <FieldFrame label={t`File name`}>
          <Text kind="mono">
            {stampedFileName(
              survey.name,
              withPhotos && photos?.length > 0 ? "zip" : formatKey,
            )}
          </Text>
        </FieldFrame>
      </Card>
    </Screen>
  );
}
