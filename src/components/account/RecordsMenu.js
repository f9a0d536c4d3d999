import { router } from "expo-router";
import { useSelector } from "react-redux";
import { MenuList, MenuRow } from "@/components/MenuList";
import { formatByteSize } from "@/helpers/format";
import { selectRecordsById } from "@/store/recordsSlice";
import { selectDownloadedByteSize, selectFavouriteScores } from "@/store/savedScoresSlice";

// A favourite whose score was withdrawn before this phone stored it is not listed, or counted.
const selectFavouriteCount = (state) => selectFavouriteScores(state).length;
const selectPresetCount = (state) =>
  Object.keys(selectRecordsById(state, "metronomePreset")).length;

export function RecordsMenu() {
  const favouriteCount = useSelector(selectFavouriteCount);
  const presetCount = useSelector(selectPresetCount);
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
