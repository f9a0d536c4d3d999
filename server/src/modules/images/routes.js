import { ApiError } from "../../http/ApiError.js";
import { createObjectSchema, ERROR_RESPONSES } from "../../http/schemas.js";
import { findImageData, IMAGE_CONTENT_TYPES } from "./repository.js";

const GET_IMAGE_SCHEMA = {
  operationId: "getImage",
  summary: "A page, cover, illustration or photo. The file name is the content's hash.",
  params: createObjectSchema({
    fileName: { type: "string", maxLength: 69, pattern: "^[0-9a-f]{64}\\.(png|jpg|webp)$" },
  }),
  response: {
    200: {
      description: "The image",
      content: { "image/*": { schema: { type: "string", format: "binary" } } },
    },
    ...ERROR_RESPONSES,
  },
};

export default async function registerImageRoutes(app) {
  app.get("/images/:fileName", { schema: GET_IMAGE_SCHEMA }, async (request, reply) => {
    const { fileName } = request.params;
    const data = await findImageData(app.pool, fileName);
    if (!data) throw new ApiError(404, "image_not_found", `No image is named ${fileName}`);
    const [hash, extension] = fileName.split(".");
    return reply
      .type(IMAGE_CONTENT_TYPES[extension])
      .header("etag", `"${hash}"`)
      .header("cache-control", "public, max-age=31536000, immutable")
      .header("cross-origin-resource-policy", "cross-origin")
      .send(data);
  });
}
