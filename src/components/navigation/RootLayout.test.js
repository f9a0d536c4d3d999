import "@test/realReanimated";
import { fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { createFakeServices } from "@test/createFakeServices";
import { createMemoryDatabase } from "@test/fakes/database";
import { advanceTime } from "@test/renderScreen";
import { createStore } from "@/store/createStore";
import { AppProviders } from "../AppProviders";

/** Starts the app with its real routes and layouts, as a guest without a network. */
async function startOfflineApp(initialUrl, overrides) {
  const services = await createFakeServices(overrides);
  services.network.setIsConnected(false);
  const store = createStore(services);
  const wrapper = ({ children }) => (
    <AppProviders services={services} store={store}>
      {children}
    </AppProviders>
  );
  renderRouter("src/app", { initialUrl, wrapper });
  await advanceTime();
  await advanceTime();
}

test.each([
  ["/", "No downloads yet"],
  ["/learn", "Connect to get the lessons"],
  ["/play", "Tap tempo"],
  ["/teachers", "Connect to see teachers"],
  ["/me", "Sign in to back up your practice"],
  ["/scores/jasmine-flower", "The pages aren’t downloaded"],
  ["/scores/jasmine-flower/pages", "The pages aren’t downloaded"],
  ["/practice/jasmine-flower", "The pages aren’t downloaded"],
  ["/lessons/tuo", "Connect to get the lessons"],
  ["/teachers/1", "Connect to see teachers"],
  ["/bookings/new", "Sign in to book this time."],
  ["/bookings/1", "Sign in to see this booking."],
  ["/my-lessons", "Sign in to see your lessons."],
  ["/teaching/profile", "Sign in to edit your teacher profile."],
  ["/profile", "Sign in to see your profile."],
  ["/delete-account", "Sign in to the account that you want to delete."],
  ["/favourites", "No favourites yet"],
  ["/downloads", "Downloads"],
  ["/history", "No practice yet"],
  ["/presets", "No presets yet"],
  ["/privacy", "Read the privacy policy"],
  ["/no-such-page", "We can’t find that page"],
])("a first start offline at %s shows %p", async (url, text) => {
  await startOfflineApp(url);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("unreadable storage shows the recovery screen, whose retry starts the app", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const database = await createMemoryDatabase();
  jest.spyOn(database, "queryRows").mockRejectedValueOnce(new Error("SQLITE_IOERR"));
  await startOfflineApp("/", { database });
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await advanceTime();
  await advanceTime();

  expect(screen.getByRole("tab", { name: "Scores" })).toBeOnTheScreen();
});
