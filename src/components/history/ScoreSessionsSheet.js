import { router } from "expo-router";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { DetailRow } from "@/components/DetailRow";
import { ErrorState } from "@/components/ErrorState";
import { MenuList } from "@/components/MenuList";
import { Text } from "@/components/Text";
import { formatWeekdayAndDate } from "@/helpers/dates";
import { formatCount } from "@/helpers/format";
import { formatTime } from "@/helpers/lessonTimes";
import { formatPracticeTime } from "@/helpers/practiceTime";
import { colors } from "@/theme";
import { getPracticeTitle } from "./ScorePracticeRow";
import { SESSION_LIST_LIMIT, useScoreSessions } from "./usePracticeHistory";

function describeSession({ durationSec, bpm }) {
  return formatPracticeTime(durationSec) + (bpm ? ` at ${bpm} BPM` : "");
}

/** Lists the latest sessions of the score that `totals` sums. */
export function ScoreSessionsSheet({ totals, onClose }) {
  const { scoreId, sessionCount, durationSec } = totals;
  const { data: sessions, error, refetch } = useScoreSessions(scoreId);

  function openScore() {
    onClose();
    router.push(`/scores/${scoreId}`);
  }

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={getPracticeTitle(totals)}
      footer={scoreId && <Button label="Open score" onPress={openScore} />}
    >
      <Text color={colors.textSecondary}>
        {`${formatPracticeTime(durationSec)} in ${formatCount(sessionCount, "session")}.`}
        {sessionCount > SESSION_LIST_LIMIT && ` These are the latest ${SESSION_LIST_LIMIT}.`}
      </Text>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {sessions && (
        <MenuList>
          {sessions.map((session) => (
            <DetailRow
              key={session.id}
              title={describeSession(session)}
              description={`${formatWeekdayAndDate(session.startedAt)}, ${formatTime(session.startedAt)}`}
            />
          ))}
        </MenuList>
      )}
    </BottomSheet>
  );
}
