export async function captureScreens({ createDevice }) {
  const { page, context, openApp, captureScreen } = await createDevice();
  await openApp("/no-such-page");
  await page.getByText("We can’t find that page").waitFor();
  await captureScreen("not-found");

  // A list item without its fields causes a render error.
  await context.route(/\/scores$/, (route) =>
    route.fulfill({ json: { items: [null], nextCursor: null } }),
  );
  await openApp("/");
  await page.getByText("Something went wrong").waitFor();
  await captureScreen("recovery");
}
