import * as Clipboard from "expo-clipboard";
import { Share } from "react-native";

export const textSharing = {
  copyText: (text) => Clipboard.setStringAsync(text),

  /** `title` becomes the subject in email apps. */
  shareText: ({ title, text }) =>
    Share.share({ title, message: text }, { subject: title }),
};
