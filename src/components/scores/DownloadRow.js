import { useSelector } from "react-redux";
import { formatByteSize, formatCount, joinDetails } from "@/helpers/format";
import { selectDownload } from "@/store/savedScoresSlice";
import { colors } from "@/theme";
import { Text } from "../Text";
import { ScoreCard } from "./ScoreCard";

export function DownloadRow({ score, onRemove }) {
  const download = useSelector((state) => selectDownload(state, score.id));
  if (!download) return null;

  const details = joinDetails(
    formatCount(download.localPaths.length, "page"),
    formatByteSize(download.byteSize),
  );
  const action = {
    icon: "trash-outline",
    label: `Remove the download of ${score.title}`,
    onPress: onRemove,
  };
  return (
    <ScoreCard score={score} statusLabel={details} action={action}>
      <Text variant="captionBold" color={colors.primary.onTint}>
        {details}
      </Text>
    </ScoreCard>
  );
}
