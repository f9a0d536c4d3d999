import { Notice } from "../Notice";

export function ApprovalNotice({ profile }) {
  if (profile.status === "approved") return null;
  if (profile.status === "suspended") {
    return (
      <Notice
        icon="alert-circle"
        tone="danger"
        message="Your profile is suspended. Learners can’t see or book you."
      />
    );
  }
  const nextStep =
    profile.priceMinor === null
      ? "Fill in your profile so that we can review it."
      : "Learners will see you and your slots once you’re approved.";
  return <Notice icon="hourglass" message={`Approval is pending. ${nextStep}`} />;
}
