import { router } from "expo-router";
import { useSelector } from "react-redux";
import { MenuList, MenuRow } from "@/components/MenuList";
import { formatByteSize } from "@/helpers/format";
import { selectRecordsById } from "@/store/recordsSlice";
import { selectDownloadedByteSize } from "@/store/savedScoresSlice";

function useRecordCount(type) {
  return useSelector((state) => Object.keys(selectRecordsById(state, type)).length);
}

export function RecordsMenu() {
  const favouriteCount = useRecordCount("favourite");
  const presetCount = useRecordCount("metronomePreset");
  const downloadedByteSize = useSelector(selectDownloadedByteSize);
  const rows = [
    { label: "My lessons", icon: "calendar", tone: "info", path: "/my-lessons" },
    {
      label: "Favourites",
      icon: "star",
      tone: "accent",
      path: "/favourites",
      value: favouriteCount,
    },
    { label: "Practice history", icon: "stats-chart", path: "/history" },
    {
      label: "Metronome presets",
      icon: "timer",
      tone: "danger",
      path: "/presets",
      value: presetCount,
    },
    {
      label: "Downloads",
      icon: "arrow-down-circle",
      path: "/downloads",
      value: downloadedByteSize > 0 && formatByteSize(downloadedByteSize),
    },
    { label: "Privacy and credits", icon: "lock-closed", tone: "info", path: "/privacy" },
  ];
  return (
    <MenuList>
      {rows.map(({ path, ...row }) => (
        <MenuRow key={path} {...row} onPress={() => router.push(path)} />
      ))}
    </MenuList>
  );
}
