import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useResolveUrl } from "@/hooks/useResolveUrl";
import { colors } from "@/theme";
import { Icon } from "../Icon";

/** Decorative: the teacher's name is always beside it. The icon shows until the photo has loaded. */
export function TeacherPhoto({ photoUrl, size }) {
  const resolveUrl = useResolveUrl();
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius: size / 3.5 }]}
    >
      <Icon name="person" size={size / 2} color={colors.accent.border} />
      {photoUrl && <Image source={resolveUrl(photoUrl)} alt="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.accent.tint,
  },
});
