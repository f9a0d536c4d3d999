import { useDispatch, useSelector } from "react-redux";
import { useToast } from "@/hooks/useToast";
import { cancelDownload, downloadScore } from "@/store/downloadThunks";
import { selectDownloads, selectTransfers } from "@/store/savedScoresSlice";

const FAILURE_MESSAGES = {
  connection_lost: "The download stopped. Check your connection.",
  storage_full: "Your phone is full. Free some space first.",
  score_not_found: "This score is no longer in the library.",
};

export function useDownload(score) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const download = useSelector((state) => selectDownloads(state)[score.id]);
  const transfer = useSelector((state) => selectTransfers(state)[score.id]);

  async function startTransfer() {
    if (await dispatch(downloadScore(score)))
      showToast(`“${score.title}” is ready offline`, "success");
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
