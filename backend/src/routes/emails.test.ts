import assert from "node:assert/strict";
import { test } from "node:test";
import { signInSchema } from "@island/shared";
import fc from "fast-check";
import { z } from "zod";
import { storedEmail } from "../services/emails";
import { onEachDatabase } from "../testing/databases";
import { PASSWORD } from "../testing/samples";
import { serverForSuite } from "../testing/testServer";

onEachDatabase("emails", (database) => {
  const server = serverForSuite(database);
  const trySignUp = (email) => server.anyone.post("/auth/signup", { email, password: PASSWORD });

  test("every spelling of an address is one account", async () => {
    for (const [first, ...others] of [
      ["josé@example.org", "JOSE\u0301@Example.org", " \u200ejosé＠ｅｘａｍｐｌｅ．org\u00a0"],
      ["post@bücher.example", "post@XN--BCHER-KVA.example", "post@BU\u0308CHER.example"],
      ["почта@xn--e1afmkfd.xn--p1ai", "Почта@Пример.РФ", "почта@пример.xn--p1ai"],
      ["用户@例子.中国", "用户@例子。中国", "用户@xn--fsqu00a.xn--fiqs8s"],
      ["o'neil+games@example.org", "O\u2019Neil+games@example.org"],
    ]) {
      const { ownerId } = (await server.anyone.signUp(first)).session;
      for (const spelling of others) {
        assert.equal((await server.anyone.signIn(spelling)).session.ownerId, ownerId, spelling);
        assert.equal((await trySignUp(spelling)).status, 409, spelling);
      }
    }
    for (const another of ["jose@example.org", "post@bucher.example"]) await server.anyone.signUp(another);
  });

  test("a mistyped address is refused by its mistake", async () => {
    for (const [email, cause] of [
      ["carl@gmail", /"gmail" lacks its ending/],
      ["carl@gmail.c", /lacks its ending/],
      ["carl@gmail.", /dot or a dash/],
      ["carl@gmail..com", /dot or a dash/],
      ["carl@gmail,com", /Check the ","/],
      ["carl @gmail.com", /no spaces/],
      ["carl@@gmail.com", /only one @/],
      ["carl.gmail.com", /such as name@example.com/],
      ["carl@\u0301gmail.com", /cannot be a domain/],
      [`${"c".repeat(250)}@gmail.com`, /too long/],
    ]) {
      const { status, body } = await trySignUp(email);
      assert.equal(status, 400, email);
      assert.match(body.error.message, cause);
    }
  });
});

test("any address that release 1.0.0 took is still looked up as it was stored", () => {
  const taken = fc.stringMatching(z.regexes.html5Email).filter((email) => email.length <= 254);
  fc.assert(
    fc.property(taken, (email) => {
      assert.equal(storedEmail(signInSchema.parse({ email, password: PASSWORD }).email), email.toLowerCase());
    }),
    { seed: 7, numRuns: 500, examples: [["a@0x7f.1"], ["a@123"], ["a@xn--a.com"], ["..@a"]] },
  );
});
