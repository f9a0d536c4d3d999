export const getButton = (page, name) => page.getByRole("button", { name, exact: true });
