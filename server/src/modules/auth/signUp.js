import { isUnder16 } from "../users/age.js";
import {
  parseDisplayName,
  parseEmail,
  parseFields,
  parsePassword,
  parseUsername,
} from "../users/fields.js";
import { deleteUser, insertUser } from "../users/repository.js";
import { sendParentalConsentMail } from "./accountMail.js";
import { hashPassword } from "./passwords.js";

const COMMON_FIELDS = { displayName: parseDisplayName, password: parsePassword };
const ADULT_FIELDS = { ...COMMON_FIELDS, email: parseEmail };
const CHILD_FIELDS = { ...COMMON_FIELDS, username: parseUsername, parentEmail: parseEmail };

const LOGIN_TAKEN_ERRORS = {
  email: "This e-mail address already has an account. Sign in, or reset its password.",
  username: "That username is taken. Try another.",
};

const MAIL_ERRORS = {
  mail_unavailable: "We couldn't e-mail this address. Check it, or try again in a moment.",
  rate_limited: "We've sent several e-mails to this address. Try again in an hour.",
};

/**
 * Creates a learner's account from the sign-up form. Returns `{ user }`, or `{ errors }` by field
 * name, with a `statusCode` when the parent's e-mail failed.
 * A child's account stays locked until the parent confirms.
 */
export async function signUp(app, { birthYear, form }) {
  const now = app.clock.getNow();
  const isChild = isUnder16(birthYear, now);
  const { values, errors } = parseFields(isChild ? CHILD_FIELDS : ADULT_FIELDS, form);
  if (errors) return { errors };

  const passwordHash = await hashPassword(values.password);
  const account = { ...values, passwordHash, birthYear, isAwaitingParent: isChild };
  const user = await insertUser(app.pool, account, now);
  if (!user) {
    const fieldName = isChild ? "username" : "email";
    return { errors: { [fieldName]: LOGIN_TAKEN_ERRORS[fieldName] } };
  }

  if (isChild) {
    try {
      await sendParentalConsentMail(app, user);
    } catch (error) {
      // Frees the username, so that the same form can be sent again.
      await deleteUser(app.pool, user.id);
      if (!MAIL_ERRORS[error.code]) throw error;
      return { errors: { parentEmail: MAIL_ERRORS[error.code] }, statusCode: error.statusCode };
    }
  }
  return { user };
}
