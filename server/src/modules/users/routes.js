import {
  BEARER_SECURITY,
  createObjectSchema,
  createTextSchema,
  ERROR_RESPONSES,
} from "../../http/schemas.js";
import { getProfile, updateProfile } from "./profile.js";

const OPTIONAL_TEXT = { type: ["string", "null"] };

const PROFILE_SCHEMA = {
  $id: "Profile",
  ...createObjectSchema({
    id: { type: "string" },
    authSubject: { type: "string" },
    displayName: { type: "string" },
    birthYear: { type: "integer" },
    role: { enum: ["learner", "teacher"] },
    isUnder16: { type: "boolean" },
    email: OPTIONAL_TEXT,
    username: OPTIONAL_TEXT,
    parentEmail: OPTIONAL_TEXT,
    pendingBirthYear: { type: ["integer", "null"], description: "Awaits a parent's confirmation" },
    createdAt: { type: "string", format: "date-time" },
  }),
};

const response = { 200: { $ref: "Profile#" }, ...ERROR_RESPONSES };

const GET_PROFILE_SCHEMA = {
  operationId: "getProfile",
  summary: "The signed-in user's profile",
  security: BEARER_SECURITY,
  response,
};

const UPDATE_PROFILE_SCHEMA = {
  operationId: "updateProfile",
  summary: "Changes the profile. An under-16's earlier birth year waits for the parent.",
  security: BEARER_SECURITY,
  body: {
    type: "object",
    properties: {
      displayName: {
        ...createTextSchema({ maxLength: 200 }),
        description: "1 to 40 characters after trimming",
      },
      birthYear: { type: "integer" },
    },
    additionalProperties: false,
  },
  response,
};

export default async function registerProfileRoutes(app) {
  app.addSchema(PROFILE_SCHEMA);

  app.get("/me", { schema: GET_PROFILE_SCHEMA }, (request) => getProfile(app, request.user.id));

  app.patch("/me", { schema: UPDATE_PROFILE_SCHEMA }, async (request) => {
    await updateProfile(app, request.user.id, request.body);
    return getProfile(app, request.user.id);
  });
}
