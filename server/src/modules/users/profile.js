import { ApiError } from "../../http/ApiError.js";
import { sendBirthYearMail } from "../auth/accountMail.js";
import { deleteEmailTokens, findPendingBirthYear } from "../auth/emailTokens.js";
import { isUnder16 } from "./age.js";
import { parseBirthYear, parseDisplayName, parseFields } from "./fields.js";
import { findUserById, updateUser } from "./repository.js";

/** Throws a 401 when the account was deleted after the request was authenticated. */
export async function getAuthenticatedUser(app, userId) {
  const user = await findUserById(app.pool, userId);
  if (!user) throw new ApiError(401, "unauthenticated", "The account no longer exists");
  return user;
}

export async function getProfile(app, userId) {
  const now = app.clock.getNow();
  const { passwordHash, ...user } = await getAuthenticatedUser(app, userId);
  return {
    ...user,
    isUnder16: isUnder16(user.birthYear, now),
    pendingBirthYear: await findPendingBirthYear(app.pool, userId, now),
  };
}

/**
 * Applies `changes`, except that an under-16's earlier birth year is sent to the parent. Any earlier
 * year needs this: one just inside the limit would end under-16 status at the next new year.
 */
export async function updateProfile(app, userId, changes) {
  const now = app.clock.getNow();
  const { values, errors } = parseFields(
    { displayName: parseDisplayName, birthYear: (value) => parseBirthYear(value, now) },
    changes,
  );
  if (errors) {
    const problems = Object.entries(errors).map(([name, message]) => `${name}: ${message}`);
    throw new ApiError(400, "invalid_request", problems.join(" "));
  }

  const { displayName, birthYear } = values;
  const user = await getAuthenticatedUser(app, userId);
  const needsParent = isUnder16(user.birthYear, now) && birthYear < user.birthYear;
  if (needsParent) {
    await sendBirthYearMail(app, user, birthYear).catch(async (error) => {
      if (error.code === "mail_unavailable") {
        await deleteEmailTokens(app.pool, userId, "birth_year");
      }
      throw error;
    });
  } else if (birthYear) {
    await deleteEmailTokens(app.pool, userId, "birth_year");
  }
  await updateUser(app.pool, userId, { displayName, birthYear: needsParent ? null : birthYear });
}
