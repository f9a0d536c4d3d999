import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { parseDisplayName, parseEmail, parseFields } from "../../src/modules/users/fields.js";
import { getProfile } from "../../src/modules/users/profile.js";
import { deleteUser } from "../../src/modules/users/repository.js";
import { createUserClient } from "../support/clients.js";
import { createTestApp } from "../support/createTestApp.js";
import { getMailLinks, submitPageForm } from "../support/pageClient.js";

const app = await createTestApp({ after });

test("saves a trimmed display name and a birth year, and ignores a role", async () => {
  const client = await createUserClient(app);

  await client.patch("/me", { displayName: " 林  美 ", birthYear: 1985, role: "teacher" });

  const { displayName, birthYear, role } = (await client.get("/me")).json();
  assert.deepEqual([displayName, birthYear, role], ["林 美", 1985, "learner"]);
});

for (const changes of [
  { displayName: " " },
  { displayName: "a".repeat(41) },
  { birthYear: 1899 },
]) {
  test(`refuses the profile change ${JSON.stringify(changes)}`, async () => {
    const response = await (await createUserClient(app)).patch("/me", changes);

    assert.equal(response.statusCode, 400);
    assert.match(response.json().message, new RegExp(`^${Object.keys(changes)[0]}`));
  });
}

test("holds a birth year that ends under-16 status for the parent", async () => {
  const child = await createUserClient(app, { birthYear: 2017 });

  const profile = (await child.patch("/me", { birthYear: 2010 })).json();

  assert.deepEqual([profile.birthYear, profile.pendingBirthYear], [2017, 2010]);
  assert.equal(profile.isUnder16, true);
});

test("holds a birth year that would end under-16 status at the next new year", async () => {
  const child = await createUserClient(app, { birthYear: 2017 });

  const profile = (await child.patch("/me", { birthYear: 2011 })).json();

  assert.deepEqual([profile.birthYear, profile.pendingBirthYear], [2017, 2011]);
});

test("applies the held birth year when the parent confirms", async () => {
  const child = await createUserClient(app, { birthYear: 2017 });
  await child.patch("/me", { birthYear: 2010 });

  await submitPageForm(app, getMailLinks(app, child.user.email)[0]);

  const profile = (await child.get("/me")).json();
  assert.deepEqual([profile.birthYear, profile.pendingBirthYear], [2010, null]);
});

test("voids the parent's link when the birth year changes again", async () => {
  const child = await createUserClient(app, { birthYear: 2017 });
  await child.patch("/me", { birthYear: 2010 });

  await child.patch("/me", { birthYear: 2018 });

  assert.equal((await app.inject(getMailLinks(app, child.user.email)[0])).statusCode, 410);
});

test("answers 401 for an account that is deleted after authentication", async () => {
  const { user } = await createUserClient(app);
  await deleteUser(app.pool, user.id);

  await assert.rejects(getProfile(app, user.id), { statusCode: 401 });
});

test("parses an e-mail address the same in any case and with surrounding spaces", () => {
  fc.assert(
    fc.property(fc.mixedCase(fc.emailAddress()), (email) => {
      assert.equal(parseEmail(` ${email}\u3000\n`), email.toLowerCase());
    }),
    { seed: 1 },
  );
});

test("returns a display name of 1 to 40 characters on one line, or an error", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 50, size: "max" }), (displayName) => {
      const { values, errors } = parseFields({ displayName: parseDisplayName }, { displayName });
      assert.ok(errors?.displayName || /^\P{Cc}{1,40}$/u.test(values.displayName));
    }),
    { seed: 1 },
  );
});
