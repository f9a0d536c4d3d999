import { useDispatch, useSelector } from "react-redux";
import { selectFavourites } from "@/store/savedScoresSlice";
import { toggleFavourite } from "@/store/savedScoreThunks";
import { colors } from "@/theme";

/** Returns the icon, colour, label and handler of a score's favourite star. */
export function useFavourite(score) {
  const dispatch = useDispatch();
  const isFavourite = useSelector((state) => Boolean(selectFavourites(state)[score.id]));
  return {
    icon: isFavourite ? "star" : "star-outline",
    color: isFavourite ? colors.accent.border : colors.textSecondary,
    label: isFavourite
      ? `Remove ${score.title} from favourites`
      : `Add ${score.title} to favourites`,
    onPress: () => dispatch(toggleFavourite(score)),
  };
}
