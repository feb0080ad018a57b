import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { DraftNotice } from "../../../components/DraftNotice";
import { useDrafts } from "../../hooks/useDrafts";
import { DRAFT_KEYS } from "../../redux/draftKeys";

export function SurveyDrafts({ surveyId }) {
  const { navigate } = useNavigation();
  const unfinished = useDrafts((drafts) =>
    drafts.get(DRAFT_KEYS.capture(surveyId)),
  );
  const id = useDrafts((drafts) => drafts.find(DRAFT_KEYS.edit(surveyId)));
  return (
    <>
      {unfinished && (
        <DraftNotice
          label={t`Review an unfinished observation`}
          onPress={() => navigate("Capture", { surveyId })}
        />
      )}
      {id && (
        <DraftNotice
          label={t`Review an unfinished edit`}
          onPress={() => navigate("Edit", { surveyId, id })}
        />
      )}
    </>
  );
}
