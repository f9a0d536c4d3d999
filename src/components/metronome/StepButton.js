import { useEffect, useEffectEvent, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Icon } from "@/components/Icon";
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii } from "@/theme";

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

/** A round plus or minus button that repeats `onStep` while it is held. */
export function StepButton({ icon, label, onStep, isOnBanner = false, style }) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(() => onStep());

  useEffect(() => {
    if (!isHeld) return undefined;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  function startRepeating() {
    onStep();
    setIsHeld(true);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => onStep()}
      onLongPress={startRepeating}
      onPressOut={() => setIsHeld(false)}
      style={({ pressed }) => [
        styles.button,
        isOnBanner && styles.onBanner,
        pressed && styles.pressed,
        style,
      ]}
    >
      <Icon name={icon} color={isOnBanner ? colors.bannerText : colors.primary.onTint} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.primary.tint,
  },
  onBanner: { width: 48, height: 48, backgroundColor: colors.bannerControl },
  pressed: { opacity: PRESSED_OPACITY },
});
