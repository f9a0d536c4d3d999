import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useSignIn } from "@/hooks/useSignIn";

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
