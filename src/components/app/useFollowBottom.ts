import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const BOTTOM_TOLERANCE = 24;

interface FollowBottom {
  isFollowing: boolean;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /** Call when the content or the viewport changes size. */
  handleResize(): void;
  startFollowing(): void;
}

/** Keeps a list at its end as it grows, until the user scrolls up, and again once they return. */
export function useFollowBottom(scrollToEnd: () => void): FollowBottom {
  const [isFollowing, setIsFollowing] = useState(true);
  const previousScroll = useRef({ offset: 0, contentHeight: 0 });

  const startFollowing = useCallback(() => {
    setIsFollowing(true);
    scrollToEnd();
  }, [scrollToEnd]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    // Growth also moves the end away, and shrinking content also lowers the offset.
    const hasScrolledUp =
      offset < previousScroll.current.offset &&
      contentHeight >= previousScroll.current.contentHeight;
    if (contentHeight - nativeEvent.layoutMeasurement.height - offset <= BOTTOM_TOLERANCE)
      setIsFollowing(true);
    else if (hasScrolledUp) setIsFollowing(false);
    previousScroll.current = { offset, contentHeight };
  }

  function handleResize(): void {
    if (isFollowing) scrollToEnd();
  }

  return { isFollowing, handleScroll, handleResize, startFollowing };
}
