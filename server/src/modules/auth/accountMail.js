// Messages name an account by its login only. Display names are free text, so they stay out.
import { ApiError } from "../../http/ApiError.js";
import { enforceRateLimit } from "../../rateLimits/counters.js";
import { RATE_LIMITS } from "../../rateLimits/limits.js";
import { createEmailLink, deleteEmailTokens } from "./emailTokens.js";

/** Calls `createParagraphs` only within the recipient's rate limit, since it stores tokens. */
async function sendAccountMail(app, { to, subject, createParagraphs }) {
  await enforceRateLimit(app, RATE_LIMITS.mailsPerRecipient, to);
  const text = (await createParagraphs()).join("\n\n");
  try {
    await app.mailer.sendMail({ to, subject, text });
  } catch (error) {
    app.log.error({ err: error }, "account e-mail failed");
    throw new ApiError(503, "mail_unavailable", "The e-mail could not be sent; retry shortly");
  }
}

/** Sends one message with a link for each of `users`, who share one contact address. */
export function sendPasswordResetMail(app, users) {
  async function describeLink(user) {
    const link = await createEmailLink(app, { userId: user.id, purpose: "password_reset" });
    return `Choose a new password for ${user.login}:\n${link}`;
  }

  return sendAccountMail(app, {
    to: users[0].contactEmail,
    subject: "Reset your Yanzhu password",
    createParagraphs: async () => [
      ...(await Promise.all(users.map(describeLink))),
      "A link works once, for one hour. If you did not ask for this, you can ignore this e-mail.",
    ],
  });
}

export function sendParentalConsentMail(app, user) {
  return sendAccountMail(app, {
    to: user.contactEmail,
    subject: "Your child would like a Yanzhu account",
    createParagraphs: async () => [
      `Your child has asked for an account named ${user.login} on Yanzhu, an app for learning the guzheng.`,
      "See what the account stores, and approve it, here:\n" +
        (await createEmailLink(app, { userId: user.id, purpose: "parental_consent" })),
      "If you do nothing, the account stays locked and is deleted after 7 days.",
    ],
  });
}

/** Replaces any earlier request, so that a parent can only confirm the latest `birthYear`. */
export function sendBirthYearMail(app, user, birthYear) {
  return sendAccountMail(app, {
    to: user.contactEmail,
    subject: "Confirm a new birth year on Yanzhu",
    async createParagraphs() {
      await deleteEmailTokens(app.pool, user.id, "birth_year");
      const link = await createEmailLink(app, {
        userId: user.id,
        purpose: "birth_year",
        birthYear,
      });
      return [
        `The account ${user.login} has asked to change its birth year from ${user.birthYear} to ${birthYear}. Only under-16s need a parent to book and pay for lessons, so we ask you before their age goes up.`,
        `If ${birthYear} is right, confirm it within 7 days:\n${link}`,
        "If you do nothing, the birth year stays as it is.",
      ];
    },
  });
}
