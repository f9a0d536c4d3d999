import Svg, { Path } from "react-native-svg";

/** A guzheng bridge in a 32 by 32 box, its string groove at (16, 4). */
export const BRIDGE_PATH =
  "M13.8 4h4.4c0 9 3.6 15.5 10.3 20.5V29h-7c0-9.5-11-9.5-11 0h-7v-4.5C10.2 19.5 13.8 13 13.8 4Z";

export function BridgeIcon({ size = 36, color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Path d="M1 4h30" stroke={color} strokeWidth={1.6} strokeLinecap="round" />
      <Path d={BRIDGE_PATH} fill={color} />
    </Svg>
  );
}
