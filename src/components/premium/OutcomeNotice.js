import { Notice } from "../common/Notice";

const NOTICES = {
  cancelled: {
    icon: "info",
    message: "Purchase cancelled. You weren’t charged.",
  },
  refused: {
    tone: "danger",
    icon: "alert-circle",
    message:
      "The payment was declined. Check your payment method and try again.",
  },
  timeout: {
    tone: "warning",
    icon: "clock",
    message:
      "The store didn’t answer. Try again, or use Restore purchases if you were charged.",
  },
  sold_out: {
    tone: "warning",
    icon: "alert-circle",
    message: "The last lifetime pass has just gone. You weren’t charged.",
  },
  nothing_to_restore: {
    icon: "info",
    message:
      "Nothing to restore. This store account has no active Premium purchase.",
  },
  not_connected: { icon: "info", message: "Premium isn’t on sale yet." },
};

/** Explains an `outcome` of a purchase or restore that did not grant Premium. */
export function OutcomeNotice({ outcome }) {
  return outcome in NOTICES ? <Notice {...NOTICES[outcome]} /> : null;
}
