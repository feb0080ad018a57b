import { t } from "@lingui/core/macro";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { IconButton } from "../../../components/Button";
import { Choices, Strip, Toggle } from "../../../components/Choices";
import { TextBox } from "../../../components/forms/TextBox";
import {
  STATUSES,
  typeOptions,
} from "../../../components/wording/observations";
import { useActiveFilters } from "../../hooks/useActiveFilters";
import { grouped } from "../../language/shownNumbers";
import { selectTypes } from "../../redux/typesSlice";
import { NO_FILTERS, selectView, viewChanged } from "../../redux/viewSlice";

const MODES = [
  { key: "list", label: t`List` },
  { key: "map", label: t`Map` },
];

function SearchBox({ value, onChange, onClose }) {
  return (
    <View style={styles.row}>
      <TextBox
        autoFocus
        label={t`Search this survey`}
        placeholder={t`Search this survey`}
        returnKeyType="search"
        value={value}
        onChange={onChange}
        style={styles.search}
      />
      <IconButton label={t`Close search`} icon="close" onPress={onClose} />
    </View>
  );
}

/** One part of the view, as the `value` and `onChange` of a control. */
function useViewPart(key) {
  const dispatch = useDispatch();
  return {
    value: useSelector((state) => selectView(state)[key]),
    onChange: (value) => dispatch(viewChanged({ [key]: value })),
  };
}

// No type can have this key.
const PLACES = "_places";

const TypeStrip = memo(function TypeStrip({
  tally: { total, byType },
  toVisit,
  listsPlaces,
}) {
  const dispatch = useDispatch();
  const chosen = useViewPart("type");
  const types = useSelector(selectTypes).filter(
    ({ key }) => byType[key] || key === chosen.value,
  );
  const options = [
    ...(toVisit !== 0
      ? [
          {
            key: PLACES,
            label: t`To visit`,
            count: toVisit === null ? "…" : grouped(toVisit),
          },
        ]
      : []),
    {
      key: null,
      label: toVisit !== 0 ? t`Recorded` : t`Total`,
      count: grouped(total),
    },
    ...typeOptions(types).map((option) => ({
      ...option,
      count: grouped(byType[option.key] ?? 0),
    })),
  ];
  return (
    <Strip>
      <Choices
        label={t`Type`}
        options={options}
        value={listsPlaces ? PLACES : chosen.value}
        onChange={(key) =>
          dispatch(
            viewChanged(
              key === PLACES
                ? { ...NO_FILTERS, listsPlaces: true }
                : { type: key, listsPlaces: false },
            ),
          )
        }
        oneLine
      />
    </Strip>
  );
});

/** The filters that no other control shows, each a chip that takes it off. */
function FilterChips({ hidden }) {
  const dispatch = useDispatch();
  const filters = useActiveFilters().filter(({ key }) => !hidden.includes(key));
  return (
    filters.length > 0 && (
      <Strip>
        {filters.map(({ key, label }) => (
          <Toggle
            key={key}
            snug
            label={label}
            icon="close"
            value
            onChange={() => dispatch(viewChanged({ [key]: NO_FILTERS[key] }))}
          />
        ))}
      </Strip>
    )
  );
}

/** The counts by type, which are also the type filter, over List and Map, the status filter and search. */
export const ViewControls = memo(function ViewControls({
  mode,
  onMode,
  ...counts
}) {
  const search = useViewPart("search");
  const [isSearching, setSearching] = useState(false);

  function closeSearch() {
    setSearching(false);
    search.onChange("");
  }

  return (
    <>
      {/* The keyboard needs the room while searching. */}
      {isSearching ? (
        <SearchBox {...search} onClose={closeSearch} />
      ) : (
        <View style={styles.row}>
          <View style={styles.choices}>
            <TypeStrip {...counts} />
          </View>
          <IconButton
            label={t`Search`}
            icon="magnify"
            onPress={() => setSearching(true)}
          />
        </View>
      )}
      <Strip>
        <Choices
          label={t`View`}
          options={MODES}
          value={mode}
          onChange={onMode}
          oneLine
        />
        <View style={styles.gap} />
        <Choices
          label={t`Status`}
          options={STATUSES}
          {...useViewPart("status")}
          oneLine
        />
      </Strip>
      <FilterChips
        hidden={[
          "status",
          "search",
          !isSearching && !counts.listsPlaces && "type",
        ]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  search: { flex: 1, minWidth: 0 },
  choices: { flex: 1 },
  gap: { width: 2 },
});
