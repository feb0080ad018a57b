import { t } from "@lingui/core/macro";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { ButtonRow } from "../../../components/Button";
import { LinkCard } from "../../../components/LinkCard";
import { MenuDialog } from "../../../components/MenuDialog";
import { Screen } from "../../../components/Screen";
import { TaskStatus } from "../../../components/TaskStatus";
import { Text } from "../../../components/Text";
import { isAlwaysAsked } from "../../catalog/typeSchema";
import { useFileDelivery } from "../../hooks/useFileDelivery";
import { useImportPicker } from "../../hooks/useImportPicker";
import { typeFile } from "../../redux/ownFiles";
import { selectTypes } from "../../redux/typesSlice";
import { editableOf } from "./editableType";
import { BLANK_TYPE, STARTERS } from "./starters";

function TypeGroup({ title, types, onPress }) {
  if (types.length === 0) return null;
  const labelsOf = ({ fields }) =>
    fields
      .filter(isAlwaysAsked)
      .map(({ label }) => label)
      .join(", ");
  return (
    <>
      <Text kind="label" tone="muted" role="heading">
        {title}
      </Text>
      {types.map((type) => (
        <LinkCard
          key={type.key ?? type.name}
          icon={type.icon}
          colour={type.colour}
          title={type.name}
          text={labelsOf(type)}
          onPress={onPress && (() => onPress(type))}
        />
      ))}
    </>
  );
}

export function TypesScreen({ navigation }) {
  const dispatch = useDispatch();
  const types = useSelector(selectTypes);
  const task = useFileDelivery();
  const [menuFor, setMenuFor] = useState(null);
  const edit = (editable) => navigation.navigate("TypeEditor", { editable });

  const openFile = useImportPicker(task);

  return (
    <Screen
      title={t`Observation types`}
      footer={
        <>
          <TaskStatus task={task} />
          <ButtonRow
            buttons={[
              { label: t`Open a type file`, onPress: openFile },
              {
                label: t`New type`,
                icon: "plus",
                look: "primary",
                onPress: () => edit(BLANK_TYPE),
              },
            ]}
          />
        </>
      }
    >
      <TypeGroup
        title={t`Your types`}
        types={types.filter((type) => !type.builtIn && !type.retired)}
        onPress={setMenuFor}
      />
      <TypeGroup
        title={t`Retired`}
        types={types.filter((type) => type.retired)}
        onPress={setMenuFor}
      />
      <TypeGroup
        title={t`Starting points to copy`}
        types={STARTERS}
        onPress={edit}
      />
      <TypeGroup
        title={t`Built in`}
        types={types.filter((type) => type.builtIn)}
      />
      {menuFor && (
        <MenuDialog
          title={menuFor.name}
          onDismiss={() => setMenuFor(null)}
          items={[
            {
              label: t`Edit`,
              icon: "pencil",
              onPress: () => edit(editableOf(menuFor)),
            },
            {
              label: t`Share`,
              icon: "export-variant",
              onPress: () => task.share(() => dispatch(typeFile(menuFor))),
            },
            {
              label: t`Save to folder`,
              icon: "folder-open",
              onPress: () =>
                task.saveToFolder(() => dispatch(typeFile(menuFor))),
            },
          ]}
        />
      )}
    </Screen>
  );
}
