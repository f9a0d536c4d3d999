// Reanimated skips these animations when the system's reduced-motion setting is on.
export const springs = {
  sheet: { damping: 26, stiffness: 210, mass: 1 },
  release: { damping: 20, stiffness: 380, mass: 1 },
  tick: { damping: 16, stiffness: 250, mass: 1 },
};

export const PRESSED_OPACITY = 0.65;
