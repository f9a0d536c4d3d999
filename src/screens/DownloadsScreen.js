import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { BannerCard } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { StringsIllustration } from "@/components/illustrations/StringsIllustration";
import { DownloadRow } from "@/components/scores/DownloadRow";
import { RemoveDownloadDialog } from "@/components/scores/RemoveDownloadDialog";
import { ScoreList } from "@/components/scores/ScoreList";
import { TransferStatus } from "@/components/scores/TransferStatus";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Text } from "@/components/Text";
import { formatByteSize, formatCount } from "@/helpers/format";
import {
  selectDownloadedByteSize,
  selectDownloadedScores,
  selectTransferringScores,
} from "@/store/savedScoresSlice";
import { colors, spacing } from "@/theme";

export function DownloadsScreen() {
  const scores = useSelector(selectDownloadedScores);
  const transferringScores = useSelector(selectTransferringScores);
  const byteSize = useSelector(selectDownloadedByteSize);
  const isEmpty = scores.length === 0 && transferringScores.length === 0;
  // The score outlasts `isConfirming`, so that the dialog keeps its text while it fades out.
  const [removal, setRemoval] = useState({ score: null, isConfirming: false });

  const renderRow = (score) => (
    <DownloadRow score={score} onRemove={() => setRemoval({ score, isConfirming: true })} />
  );
  const listHeader = (
    <View style={styles.header}>
      <BannerCard>
        <StringsIllustration />
        <Text variant="captionBold" color={colors.bannerTextSecondary} maxFontSizeMultiplier={1.3}>
          On this phone
        </Text>
        <Text variant="title" color={colors.bannerText}>
          {formatByteSize(byteSize)}
        </Text>
        <Text variant="bodySmall" color={colors.bannerTextSecondary} maxFontSizeMultiplier={1.3}>
          {formatCount(scores.length, "score")}
        </Text>
      </BannerCard>
      {transferringScores.map((score) => (
        <TransferStatus key={score.id} score={score} />
      ))}
    </View>
  );

  return (
    <>
      <Screen header={<ScreenHeader title="Downloads" />} isScrollable={isEmpty}>
        {isEmpty ? (
          <EmptyState
            icon="arrow-down"
            title="No downloads yet"
            message="Open a score and tap the download button to practise it without a connection."
            action={{ label: "Browse scores", onPress: () => router.dismissTo("/") }}
          />
        ) : (
          <ScoreList scores={scores} renderRow={renderRow} ListHeaderComponent={listHeader} />
        )}
      </Screen>
      {removal.score && (
        <RemoveDownloadDialog
          score={removal.score}
          isVisible={removal.isConfirming}
          onClose={() => setRemoval({ ...removal, isConfirming: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
