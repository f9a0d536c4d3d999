import { useSelector } from "react-redux";
import { selectIsOnline } from "@/store/connectivitySlice";
import { Notice } from "../Notice";

export function StaleListNotice() {
  if (useSelector(selectIsOnline)) return null;
  return <Notice icon="cloud-offline" message="You’re offline, so this may be out of date." />;
}
