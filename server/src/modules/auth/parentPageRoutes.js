import { runInTransaction } from "../../database/pool.js";
import {
  createFormOptions,
  createPageOptions,
  registerPageSupport,
  TOKEN_QUERY_SCHEMA,
} from "../../pages/support.js";
import { findUserById, updateUser } from "../users/repository.js";
import { consumeEmailToken, EMAIL_LINKS, getEmailToken } from "./emailTokens.js";

const CONFIRMATIONS = [
  {
    purpose: "parental_consent",
    templateName: "confirmAccount",
    getChanges: () => ({ isAwaitingParent: false }),
    describeResult: (user) => ({
      title: "Account approved",
      text: `Your child can now sign in to Yanzhu as ${user.login}.`,
    }),
  },
  {
    purpose: "birth_year",
    templateName: "confirmBirthYear",
    getChanges: ({ birthYear }) => ({ birthYear }),
    describeResult: (user) => ({
      title: "Birth year changed",
      text: `The birth year of ${user.login} is now ${user.birthYear}.`,
    }),
  },
];

/** Opening a link only shows a form, because mail scanners open links too. */
export default async function registerParentPages(app) {
  await registerPageSupport(app);
  const querystring = TOKEN_QUERY_SCHEMA;

  for (const { purpose, templateName, getChanges, describeResult } of CONFIRMATIONS) {
    const { path } = EMAIL_LINKS[purpose];

    app.get(path, createPageOptions({ querystring }), async (request, reply) => {
      const lookup = { token: request.query.token, purpose };
      const { userId, birthYear } = await getEmailToken(app.pool, lookup, app.clock.getNow());
      const user = await findUserById(app.pool, userId);
      return reply.renderPage(templateName, { user, birthYear });
    });

    app.post(path, createFormOptions(app, { querystring }), async (request, reply) => {
      const lookup = { token: request.query.token, purpose };
      const user = await runInTransaction(app.pool, async (client) => {
        const emailToken = await consumeEmailToken(client, lookup, app.clock.getNow());
        return updateUser(client, emailToken.userId, getChanges(emailToken));
      });
      return reply.renderPage("notice", describeResult(user));
    });
  }
}
