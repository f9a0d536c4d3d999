import { useState } from "react";
import { useReportProblemMutation } from "@/api/bookingsApi";
import { Button } from "../Button";
import { MessageSheet } from "./MessageSheet";

const MESSAGE_FIELD = {
  label: "What happened?",
  maxLength: 1000,
  requiredMessage: "Tell us what happened.",
};

export function ReportProblemButton({ bookingId }) {
  const [isOpen, setIsOpen] = useState(false);
  const [reportProblem] = useReportProblemMutation();
  return (
    <>
      <Button
        label="Report a problem"
        variant="secondary"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <MessageSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        icon="flag"
        tone="accent"
        title="Report a problem"
        description="This goes to the Yanzhu team, and to nobody else."
        field={MESSAGE_FIELD}
        sendAction={{ label: "Send report" }}
        successMessage="Thank you. We have your report."
        onSend={(message) => reportProblem({ bookingId, message })}
      />
    </>
  );
}
