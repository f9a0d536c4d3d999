import { useDispatch, useSelector } from "react-redux";
import { useToast } from "@/hooks/useToast";
import { cancelDownload, downloadScore } from "@/store/downloadThunks";
import { selectDownload, selectTransfers } from "@/store/savedScoresSlice";

const FAILURE_MESSAGES = {
  connection_lost: "The download stopped. Check your connection.",
  storage_full: "Your phone is full. Free some space first.",
  server_error: "The download didn’t work. Try again in a minute.",
  score_not_found: "This score is no longer in the library.",
};

export function useDownload(score) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const download = useSelector((state) => selectDownload(state, score.id));
  const transfer = useSelector((state) => selectTransfers(state)[score.id]);

  async function startTransfer() {
    // The learner may be on another screen by the time the download ends.
    const outcome = await dispatch(downloadScore(score));
    if (outcome === "stored") showToast(`“${score.title}” is ready offline`, "success");
    if (outcome === "failed") showToast(`“${score.title}” didn’t download`, "error");
  }

  return {
    download,
    isDownloading: Boolean(transfer) && !transfer.failure,
    progress: transfer?.progress,
    failureMessage: FAILURE_MESSAGES[transfer?.failure],
    startTransfer,
    cancelTransfer: () => dispatch(cancelDownload(score.id)),
  };
}
