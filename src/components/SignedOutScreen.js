import { useSignIn } from "@/hooks/useSignIn";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

/** Stands in for a screen that needs an account. */
export function SignedOutScreen({ title, message }) {
  const { signIn, isSigningIn } = useSignIn();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        icon="person"
        title="You’re not signed in"
        message={message}
        action={{ label: "Sign in", variant: "primary", isLoading: isSigningIn, onPress: signIn }}
      />
    </Screen>
  );
}
