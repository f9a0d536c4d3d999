import { KEYS } from "@/audio/tunings";
import { OptionGroup } from "./OptionGroup";

export const KEY_OPTIONS = KEYS.map((key) => ({
  value: key,
  label: key,
  accessibilityLabel: `Key of ${key}`,
}));

/** A single choice among the five tunings. Takes OptionGroup's `value`, `onChange` and `style`. */
export function KeyOptions(props) {
  return <OptionGroup label="Key" options={KEY_OPTIONS} {...props} />;
}
