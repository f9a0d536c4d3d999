import { readFile } from "node:fs/promises";

const FONT_PACKAGE = "@expo-google-fonts/nunito";

const ASSETS = [
  ["pages.css", "text/css", "../../pages/assets/pages.css"],
  ["pages.js", "text/javascript", "../../pages/assets/pages.js"],
  ["icon.svg", "image/svg+xml", "../../pages/assets/icon.svg"],
  ["nunito-600.ttf", "font/ttf", `${FONT_PACKAGE}/600SemiBold/Nunito_600SemiBold.ttf`],
  ["nunito-900.ttf", "font/ttf", `${FONT_PACKAGE}/900Black/Nunito_900Black.ttf`],
];

/** Serves the files that the HTML pages link to. */
export default async function registerAssetRoutes(app) {
  for (const [fileName, contentType, specifier] of ASSETS) {
    const data = await readFile(new URL(import.meta.resolve(specifier)));
    app.get(`/assets/${fileName}`, { schema: { hide: true } }, (request, reply) =>
      reply.type(contentType).header("cache-control", "public, max-age=3600").send(data),
    );
  }
}
