import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBeatPosition } from "@/hooks/useBeatPosition";
import { colors, spacing } from "@/theme";
import { PracticeDock } from "./PracticeDock";
import { PracticeHeader } from "./PracticeHeader";
import { PracticeScore } from "./PracticeScore";
import { PracticeSheets } from "./PracticeSheets";
import { SessionDialog } from "./SessionDialog";
import { usePracticePlayback } from "./usePracticePlayback";
import { usePracticeSession } from "./usePracticeSession";
import { usePracticeSettings } from "./usePracticeSettings";

const SIDE_COLUMN_WIDTH = 290;

/** Practice for a loaded score. In landscape the timer and the dock move beside the score. */
export function PracticeView(props) {
  // A revision that arrives mid-session must not move the bars under a running performance.
  const [{ score, pageUris }] = useState(props);
  const [settings, updateSettings] = usePracticeSettings(score);
  const playback = usePracticePlayback({ score, settings, updateSettings });
  const { transport, isPlaying } = playback;
  const { bpm, loop, visualDelayMs } = settings;
  const session = usePracticeSession({ score, bpm, isPlaying, transport });
  const position = useBeatPosition(transport, { isEnabled: isPlaying, visualDelayMs });
  const [sheet, setSheet] = useState(null);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  const controlProps = { score, settings, updateSettings, playback };
  const dockProps = { ...controlProps, position, onOpenSheet: setSheet };
  const header = <PracticeHeader title={score.title} session={session} />;
  const safeArea = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isLandscape ? insets.bottom : 0,
  };

  // The score keeps its position in the tree, so a rotation does not lose a scan's page.
  return (
    <View style={[styles.screen, safeArea, isLandscape && styles.landscape]}>
      {!isLandscape && <View style={styles.header}>{header}</View>}
      <View style={styles.score}>
        <PracticeScore
          score={score}
          pageUris={pageUris}
          loop={loop}
          playback={playback}
          position={position}
        />
      </View>
      {isLandscape ? (
        <View style={styles.sideColumn}>
          {header}
          <PracticeDock {...dockProps} isNarrow />
        </View>
      ) : (
        <PracticeDock
          {...dockProps}
          style={[styles.bottomDock, { paddingBottom: insets.bottom + spacing.md }]}
        />
      )}
      <PracticeSheets {...controlProps} sheet={sheet} onClose={() => setSheet(null)} />
      <SessionDialog session={session} title={score.title} bpm={bpm} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  landscape: { flexDirection: "row" },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  score: { flex: 1, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  sideColumn: {
    width: SIDE_COLUMN_WIDTH,
    justifyContent: "space-between",
    marginRight: spacing.sm,
    marginBottom: spacing.sm,
  },
  bottomDock: {
    paddingHorizontal: spacing.lg,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
