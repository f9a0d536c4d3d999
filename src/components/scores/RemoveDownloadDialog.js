import { useDispatch } from "react-redux";
import { removeDownload } from "@/store/downloadThunks";
import { Dialog } from "../Dialog";

export function RemoveDownloadDialog({ score, isVisible, onClose }) {
  const dispatch = useDispatch();

  function confirmRemoval() {
    onClose();
    dispatch(removeDownload(score.id));
  }

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      icon="trash"
      tone="danger"
      title="Remove this download?"
      message={`You’ll need a connection to open “${score.title}” again.`}
      primaryAction={{ label: "Remove", onPress: confirmRemoval }}
      secondaryAction={{ label: "Keep it", onPress: onClose }}
    />
  );
}
