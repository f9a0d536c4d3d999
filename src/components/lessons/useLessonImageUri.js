import { useGetLessonImagePathsQuery } from "@/api/lessonsApi";
import { getLessonImagePath } from "@/helpers/lessonImages";
import { useResolveUrl } from "@/hooks/useResolveUrl";
import { useServices } from "@/hooks/useServices";

/** Returns the image's file on the phone, else its address on the server; null until that is known. */
export function useLessonImageUri(imageUrl) {
  const { files } = useServices();
  const resolveUrl = useResolveUrl();
  const { data: storedPaths, isLoading } = useGetLessonImagePathsQuery();
  if (!imageUrl || isLoading) return null;
  const path = getLessonImagePath(imageUrl);
  return storedPaths?.includes(path) ? files.getUri(path) : resolveUrl(imageUrl);
}
