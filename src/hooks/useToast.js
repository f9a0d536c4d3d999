import { useDispatch } from "react-redux";
import { showToast } from "@/store/toastSlice";

/** Returns `(message, kind)`, where `kind` is "info", "success" or "error". */
export function useToast() {
  const dispatch = useDispatch();
  return (message, kind = "info") => dispatch(showToast({ message, kind }));
}
