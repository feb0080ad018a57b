import { t } from "@lingui/core/macro";
import { useDispatch, useSelector } from "react-redux";

import { MenuDialog, radioIcon } from "../../../components/MenuDialog";
import { selectGroupings, selectSurveyTypes } from "../../redux/viewSelectors";
import { selectView, viewChanged } from "../../redux/viewSlice";

export function ColourDialog({ surveyId, onDismiss }) {
  const dispatch = useDispatch();
  const groupings = useSelector((state) => selectGroupings(state, surveyId));
  const hasSeveralTypes = useSelector(
    (state) => selectSurveyTypes(state, surveyId).length > 1,
  );
  const { colourBy } = useSelector(selectView);
  const wasNarrowed = groupings.some(
    ({ key, type }) => key === colourBy && type,
  );
  return (
    <MenuDialog
      title={t`Colour pins by`}
      onDismiss={onDismiss}
      items={[{ key: null, label: t`Type` }, ...groupings].map(
        ({ key, label, type }) => ({
          label,
          icon: radioIcon(key === colourBy),
          // A field narrows the view to its type, whose pins the others would hide.
          onPress: () =>
            dispatch(
              viewChanged({
                colourBy: key,
                ...(hasSeveralTypes &&
                  (type || wasNarrowed) && { type: type?.key ?? null }),
              }),
            ),
        }),
      )}
    />
  );
}
