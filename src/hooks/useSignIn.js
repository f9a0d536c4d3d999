import { useDispatch, useSelector } from "react-redux";
import { selectIsSigningIn } from "@/store/sessionSlice";
import { signIn } from "@/store/sessionThunks";

/** `signIn()` resolves to the user, or to null when it is cancelled or fails. A failure shows a toast. */
export function useSignIn() {
  const dispatch = useDispatch();
  const isSigningIn = useSelector(selectIsSigningIn);
  return { signIn: () => dispatch(signIn()), isSigningIn };
}
