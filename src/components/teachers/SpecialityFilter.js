import { useGetSpecialitiesQuery } from "@/api/teachersApi";
import { Chip, ChipRow } from "../Chip";

/** `value` is a speciality, or undefined for all. */
export function SpecialityFilter({ value, onChange }) {
  const { data: specialities = [] } = useGetSpecialitiesQuery();
  return (
    <ChipRow>
      {[undefined, ...specialities].map((speciality) => (
        <Chip
          key={speciality ?? "all"}
          role="radio"
          label={speciality ?? "All"}
          isSelected={speciality === value}
          onPress={() => onChange(speciality)}
        />
      ))}
    </ChipRow>
  );
}
