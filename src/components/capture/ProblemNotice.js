import { describeCaptureError } from "../../domain/captureStatus";
import { useApp } from "../../hooks/useApp";
import { Notice } from "../common/Notice";

const PERMISSION_PROBLEMS = {
  camera_denied: {
    icon: "camera-off",
    message:
      "Quadrille needs camera access to scan a page. You can still type or pick a photo.",
  },
  speech_denied: {
    icon: "mic-off",
    message:
      "Quadrille needs microphone and speech access to take dictation. You can still type.",
  },
};

const DEVICE_PROBLEMS = {
  photo_unavailable: {
    icon: "image",
    message: "Couldn’t open that photo. Try another one, or type your list.",
  },
  speech_unavailable: {
    icon: "mic-off",
    message:
      "Dictation isn’t available right now. Try the microphone on your keyboard, or type.",
  },
};

/** Says why the draft cannot be sorted or an input cannot start. */
export function ProblemNotice({ problem }) {
  const { services } = useApp();
  if (problem in PERMISSION_PROBLEMS) {
    return (
      <Notice
        tone="warning"
        actionLabel="Settings"
        onPress={() => services.openSystemSettings()}
        {...PERMISSION_PROBLEMS[problem]}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      message={describeCaptureError(problem).message}
      {...DEVICE_PROBLEMS[problem]}
    />
  );
}
