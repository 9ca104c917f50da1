export function getToast(app) {
  return app.stores.toast.getState().toast;
}

export function pressUndo(app) {
  return getToast(app).action.onPress();
}
