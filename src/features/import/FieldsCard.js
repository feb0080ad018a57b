import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { Fragment, useEffect, useEffectEvent, useState } from "react";
import { useSelector } from "react-redux";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { OptionPicker } from "../../../components/forms/OptionPicker";
import { Text } from "../../../components/Text";
import { typeOptions } from "../../../components/wording/observations";
import {
  proposeMatches,
  targetsOf,
  TIME_COLUMN,
} from "../../formats/mapping/proposeMatches";
import { selectActiveTypes } from "../../redux/typesSlice";
import { mapValues, withoutNulls } from "../../utils/collections";
import { ColumnPicker } from "./ColumnPicker";
import { Question } from "./Question";
import { typeFromTable } from "./typeFromTable";

/** The type of a file's rows, and the column for each field, with what each column leaves open under it. */
export function FieldsCard({ table, mapping, questions, onChange, onAnswer }) {
  const navigation = useNavigation();
  const types = useSelector(selectActiveTypes);
  const { position, matches, typeKey } = mapping;
  const type = types.find(({ key }) => key === typeKey);
  const set = (key) => (value) => onChange({ [key]: value });
  const chooseType = (chosen) =>
    onChange(
      chosen
        ? { typeKey: chosen.key, ...proposeMatches(table, chosen, position) }
        : { typeKey: "", matches: {} },
    );

  // A type that appears while this is open is the one just made from the file.
  const [earlierTypes] = useState(types);
  const madeKey = types.find(
    ({ key }) => !earlierTypes.some((each) => each.key === key),
  )?.key;
  const onMade = useEffectEvent(() =>
    chooseType(types.find(({ key }) => key === madeKey)),
  );
  useEffect(() => void (madeKey && onMade()), [madeKey]);

  // A column fills one field at most.
  const match = (name) => (column) =>
    set("matches")(
      withoutNulls({
        ...mapValues(matches, (index) => (index === column ? null : index)),
        [name]: column,
      }),
    );

  const isAbout =
    ({ name }) =>
    ({ key }) =>
      name === TIME_COLUMN
        ? !key.includes(" ")
        : key.endsWith(` ${matches[name]}`);

  return (
    <Card title={t`Fields`}>
      <OptionPicker
        label={t`Observation type`}
        blankLabel={t`Choose…`}
        options={typeOptions(types)}
        value={typeKey}
        onChange={(key) => chooseType(types.find((each) => each.key === key))}
      />
      {!madeKey && (
        <Button
          label={t`Make a type from this file`}
          icon="shape-plus"
          onPress={() =>
            navigation.push("TypeEditor", {
              editable: typeFromTable(table, position),
            })
          }
        />
      )}
      {(type ? targetsOf(type) : []).map((target) => (
        <Fragment key={target.name}>
          <ColumnPicker
            table={table}
            label={target.label}
            value={matches[target.name]}
            onChange={match(target.name)}
          />
          {target.key === "species" && target.name in matches && (
            <ColumnPicker
              table={table}
              label={t`Genus, if apart`}
              value={mapping.genus}
              onChange={set("genus")}
            />
          )}
          {target.name === TIME_COLUMN && target.name in matches && (
            <ColumnPicker
              table={table}
              label={t`Time of day, if apart`}
              value={mapping.clock}
              onChange={set("clock")}
            />
          )}
          {questions.filter(isAbout(target)).map((question) => (
            <Question
              key={question.key}
              question={question}
              onAnswer={onAnswer}
            />
          ))}
        </Fragment>
      ))}
      {type && (
        <ColumnPicker
          table={table}
          label={t`ID column`}
          remark={t`Lets a later edition of this file update its observations.`}
          value={mapping.idColumn}
          onChange={set("idColumn")}
        />
      )}
      <Text
        kind="small"
        tone="muted"
      >{t`Other columns, and values that a field converts or can’t take, stay with each observation as they are.`}</Text>
    </Card>
  );
}
