import { useState } from "react";
import { Keyboard } from "react-native";
import { ERA_LABELS } from "@/helpers/scoreSummary";
import { Chip, ChipRow } from "../Chip";
import { FilterSheet } from "./FilterSheet";
import { DIFFICULTY_OPTIONS, KEY_FILTER_OPTIONS } from "./scoreFilters";

export function FilterBar({ filters, onChange }) {
  const updateFilters = (changes) => onChange({ ...filters, ...changes });
  return (
    <ChipRow>
      <MultipleChoiceChip
        name="Level"
        icon="stats-chart"
        options={DIFFICULTY_OPTIONS}
        values={filters.difficulties}
        onChange={(difficulties) => updateFilters({ difficulties })}
      />
      {Object.entries(ERA_LABELS).map(([era, label]) => (
        <Chip
          key={era}
          role="checkbox"
          label={label}
          isSelected={filters.era === era}
          onPress={() => updateFilters({ era: filters.era === era ? null : era })}
        />
      ))}
      <Chip
        role="checkbox"
        label="Downloaded"
        isSelected={filters.isDownloaded}
        onPress={() => updateFilters({ isDownloaded: !filters.isDownloaded })}
      />
      <Chip
        role="checkbox"
        label="Favourites"
        isSelected={filters.isFavourite}
        onPress={() => updateFilters({ isFavourite: !filters.isFavourite })}
      />
      <MultipleChoiceChip
        name="Key"
        icon="musical-note"
        options={KEY_FILTER_OPTIONS}
        values={filters.keys}
        onChange={(keys) => updateFilters({ keys })}
      />
    </ChipRow>
  );
}

function MultipleChoiceChip({ name, values, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        label={`${name} ${values.join(", ")}`.trim()}
        trailingIcon="chevron-down"
        isSelected={values.length > 0}
        onPress={openSheet}
      />
      <FilterSheet
        title={name}
        values={values}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        {...sheetProps}
      />
    </>
  );
}
