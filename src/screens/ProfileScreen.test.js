import { fireEvent, screen } from "expo-router/testing-library";
import { createUser } from "@test/fixtures/accounts";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { ProfileScreen } from "./ProfileScreen";

async function renderProfile(user = createUser()) {
  const { server } = (await renderScreen(ProfileScreen, { user })).services;
  server.setRoute("PATCH /me", ({ body }) => ({ ...user, ...body }));
  return server;
}

async function saveField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await advanceTime();
}

test.each([
  ["Display name", " Mei Lin ", { displayName: "Mei Lin" }],
  ["Birth year", "１９８５ ", { displayName: "Mei", birthYear: 1985 }],
])("saves %s typed as %j", async (label, text, expectedBody) => {
  const server = await renderProfile();

  await saveField(label, text);

  expect(server.getRequests("PATCH /me")[0].body).toEqual(expectedBody);
  expect(screen.getByText("Profile saved")).toBeOnTheScreen();
});

test.each([
  ["Display name", "  ", /1 to 40 characters/],
  ["Display name", "a".repeat(41), /1 to 40 characters/],
  ["Birth year", "85", /Enter a year from 1900/],
])("refuses %s typed as %j", async (label, text, expectedError) => {
  const server = await renderProfile();

  await saveField(label, text);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(server.getRequests("PATCH /me")).toEqual([]);
});

test("keeps the typed name when the save fails", async () => {
  const server = await renderProfile();
  server.isReachable = false;

  await saveField("Display name", "Mei Lin");

  expect(screen.getByText(/can’t reach Yanzhu/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Display name")).toHaveDisplayValue("Mei Lin");
});

test("tells a child that the new birth year awaits the parent", async () => {
  const child = createUser({ birthYear: 2017, isUnder16: true, parentEmail: "parent@example.com" });
  const server = await renderProfile(child);
  server.setRoute("PATCH /me", () => ({ ...child, pendingBirthYear: 2000 }));

  await saveField("Birth year", "2000");

  expect(screen.getByText(/changes to 2000 once .* parent@example.com/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Birth year")).toHaveDisplayValue("2017");
});
