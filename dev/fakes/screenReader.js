export const disabledScreenReader = {
  checkIsEnabled: async () => false,
  focusView() {},
};
