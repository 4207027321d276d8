import { useState } from 'react';

/** Returns the width of a View, 0 before its first layout, and the `onLayout` handler to give it. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent }) {
    // A hidden tab reports a width of 0; the last width is still the best one to draw with.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return [width, handleLayout];
}
