import { createCursorDecoder, createPage } from "../../http/paging.js";
import { assertApproved, createProfileView } from "./profiles.js";
import { findProfile, listOfferedSpecialities, listProfiles } from "./repository.js";
import * as schemas from "./schemas.js";
import { SPECIALITIES } from "./specialities.js";

const decodeCursor = createCursorDecoder([{ type: "integer", minimum: 0, maximum: 2 ** 31 - 1 }]);

/** Returns the listed spelling of `text`, whatever its case and surrounding spaces. */
function resolveSpeciality(text = "") {
  const name = text.normalize("NFKC").trim().toLowerCase();
  if (!name) return null;
  return SPECIALITIES.find((speciality) => speciality.toLowerCase() === name) ?? name;
}

export default async function registerTeacherRoutes(app) {
  app.addSchema(schemas.TEACHER_SCHEMA);

  app.get("/teachers", { schema: schemas.LIST_TEACHERS_SCHEMA }, async ({ query }) => {
    const profiles = await listProfiles(app.pool, {
      now: app.clock.getNow(),
      status: "approved",
      speciality: resolveSpeciality(query.speciality),
      afterListOrder: query.cursor && decodeCursor(query.cursor)[0],
      rowCount: query.limit + 1,
    });
    return createPage(profiles.map(createProfileView), query.limit, (row) => [row.listOrder]);
  });

  app.get("/teachers/:id", { schema: schemas.GET_TEACHER_SCHEMA }, async ({ params }) => {
    const profile = await findProfile(app.pool, params.id, app.clock.getNow());
    assertApproved(profile);
    return createProfileView(profile);
  });

  app.get("/specialities", { schema: schemas.LIST_SPECIALITIES_SCHEMA }, async () => {
    const offeredNames = await listOfferedSpecialities(app.pool);
    return { items: SPECIALITIES.filter((name) => offeredNames.includes(name)), nextCursor: null };
  });
}
