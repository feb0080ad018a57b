import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { Card } from "../../../components/Card";
import { DeliveryButtons } from "../../../components/DeliveryButtons";
import { Fact } from "../../../components/Fact";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { Tappable } from "../../../components/Tappable";
import { Text } from "../../../components/Text";
import { groupsOf } from "../../analysis/groupings";
import { numberSections } from "../../analysis/statistics";
import { showValue } from "../../catalog/fieldKinds";
import { groupsFile } from "../../formats/writers/groupsFile";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { grouped } from "../../language/shownNumbers";
import { selectGroupings, selectSurveyTypes } from "../../redux/viewSelectors";
import { viewChanged } from "../../redux/viewSlice";
import { figureText } from "./Figures";

const MOST_SHOWN = 30;

const groupName = ({ field }, { value }) =>
  value === undefined ? t`No value` : showValue(field, value);

function sectionText({ title, spread, decimals, uniformity }) {
  const [median, mean] = [spread.median, spread.mean].map((value) =>
    figureText(value, decimals),
  );
  return uniformity === null
    ? t`${title}: median ${median}, mean ${mean}`
    : t`${title}: median ${median}, mean ${mean}, uniformity ${figureText(uniformity)}`;
}

export function GroupsCard({ survey, observations }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const delivery = useFileDelivery();
  const types = useSelector((state) => selectSurveyTypes(state, survey.id));
  const groupings = useSelector((state) => selectGroupings(state, survey.id));
  const [by, setBy] = useState("");
  const groups = useMemo(() => {
    const grouping = groupings.find(({ key }) => key === by);
    return grouping
      ? groupsOf(grouping, observations).map((group) => ({
          ...group,
          name: groupName(grouping, group),
        }))
      : [];
  }, [groupings, by, observations]);

  function showOnly({ key, name }) {
    dispatch(viewChanged({ group: { by, key, name } }));
    navigation.goBack();
  }

  return (
    <Card>
      <OptionPicker
        label={t`Group by`}
        blankLabel={t`No groups`}
        options={groupings.filter(({ field }) => field.kind !== "number")}
        value={by}
        onChange={setBy}
      />
      {groups.slice(0, MOST_SHOWN).map((group) => (
        <Tappable
          key={String(group.key)}
          testID="group"
          onPress={() => showOnly(group)}
        >
          <Fact label={group.name} text={grouped(group.observations.length)} />
          {numberSections(group.observations, types).map((section, index) => (
            <Text key={index} kind="small">
              {sectionText(section)}
            </Text>
          ))}
        </Tappable>
      ))}
      {groups.length > MOST_SHOWN && (
        <Text
          kind="small"
          tone="muted"
        >{t`The file has all ${grouped(groups.length)} groups.`}</Text>
      )}
      {groups.length > 0 && (
        <DeliveryButtons
          delivery={delivery}
          file={() =>
            groupsFile(survey, groups, (members) =>
              numberSections(members, types),
            )
          }
        />
      )}
    </Card>
  );
}
