import { useRef, useState } from "react";
import { createTapTempo } from "@/audio/tapTempo";
import { Button } from "@/components/Button";

export function TapTempoButton({ onChange, style }) {
  const [tapTempo] = useState(createTapTempo);
  const isTapRecordedRef = useRef(false);

  function recordTap() {
    const bpm = tapTempo.recordTap(performance.now());
    if (bpm !== null) onChange(bpm);
  }

  // A finger marks the beat as it lands. A screen reader's activation has no press-in.
  function handlePressIn() {
    isTapRecordedRef.current = true;
    recordTap();
  }

  function handlePress() {
    if (!isTapRecordedRef.current) recordTap();
    isTapRecordedRef.current = false;
  }

  return (
    <Button
      variant="secondary"
      label="Tap tempo"
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={style}
    />
  );
}
