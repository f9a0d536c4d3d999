import { Button } from "@/components/Button";
import { useListen } from "@/hooks/useListen";

function EngravedListenButton({ score, style }) {
  const { isPlaying, isReady, togglePlayback } = useListen(score);
  return (
    <Button
      variant="secondary"
      icon={isPlaying ? "stop" : "headset-outline"}
      label={isPlaying ? "Stop" : "Listen"}
      isLoading={!isReady}
      onPress={togglePlayback}
      style={style}
    />
  );
}

/** Plays the score's melody. A scanned score has no notes, so it gets no button. */
export function ListenButton({ score, style }) {
  return score.playback ? <EngravedListenButton score={score} style={style} /> : null;
}
