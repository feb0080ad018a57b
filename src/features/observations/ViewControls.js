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
import { selectTypes } from "../../redux/typesSlice";
import { selectView, viewChanged } from "../../redux/viewSlice";
import { grouped } from "../../utils/numbers";
import { SortDialog } from "./SortDialog";

const MODES = [
  { key: "list", label: "List", icon: "format-list-bulleted" },
  { key: "map", label: "Map", icon: "map-outline" },
];

function SearchBox({ value, onChange, onClose }) {
  return (
    <View style={styles.row}>
      <TextBox
        autoFocus
        label="Search summaries and notes"
        placeholder="Search summaries and notes"
        returnKeyType="search"
        value={value}
        onChange={onChange}
        style={styles.search}
      />
      <IconButton label="Close search" icon="close" onPress={onClose} />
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

const TypeStrip = memo(function TypeStrip({ tally: { total, byType } }) {
  const chosen = useViewPart("type");
  const types = useSelector(selectTypes).filter(
    ({ key, builtIn }) => builtIn || byType[key] || key === chosen.value,
  );
  const options = [
    { key: null, label: "Total", count: grouped(total) },
    ...typeOptions(types).map((option) => ({
      ...option,
      count: grouped(byType[option.key] ?? 0),
    })),
  ];
  return (
    <Strip>
      <Choices label="Type" options={options} {...chosen} oneLine />
    </Strip>
  );
});

const StatusStrip = memo(function StatusStrip() {
  return (
    <Strip>
      <Choices
        label="Status"
        options={STATUSES}
        {...useViewPart("status")}
        oneLine
      />
      <Toggle label="Needs a look" {...useViewPart("needsLook")} />
    </Strip>
  );
});

/** The counts by type, which are also the type filter, over the other ways to narrow and order a survey. */
export function ViewControls({ tally, mode, onMode, onSummary }) {
  const dispatch = useDispatch();
  const search = useViewPart("search");
  const sort = useViewPart("sort").value;
  const [isSearching, setSearching] = useState(false);
  const [isSorting, setSorting] = useState(false);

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
        <TypeStrip tally={tally} />
      )}
      <StatusStrip />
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
            tone={sort === "newest" ? "text" : "accent"}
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
          sort={sort}
          onChange={(key) => dispatch(viewChanged({ sort: key, origin: null }))}
          onDismiss={() => setSorting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  search: { flex: 1, minWidth: 0, marginVertical: 3 },
});
