import { Formik } from "formik";
import { object, string } from "yup";
import { Dialog } from "@/components/Dialog";
import { FormField } from "@/components/FormField";
import { joinDetails } from "@/helpers/format";
import { getPresetSettings, usePresets } from "./usePresets";

const MAX_NAME_LENGTH = 20;

const PRESET_SCHEMA = object({
  name: string()
    .transform((name) => name.replace(/[\s\p{Cc}]+/gu, " ").trim())
    .required("Give the preset a name")
    // The server counts code points, where `length` counts UTF-16 units.
    .test("length", `Use ${MAX_NAME_LENGTH} characters or fewer`, (name = "") => {
      return [...name].length <= MAX_NAME_LENGTH;
    }),
});

export function describePreset(preset) {
  const { bpm, beatsPerBar, accentFirst, subdivision } = getPresetSettings(preset);
  return joinDetails(
    `${bpm} BPM`,
    `${beatsPerBar} beats`,
    subdivision > 1 && `${subdivision} clicks per beat`,
    !accentFirst && "no accent",
  );
}

/** Names and saves `preset`, which is new when it has no id. Render it only while it is open. */
export function PresetNameDialog({ preset, onClose }) {
  const { savePreset } = usePresets();

  async function submitName(values) {
    const { name } = PRESET_SCHEMA.cast(values);
    if (await savePreset({ ...preset, name })) onClose();
  }

  return (
    <Formik
      initialValues={{ name: preset.name ?? "" }}
      validationSchema={PRESET_SCHEMA}
      onSubmit={submitName}
    >
      {({ submitForm, isSubmitting }) => (
        <Dialog
          isVisible
          onClose={onClose}
          icon={preset.id ? "create" : "bookmark"}
          title={preset.id ? "Rename preset" : "Save preset"}
          message={describePreset(preset)}
          primaryAction={{ label: "Save", isLoading: isSubmitting, onPress: submitForm }}
          secondaryAction={{ label: "Cancel", onPress: onClose }}
        >
          <FormField
            name="name"
            label="Name"
            placeholder="Warm-up"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
        </Dialog>
      )}
    </Formik>
  );
}
