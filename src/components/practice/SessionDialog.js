import { Dialog } from "@/components/Dialog";
import { formatCount, formatDuration } from "@/helpers/format";
import { convertToMinutes } from "@/helpers/practiceTime";
import { MIN_SESSION_SEC } from "./usePracticeSession";

function getSummaryProps({ durationSec, closeScreen }, { title, bpm }) {
  return {
    icon: "ribbon",
    tone: "accent",
    title: `${formatCount(convertToMinutes(durationSec), "minute")} practised`,
    message: `${title} at ${bpm} BPM is saved in your practice history.`,
    primaryAction: { label: "Done", onPress: closeScreen },
    onClose: closeScreen,
  };
}

function getExitProps({ durationSec, finishSession, resumeTimer }) {
  const isSaved = durationSec >= MIN_SESSION_SEC;
  return {
    icon: "timer",
    title: "Leave practice?",
    message: isSaved
      ? `Your ${formatDuration(durationSec)} of practice will be saved.`
      : `Practice is saved once it reaches ${MIN_SESSION_SEC} seconds.`,
    primaryAction: { label: isSaved ? "Save and leave" : "Leave", onPress: finishSession },
    secondaryAction: { label: "Keep practising", onPress: resumeTimer },
    onClose: resumeTimer,
  };
}

/** One dialog asks before leaving and then shows the summary. */
export function SessionDialog({ session, title, bpm }) {
  if (session.phase === "finished") {
    return <Dialog isVisible {...getSummaryProps(session, { title, bpm })} />;
  }
  return session.phase === "confirmingExit" ? (
    <Dialog isVisible {...getExitProps(session)} />
  ) : null;
}
