import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { Dialog } from "./Dialog";

/** Asks before the screen is left while `hasChanges` is true. */
export function UnsavedChangesDialog({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const closeDialog = () => setBlockedAction(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    closeDialog();
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      onClose={closeDialog}
      icon="create"
      tone="accent"
      title="Leave without saving?"
      message="Your changes haven’t been saved."
      primaryAction={{ label: "Keep editing", onPress: closeDialog }}
      secondaryAction={{ label: "Discard changes", onPress: discardChanges }}
    />
  );
}
