import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useDispatch, useSelector } from "react-redux";

import { IconButton } from "../../../components/Button";
import { Choices, Strip, Toggle } from "../../../components/Choices";
import { useBoxStyle } from "../../../components/forms/FieldFrame";
import { typeOptions } from "../../catalog/describe";
import { selectTypes } from "../../redux/typesSlice";
import { selectView, STATUSES, viewChanged } from "../../redux/viewSlice";
import { grouped } from "../../utils/numbers";
import { SortDialog } from "./SortDialog";

const MODES = [
  { key: "list", label: "List", icon: "format-list-bulleted" },
  { key: "map", label: "Map", icon: "map-outline" },
];

function SearchBox({ value, onChange, onClose }) {
  const { colors, dark } = useTheme();
  const { box, text } = useBoxStyle();
  return (
    <View style={styles.row}>
      <TextInput
        autoFocus
        aria-label="Search summaries and notes"
        placeholder="Search summaries and notes"
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? "dark" : "light"}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={[box, text, styles.search]}
      />
      <IconButton label="Close search" icon="close" onPress={onClose} />
    </View>
  );
}

/** The counts by type, which are also the type filter, over the other ways to narrow and order a survey. */
export function ViewControls({ tally, mode, onMode, onSummary }) {
  const dispatch = useDispatch();
  const view = useSelector(selectView);
  const types = useSelector(selectTypes);
  const [isSearching, setSearching] = useState(false);
  const [isSorting, setSorting] = useState(false);
  const set = (key) => (value) => dispatch(viewChanged({ [key]: value }));

  function closeSearch() {
    setSearching(false);
    set("search")("");
  }

  const countedTypes = [
    { key: null, label: "Total", count: grouped(tally.total) },
    ...typeOptions(
      types.filter(
        ({ key, builtIn }) => builtIn || tally.byType[key] || key === view.type,
      ),
    ).map((option) => ({
      ...option,
      count: grouped(tally.byType[option.key] ?? 0),
    })),
  ];

  return (
    <>
      {/* The keyboard needs the room while searching. */}
      {isSearching ? (
        <SearchBox
          value={view.search}
          onChange={set("search")}
          onClose={closeSearch}
        />
      ) : (
        <Strip>
          <Choices
            label="Type"
            options={countedTypes}
            value={view.type}
            onChange={set("type")}
            oneLine
          />
        </Strip>
      )}
      <Strip>
        <Choices
          label="Status"
          options={STATUSES}
          value={view.status}
          onChange={set("status")}
          oneLine
        />
        <Toggle
          label="Needs a look"
          value={view.needsLook}
          onChange={set("needsLook")}
        />
      </Strip>
      <Strip>
        <Choices
          label="View"
          options={MODES}
          value={mode}
          onChange={onMode}
          oneLine
        />
        <View style={styles.row}>
          {!isSearching && (
            <IconButton
              label="Search"
              icon="magnify"
              onPress={() => setSearching(true)}
            />
          )}
          <IconButton
            label="Sort"
            icon="sort"
            tone={view.sort === "newest" ? "text" : "accent"}
            onPress={() => setSorting(true)}
          />
          <IconButton
            label="Summary"
            icon="chart-box-outline"
            onPress={onSummary}
          />
        </View>
      </Strip>
      {isSorting && (
        <SortDialog
          sort={view.sort}
          onChange={(sort) => dispatch(viewChanged({ sort, origin: null }))}
          onDismiss={() => setSorting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  search: { flex: 1, minWidth: 0, paddingHorizontal: 12, marginVertical: 3 },
});
