import { StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Card } from "@/components/Card";
import { PageViewer } from "@/components/scores/PageViewer";
import { FollowingScore } from "./FollowingScore";

// The card already lies within the safe area.
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The score's card: an engraved score follows the beat, and a scan has page turning. */
export function PracticeScore({ score, pageUris, loop, playback, position }) {
  const anchorBarIndex = playback.loopSelection?.anchorBarIndex ?? null;
  const anchorRange = { firstBarIndex: anchorBarIndex, lastBarIndex: anchorBarIndex };

  return (
    <Card style={styles.card}>
      {score.playback ? (
        <FollowingScore
          score={score}
          pageUris={pageUris}
          position={position}
          startBarIndex={anchorBarIndex ?? playback.startBarIndex}
          markedRange={anchorBarIndex === null ? loop : anchorRange}
          onPressBar={playback.pressBar}
        />
      ) : (
        <SafeAreaInsetsContext value={NO_INSETS}>
          <PageViewer score={score} pageUris={pageUris} initialIndex={0} />
        </SafeAreaInsetsContext>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: "hidden" },
});
