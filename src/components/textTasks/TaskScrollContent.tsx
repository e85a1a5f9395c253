import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { ScrollContent } from '../../design';
import type { TextTaskState } from '../../state';
import { useFollowBottom } from '../app/useFollowBottom';

interface TaskScrollContentProps {
  status: TextTaskState['status'];
  /** Ends with the task's result. */
  children: ReactNode;
}

/** Keeps a result in view while it is written, since a small screen has no room under the input. */
export function TaskScrollContent({ status, children }: TaskScrollContentProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollToEnd = useCallback(() => scrollRef.current?.scrollToEnd({ animated: false }), []);
  const { handleScroll, handleResize, startFollowing } = useFollowBottom(scrollToEnd);
  const laidOutStatus = useRef(status);

  useEffect(() => {
    if (status === 'running') startFollowing();
  }, [status, startFollowing]);

  // The end of a task adds its controls or a notice. Later changes come from typing.
  function handleContentSizeChange(): void {
    const hasJustEnded = status !== 'idle' && status !== laidOutStatus.current;
    if (status === 'running' || hasJustEnded) handleResize();
    laidOutStatus.current = status;
  }

  return (
    <ScrollContent
      ref={scrollRef}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={handleContentSizeChange}
    >
      {children}
    </ScrollContent>
  );
}
