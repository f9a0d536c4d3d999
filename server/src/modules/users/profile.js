import { ApiError } from "../../http/ApiError.js";
import { sendBirthYearMail } from "../auth/accountMail.js";
import { deleteEmailTokens, findPendingBirthYear } from "../auth/emailTokens.js";
import { isUnder16 } from "./age.js";
import { parseBirthYear, parseDisplayName, parseFields } from "./fields.js";
import { findUserById, updateUser } from "./repository.js";

export async function getProfile(app, userId) {
  const now = app.clock.getNow();
  const { passwordHash, ...user } = await findUserById(app.pool, userId);
  return {
    ...user,
    isUnder16: isUnder16(user.birthYear, now),
    pendingBirthYear: await findPendingBirthYear(app.pool, userId, now),
  };
}

/** Applies `changes`, except that a birth year that ends under-16 status is sent to the parent. */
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
  const user = await findUserById(app.pool, userId);
  const needsParent = birthYear && isUnder16(user.birthYear, now) && !isUnder16(birthYear, now);
  if (needsParent) {
    await sendBirthYearMail(app, user, birthYear).catch(async (error) => {
      if (error.code === "mail_unavailable")
        await deleteEmailTokens(app.pool, userId, "birth_year");
      throw error;
    });
  } else if (birthYear) {
    await deleteEmailTokens(app.pool, userId, "birth_year");
  }
  await updateUser(app.pool, userId, { displayName, birthYear: needsParent ? null : birthYear });
}
