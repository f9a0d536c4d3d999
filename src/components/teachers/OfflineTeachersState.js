import { useDispatch } from "react-redux";
import { probeServer } from "@/store/connectivityMonitor";
import { EmptyState } from "../EmptyState";

export function OfflineTeachersState() {
  const dispatch = useDispatch();
  return (
    <EmptyState
      scene="clouds"
      icon="cloud-offline"
      title="Connect to see teachers"
      message="Lesson times change by the minute, so booking needs a connection."
      action={{ label: "Try again", icon: "refresh", onPress: () => dispatch(probeServer()) }}
    />
  );
}
