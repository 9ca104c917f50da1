import { useRef } from "react";
import { spacing } from "../theme";

// Leaves room for the error message below an input.
const MAX_BOTTOM_MARGIN = spacing.xxl;

function scrollToInput(scrollView, input) {
  const viewportRect = scrollView.getBoundingClientRect();
  const inputRect = input.getBoundingClientRect();
  const spareHeight = Math.max(0, viewportRect.height - inputRect.height);
  const margin = Math.min(spareHeight, MAX_BOTTOM_MARGIN);
  const overflow = inputRect.bottom + margin - viewportRect.bottom;
  if (overflow > 0)
    scrollView.scrollTo({
      y: scrollView.scrollTop + overflow,
      animated: false,
    });
}

/**
 * Returns the props of a ScrollView that keeps its focused input visible while the keyboard shrinks
 * it. iOS scrolls to an input only at the moment of focus, before the keyboard has opened.
 */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef(null);
  const inputRef = useRef(null);

  return {
    ref: scrollViewRef,
    onFocus(event) {
      inputRef.current = event.target;
    },
    onBlur(event) {
      if (inputRef.current === event.target) inputRef.current = null;
    },
    onLayout() {
      if (scrollViewRef.current && inputRef.current?.isConnected)
        scrollToInput(scrollViewRef.current, inputRef.current);
    },
  };
}
