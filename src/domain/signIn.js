import { formatCount } from "./text";

export const CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const STANDALONE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);
// Each of these blocks starts at a multiple of 16.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

const ERROR_MESSAGES = {
  invalid_request:
    "That doesn’t look like an email address. Check it for typos.",
  wrong_code: "That code isn’t right. Check the latest email and try again.",
  code_expired: "That code has expired. Ask for a new one.",
  too_many_attempts: "Too many wrong tries. Ask for a new code.",
  mail_unavailable:
    "We couldn’t send the email. Check the address, or try again in a few minutes.",
  offline: "You’re offline. Connect to the internet and try again.",
  unreachable: "Can’t reach the server. Check your connection and try again.",
  timeout: "The server took too long to answer. Try again.",
};

const LIMIT_MESSAGES = {
  rate_limited: "You’ve asked for too many codes.",
  sign_in_locked: "Too many wrong codes for this address.",
};

/** Returns the message that says what is wrong with `email`, or undefined. */
export function validateEmail(email) {
  if (email.trim() === "") return "Enter your email address.";
  return EMAIL_PATTERN.test(email.trim())
    ? undefined
    : ERROR_MESSAGES.invalid_request;
}

/** Returns the code, or its first digits, in typed or pasted `text` such as a whole email. */
export function extractCode(text) {
  const asciiText = text
    .normalize("NFKC")
    .replace(ARABIC_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16);
  return (
    asciiText.match(STANDALONE_CODE_PATTERN)?.[0] ??
    asciiText.replace(/\D/g, "").slice(0, CODE_LENGTH)
  );
}

function formatDelay(seconds) {
  const minutes = Math.ceil(seconds / 60);
  return minutes > 60
    ? formatCount(Math.ceil(minutes / 60), "hour")
    : formatCount(minutes, "minute");
}

export function describeSignInError({ code, retryAfterSeconds = 60 }) {
  if (code in LIMIT_MESSAGES)
    return `${LIMIT_MESSAGES[code]} Try again in ${formatDelay(retryAfterSeconds)}.`;
  return (
    ERROR_MESSAGES[code] ??
    "Something went wrong while signing in. Try again in a moment."
  );
}
