import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { Card } from "../../../components/Card";
import { DamageNotice } from "../../../components/DamageNotice";
import { DeliveryButtons } from "../../../components/DeliveryButtons";
import { Fact } from "../../../components/Fact";
import { Screen } from "../../../components/Screen";
import { SwitchRow } from "../../../components/SwitchRow";
import { Text } from "../../../components/Text";
import { storedByType } from "../../catalog/tally";
import { useDamageNotice } from "../../hooks/useDamageNotice";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { grouped } from "../../language/shownNumbers";
import { selectTally } from "../../redux/observationSelectors";
import { surveyFile } from "../../redux/ownFiles";
import { selectSurvey } from "../../redux/surveysSlice";
import { selectOwnTypes } from "../../redux/typesSlice";

export function ShareSurveyScreen({ route }) {
  const { surveyId } = route.params;
  const dispatch = useDispatch();
  const survey = useSelector((state) => selectSurvey(state, surveyId));
  const tally = useSelector((state) => selectTally(state, surveyId));
  const [total, byType] = [tally.total, storedByType(tally)];
  const ownTypes = useSelector(selectOwnTypes);
  const delivery = useFileDelivery();
  const damage = useDamageNotice(surveyId);
  const unused = ownTypes.filter(
    ({ key, retired }) => !byType[key] && !retired,
  );
  const used = ownTypes.filter(({ key }) => byType[key]);
  // An empty survey is being handed out, and its types are the point of that.
  const [extraKeys, setExtraKeys] = useState(
    total === 0 ? unused.map(({ key }) => key) : [],
  );
  const file = (tools) => dispatch(surveyFile(surveyId, extraKeys, tools));

  return (
    <Screen
      title={t`Share survey`}
      subtitle={survey.name}
      footer={<DeliveryButtons delivery={delivery} file={file} />}
    >
      {damage.damage.length > 0 && <DamageNotice {...damage} />}
      <Card title={t`One file for another phone`}>
        <Text tone="muted">{t`Whoever opens it in Groundnote gets a copy to work on. When they share it back, their changes merge with yours.`}</Text>
        <Fact label={t`Observations`} text={grouped(total)} />
        {tally.photos > 0 && (
          <Fact label={t`Photos`} text={grouped(tally.photos)} />
        )}
        {used.length > 0 && (
          <Fact
            label={t`Your types`}
            text={used.map(({ name }) => name).join(", ")}
          />
        )}
      </Card>
      {unused.length > 0 && (
        <Card title={t`Also send these types`}>
          {unused.map(({ key, name }) => (
            <SwitchRow
              key={key}
              label={name}
              value={extraKeys.includes(key)}
              onChange={(isOn) =>
                setExtraKeys(
                  isOn
                    ? [...extraKeys, key]
                    : extraKeys.filter((other) => other !== key),
                )
              }
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
