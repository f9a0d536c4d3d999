import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useResolveUrl } from "@/hooks/useResolveUrl";
import { useServices } from "@/hooks/useServices";
import { selectDownload } from "@/store/savedScoresSlice";
import { colors } from "@/theme";
import { Icon } from "../Icon";

/** The icon shows until the image covers it, and stays when the image is unavailable offline. */
export function ScoreCover({ score, size = 64 }) {
  const { files } = useServices();
  const resolveUrl = useResolveUrl();
  const coverPath = useSelector((state) => selectDownload(state, score.id)?.coverPath);
  const uri = coverPath ? files.getUri(coverPath) : resolveUrl(score.coverImageUrl);

  return (
    <View aria-hidden style={[styles.cover, { width: size, height: size, borderRadius: size / 4 }]}>
      <Icon name="musical-notes" size={size * 0.4} color={colors.illustration.hillNear} />
      <Image source={{ uri }} recyclingKey={score.id} alt="" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.primary.tint,
  },
});
