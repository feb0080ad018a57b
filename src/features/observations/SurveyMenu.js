import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { IconButton } from "../../../components/Button";
import { MenuDialog } from "../../../components/MenuDialog";
import { selectView, viewChanged } from "../../redux/viewSlice";
import { SortDialog } from "./SortDialog";

export function SurveyMenu({ survey, isEmpty, goTo, onSelect, onRepeat }) {
  const dispatch = useDispatch();
  const sort = useSelector((state) => selectView(state).sort);
  const [shown, setShown] = useState(null);
  const close = () => setShown(null);
  const reviewing = [
    { label: t`Summary`, icon: "chart-box-outline", onPress: goTo("Summary") },
    {
      label: t`Needs a look`,
      icon: "alert-outline",
      onPress: () => dispatch(viewChanged({ needsLook: true })),
    },
    { label: t`Sort`, icon: "sort", onPress: () => setShown("sort") },
    {
      label: t`Select`,
      icon: "checkbox-multiple-marked-outline",
      onPress: onSelect,
    },
  ];
  return (
    <>
      <IconButton
        label={t`Survey menu`}
        icon="dots-vertical"
        onPress={() => setShown("menu")}
      />
      {shown === "menu" && (
        <MenuDialog
          title={survey.name}
          text={survey.notes}
          onDismiss={close}
          items={[
            ...(isEmpty ? [] : reviewing),
            onRepeat && {
              label: t`Repeat this survey`,
              icon: "repeat",
              onPress: onRepeat,
            },
            {
              label: t`Share survey`,
              icon: "share-variant",
              onPress: goTo("ShareSurvey"),
            },
            {
              label: t`Import`,
              icon: "tray-arrow-down",
              onPress: goTo("Import"),
            },
            {
              label: t`Outlines`,
              icon: "vector-polygon",
              onPress: goTo("Outlines"),
            },
            { label: t`Rename`, icon: "pencil", onPress: goTo("SurveyForm") },
          ]}
        />
      )}
      {shown === "sort" && (
        <SortDialog
          sort={sort}
          onChange={(key) => dispatch(viewChanged({ sort: key, origin: null }))}
          onDismiss={close}
        />
      )}
    </>
  );
}
