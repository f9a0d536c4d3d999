import { runInTransaction } from "../../database/pool.js";
import { ApiError } from "../../http/ApiError.js";
import {
  BEARER_SECURITY,
  createObjectSchema,
  createTextSchema,
  ERROR_RESPONSES,
  UUID_SCHEMA,
} from "../../http/schemas.js";
import { createFormOptions, createPageOptions, registerPageSupport } from "../../pages/support.js";
import { RATE_LIMITS } from "../../rateLimits/limits.js";
import { verifyCredentials } from "../auth/passwords.js";
import { closeAccountBookings, previewAccountClosure } from "../bookings/accountClosure.js";
import { filterDeletedUserIds, insertDeletionNotice } from "./deletionNotices.js";
import { getAuthenticatedUser } from "./profile.js";
import { deleteUser } from "./repository.js";

const PREVIEW_SCHEMA = {
  operationId: "previewAccountDeletion",
  summary: "The bookings that deleting the account would cancel",
  security: BEARER_SECURITY,
  response: {
    200: createObjectSchema({
      upcomingBookings: {
        type: "array",
        items: createObjectSchema({
          id: { type: "string" },
          startAt: { type: "string", format: "date-time" },
          priceMinor: { type: "integer" },
          currency: { type: "string" },
          currencyDigits: { type: "integer" },
          isRefunded: { type: "boolean" },
        }),
      },
    }),
    ...ERROR_RESPONSES,
  },
};

const DELETE_SCHEMA = {
  operationId: "deleteAccount",
  summary: "Deletes the profile, records and tokens, and anonymises bookings",
  security: BEARER_SECURITY,
  body: createObjectSchema({ password: createTextSchema({ maxLength: 1000 }) }),
  response: { 204: { type: "null", description: "Deleted" }, ...ERROR_RESPONSES },
};

const FIND_DELETED_SCHEMA = {
  operationId: "findDeletedAccounts",
  summary: "The `userIds` whose accounts were deleted, so that a device can erase their records",
  body: createObjectSchema({ userIds: { type: "array", maxItems: 1000, items: UUID_SCHEMA } }),
  response: {
    200: createObjectSchema({ deletedUserIds: { type: "array", items: { type: "string" } } }),
    ...ERROR_RESPONSES,
  },
};

function deleteAccount(app, user) {
  return runInTransaction(app.pool, async (client) => {
    await closeAccountBookings(app, client, user);
    await insertDeletionNotice(client, user.id, app.clock.getNow());
    await deleteUser(client, user.id);
  });
}

/** The page deletes an account without the app, as the app stores require. */
async function registerDeletionPage(app) {
  await registerPageSupport(app);

  app.get("/delete-account", createPageOptions(), (request, reply) =>
    reply.renderPage("deleteAccount"),
  );

  app.post(
    "/delete-account",
    createFormOptions(app, { fieldNames: ["email", "password"] }),
    async (request, reply) => {
      const { email, password } = request.body;
      const user = await verifyCredentials(app, { login: email, password });
      if (!user) return reply.code(401).renderPage("deleteAccount", { hasWrongCredentials: true });
      await deleteAccount(app, user);
      return reply.renderPage("notice", {
        title: "Account deleted",
        text: `We've deleted ${user.login}. Each phone that used it will erase its copy the next time the app connects.`,
      });
    },
  );
}

export default async function registerDeletionRoutes(app) {
  app.get("/me/deletion-preview", { schema: PREVIEW_SCHEMA }, (request) =>
    previewAccountClosure(app, request.user),
  );

  app.delete("/me", { schema: DELETE_SCHEMA }, async (request, reply) => {
    const { login } = await getAuthenticatedUser(app, request.user.id);
    const user = await verifyCredentials(app, { login, password: request.body.password });
    if (!user) throw new ApiError(403, "wrong_password", "password does not match the account");
    await deleteAccount(app, user);
    return reply.code(204).send();
  });

  app.post(
    "/auth/deleted-accounts",
    { config: { rateLimit: RATE_LIMITS.tokenRequestsPerAddress }, schema: FIND_DELETED_SCHEMA },
    async (request) => ({
      deletedUserIds: await filterDeletedUserIds(app.pool, request.body.userIds),
    }),
  );

  await app.register(registerDeletionPage);
}
