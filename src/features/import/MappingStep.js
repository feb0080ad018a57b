import { t } from "@lingui/core/macro";
import { useCallback, useMemo, useState } from "react";
import { useSelector } from "react-redux";

import { Card } from "../../../components/Card";
import { SaveBar } from "../../../components/forms/SaveBar";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import { openSystem } from "../../formats/coordinateSystems";
import { samplePoints } from "../../formats/mapping/positionReader";
import { hasOpenSign } from "../../formats/mapping/proposeSigns";
import { isOpen, questionsOf } from "../../formats/mapping/questions";
import { selectTypes } from "../../redux/typesSlice";
import { FieldsCard } from "./FieldsCard";
import { FileCard } from "./FileCard";
import { PartCard } from "./PartCard";
import { PositionCard } from "./PositionCard";
import { PreviewCard } from "./PreviewCard";
import { Question, questionLabel } from "./Question";

/** `{ system, points }` for a table's sample, or the `error` that its coordinate system gives. */
function findPoints(table, position, isOwn) {
  try {
    return position.system
      ? {
          system: openSystem(position.system),
          points: samplePoints(table, { position, isOwn }),
        }
      : { points: [] };
  } catch (error) {
    return { error, points: [] };
  }
}

function Frame({ source, task, reason, onContinue, onReread, children }) {
  return (
    <Screen
      // Back to the top, where the cause is.
      key={source.error ? "error" : "table"}
      title={t`Match columns`}
      subtitle={source.name}
      footer={
        <>
          <TaskStatus task={task} />
          <SaveBar
            label={t`Continue`}
            reason={source.error ? t`Choose the file's encoding` : reason}
            onPress={onContinue}
          />
        </>
      }
    >
      <FileCard source={source} onChange={onReread} />
      {children}
    </Screen>
  );
}

/** Shows how a file would be read, and lets the user change it. */
export function MappingStep({ source, task, onSettle, onReread }) {
  const { table } = source;
  const types = useSelector(selectTypes);
  const [edited, setEdited] = useState({ table, mapping: source.mapping });
  if (edited.table !== table) setEdited({ table, mapping: source.mapping });
  const mapping = edited.table === table ? edited.mapping : source.mapping;
  const { isOwn, position, typeKey, keep, answers } = mapping ?? {};
  const change = useCallback(
    (changes) =>
      setEdited((old) => ({ ...old, mapping: { ...old.mapping, ...changes } })),
    [],
  );
  const answer = (key, value) =>
    change({ answers: { ...answers, [key]: value } });

  const questions = useMemo(
    () =>
      table
        ? questionsOf(table, mapping, types).filter(
            ({ isOptional }) => !isOptional,
          )
        : [],
    [table, mapping, types],
  );
  const found = useMemo(
    () => table && findPoints(table, position, isOwn),
    [table, position, isOwn],
  );
  if (!table) return <Frame {...{ source, task, onReread }} />;

  const open = questions.find(isOpen);
  const hasColumns =
    table.geometries || (position.lat >= 0 && position.lon >= 0);
  const reason =
    (!hasColumns && t`Choose the columns of the position`) ||
    (position.isOrderOpen &&
      t`Say whether latitude or longitude comes first`) ||
    (hasOpenSign(position) && t`Say which hemisphere the positions are in`) ||
    (position.letterO === "" && t`Say whether "O" is west or east`) ||
    (!found.system && t`Choose the coordinate system`) ||
    (found.points.length === 0 &&
      !table.isSampled &&
      t`No row has a usable position`) ||
    (!isOwn && !typeKey && t`Choose an observation type`) ||
    (open && t`Still to choose: ${questionLabel(open, types)}`) ||
    (keep &&
      !keep.area &&
      !(keep.column >= 0 && keep.value.trim()) &&
      t`Choose the column and value to keep`) ||
    undefined;

  return (
    <Frame
      {...{ source, task, reason, onReread }}
      onContinue={() => onSettle(mapping)}
    >
      {isOwn ? (
        <Card title={t`What the file leaves open`}>
          {questions.map(
            (question) =>
              !question.stated && (
                <Question
                  key={question.key}
                  question={question}
                  onAnswer={answer}
                />
              ),
          )}
        </Card>
      ) : (
        <>
          <PositionCard
            {...{ table, position, found }}
            onChange={(next) => change({ position: next })}
          />
          <FieldsCard
            {...{ table, mapping, questions }}
            onChange={change}
            onAnswer={answer}
          />
          {Boolean(typeKey) && found.points.length > 0 && (
            <PreviewCard table={table} mapping={mapping} />
          )}
          {found.system && (
            <PartCard {...{ table, mapping, task }} onChange={change} />
          )}
        </>
      )}
    </Frame>
  );
}
