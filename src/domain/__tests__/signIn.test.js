import { describeSignInError, extractCode, validateEmail } from "../signIn";

test.each(["ada@example.com", " Ada+tasks@mail.example.com "])(
  "accepts the email address %p",
  (email) => {
    expect(validateEmail(email)).toBeUndefined();
  },
);

test.each(["", "ada", "ada@example", "ada lovelace@example.com"])(
  "rejects the email address %p",
  (email) => {
    expect(validateEmail(email)).toMatch(/email address/);
  },
);

test.each([
  ["012", "012"],
  ["012 345", "012345"],
  ["012-345\n", "012345"],
  ["0123456", "012345"],
  ["０１２３４５", "012345"],
  ["٠١٢۳۴۵", "012345"],
  ["At 09:15: 012345 is your code for 10 minutes", "012345"],
  ["code", ""],
])("extracts the digits of the code from %p", (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});

test.each([
  [20, "1 minute"],
  [3500, "59 minutes"],
  [86_000, "24 hours"],
])(
  "describes a limit that ends in %i seconds as %s",
  (retryAfterSeconds, expectedDelay) => {
    expect(
      describeSignInError({ code: "rate_limited", retryAfterSeconds }),
    ).toContain(`Try again in ${expectedDelay}.`);
  },
);
