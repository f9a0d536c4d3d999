import { useState } from "react";
import { colors } from "@/theme";
import { IconButton } from "../IconButton";
import { RemoveDownloadDialog } from "./RemoveDownloadDialog";
import { useDownload } from "./useDownload";
import { useFavourite } from "./useFavourite";

/** The download and favourite buttons of the Score detail header. */
export function ScoreActions({ score }) {
  const favouriteAction = useFavourite(score);
  const { download, isDownloading, startTransfer } = useDownload(score);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  return (
    <>
      {download ? (
        <IconButton
          icon="checkmark-circle"
          label="Remove download"
          color={colors.primary.fill}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      ) : (
        <IconButton
          icon="arrow-down-circle-outline"
          label="Download for offline"
          color={colors.primary.onTint}
          isDisabled={isDownloading}
          onPress={startTransfer}
        />
      )}
      <IconButton {...favouriteAction} />
      <RemoveDownloadDialog
        score={score}
        isVisible={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
