import { fireEvent, screen } from "expo-router/testing-library";
import { advanceTime } from "./renderScreen";

export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
