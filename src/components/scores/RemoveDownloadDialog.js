import { useDispatch } from "react-redux";
import { useGetScoreSummariesQuery } from "@/api/scoresApi";
import { removeDownload } from "@/store/downloadThunks";
import { Dialog } from "../Dialog";

export function RemoveDownloadDialog({ score, isVisible, onClose }) {
  const dispatch = useDispatch();
  const { currentData: summaries } = useGetScoreSummariesQuery([score.id], { skip: !isVisible });
  const isWithdrawn = summaries?.length === 0;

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
      message={
        isWithdrawn
          ? `“${score.title}” has left the library, so you can’t download it again.`
          : `You’ll need a connection to open “${score.title}” again.`
      }
      primaryAction={{ label: "Remove", onPress: confirmRemoval }}
      secondaryAction={{ label: "Keep it", onPress: onClose }}
    />
  );
}
