import { CURRENCIES } from "../payments/currencies.js";
import { createProfileView, loadOwnTeacher, savePhoto, saveProfile } from "./profiles.js";
import { findProfile } from "./repository.js";
import * as schemas from "./schemas.js";
import { SPECIALITIES } from "./specialities.js";

const PHOTO_BODY_LIMIT_BYTES = schemas.MAX_PHOTO_BASE64_LENGTH + 1024;

export default async function registerProfileRoutes(app) {
  app.addSchema(schemas.TEACHING_PROFILE_SCHEMA);
  app.decorateRequest("teacher", null);
  // Runs before the body is read, so only teachers can send a body of a photo's size.
  app.addHook("preParsing", async (request) => {
    request.teacher = await loadOwnTeacher(app, request.user);
  });

  async function loadView(teacher) {
    const profile = await findProfile(app.pool, teacher.id, app.clock.getNow());
    const options = { specialityOptions: SPECIALITIES, currencyOptions: CURRENCIES };
    return { ...createProfileView(profile), ...options };
  }

  app.get("/teaching/profile", { schema: schemas.GET_PROFILE_SCHEMA }, ({ teacher }) =>
    loadView(teacher),
  );

  app.put("/teaching/profile", { schema: schemas.PUT_PROFILE_SCHEMA }, async (request) => {
    await saveProfile(app, request.teacher, request.body);
    return loadView(request.teacher);
  });

  const photoOptions = { schema: schemas.PUT_PHOTO_SCHEMA, bodyLimit: PHOTO_BODY_LIMIT_BYTES };
  app.put("/teaching/photo", photoOptions, async ({ teacher, body }) => {
    await savePhoto(app, teacher, Buffer.from(body.data, "base64"));
    return loadView(teacher);
  });
}
