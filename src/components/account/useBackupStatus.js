import { useSelector } from "react-redux";
import { formatCount } from "@/helpers/format";
import { selectIsOnline } from "@/store/connectivitySlice";
import { selectSyncStatus } from "@/store/syncSlice";

function describeStatus({ isSyncing, lastOutcome, pendingCount, rejectedWrites }, isOnline) {
  if (rejectedWrites.length > 0) {
    const description = `${formatCount(rejectedWrites.length, "change")} couldn’t be backed up`;
    return { icon: "alert-circle", tone: "danger", description, needsAttention: true };
  }
  if (!isOnline || (lastOutcome === "failure" && !isSyncing)) {
    const subject = pendingCount > 0 ? `${formatCount(pendingCount, "change")} waiting` : "Waiting";
    const description = isOnline ? `${subject}. Tap to try again` : `${subject} for a connection`;
    return { icon: "cloud-offline", tone: "accent", description };
  }
  if (isSyncing || pendingCount > 0 || !lastOutcome) {
    return { icon: "sync", tone: "info", description: "Syncing…" };
  }
  return { icon: "cloud-done", tone: "primary", description: "Up to date" };
}

/** Returns the sync state as `{ icon, tone, description, needsAttention }`. */
export function useBackupStatus() {
  return describeStatus(useSelector(selectSyncStatus), useSelector(selectIsOnline));
}
