import { FormikProvider, useFormik } from "formik";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { spellThreeDigitNumber } from "@/helpers/numberWords";
import { spacing } from "@/theme";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { Card } from "../Card";
import { FormField } from "../FormField";
import { IconLine } from "../IconLine";
import { Text } from "../Text";

const WRONG_ANSWER_MESSAGE = "That’s not right. Here is a new number.";

/** Returns a random integer from 100 to 999 that differs from `previousNumber`. */
function createChallenge(previousNumber) {
  const number = 100 + Math.floor(Math.random() * 900);
  return number === previousNumber ? createChallenge(previousNumber) : number;
}

/** Mount it for each attempt to pay, so that every attempt has a new number. */
export function ParentalGate({ onPass, onClose }) {
  const [challenge, setChallenge] = useState(() => createChallenge());

  function checkAnswer({ answer }, { resetForm }) {
    if (answer.normalize("NFKC").trim() === String(challenge)) {
      onPass();
      return;
    }
    setChallenge(createChallenge(challenge));
    resetForm({ errors: { answer: WRONG_ANSWER_MESSAGE }, touched: { answer: true } });
  }

  const form = useFormik({
    initialValues: { answer: "" },
    validateOnBlur: false,
    onSubmit: checkAnswer,
  });

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      icon="people"
      tone="info"
      title="Ask a parent or guardian"
      footer={<Button label="Continue" onPress={form.submitForm} />}
    >
      <Card style={styles.challenge}>
        <Text aria-live="polite" variant="section" align="center">
          {spellThreeDigitNumber(challenge)}
        </Text>
      </Card>
      <FormikProvider value={form}>
        <FormField
          name="answer"
          label="Type this number in digits"
          inputMode="numeric"
          autoComplete="off"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <IconLine icon="shield-checkmark" tone="info">
        Stay safe online: keep an adult nearby during video lessons, and never share your address,
        school or phone number.
      </IconLine>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  challenge: { paddingVertical: spacing.lg },
});
