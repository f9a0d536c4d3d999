import { useServices } from "./useServices";

/** Returns a function that makes one of the API's relative URLs absolute. */
export function useResolveUrl() {
  const { apiBaseUrl } = useServices();
  return (relativeUrl) => apiBaseUrl + relativeUrl;
}
