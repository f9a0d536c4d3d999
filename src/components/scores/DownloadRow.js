import { useState } from "react";
import { formatByteSize, formatCount } from "@/helpers/format";
import { joinDetails } from "@/helpers/scoreSummary";
import { colors } from "@/theme";
import { Text } from "../Text";
import { RemoveDownloadDialog } from "./RemoveDownloadDialog";
import { ScoreCard } from "./ScoreCard";
import { useDownload } from "./useDownload";

export function DownloadRow({ score }) {
  const { download } = useDownload(score);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (!download) return null;

  const details = joinDetails(
    formatCount(download.localPaths.length, "page"),
    formatByteSize(download.byteSize),
  );
  const action = {
    icon: "trash-outline",
    label: `Remove the download of ${score.title}`,
    onPress: () => setIsConfirmingRemoval(true),
  };
  return (
    <>
      <ScoreCard score={score} statusLabel={details} action={action}>
        <Text variant="captionBold" color={colors.primary.onTint}>
          {details}
        </Text>
      </ScoreCard>
      <RemoveDownloadDialog
        score={score}
        isVisible={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
