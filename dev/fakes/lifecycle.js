import { createEmitter } from "./createEmitter";

export function createFakeLifecycle() {
  const [foreground, background, backButton] = [
    createEmitter(),
    createEmitter(),
    createEmitter(),
  ];
  return {
    addForegroundListener: foreground.addListener,
    addBackgroundListener: background.addListener,
    addBackButtonHandler: backButton.addListener,
    enterForeground: foreground.emit,
    enterBackground: background.emit,
    pressBackButton: backButton.emitToLastListener,
  };
}
