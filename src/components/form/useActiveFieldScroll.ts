import { createContext, useCallback, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { spacing } from '../../theme';

/** Makes `field` the active field of the enclosing `FormScreen`. Does nothing outside one. */
export const ActivateFieldContext = createContext<(field: View | null) => void>(() => {});

/**
 * Keeps the whole active field in view when the keyboard opens or an error appears. The platforms
 * scroll at most the input itself into view, which leaves its error behind the footer.
 */
export function useActiveFieldScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeFieldRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const scrollToActiveField = useCallback(() => {
    if (!contentRef.current) return;
    activeFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      if (viewport.height === 0) return;
      const minOffset = top + height + spacing.gutter - viewport.height;
      const y = Math.min(top, Math.max(minOffset, viewport.top));
      if (y !== viewport.top) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  const activateField = useCallback(
    (field: View | null) => {
      activeFieldRef.current = field;
      scrollToActiveField();
    },
    [scrollToActiveField],
  );

  const scrollHandlers: ScrollViewProps = {
    scrollEventThrottle: 16,
    onContentSizeChange: scrollToActiveField,
    // Otherwise a later change in another field would scroll back to this one.
    onScrollBeginDrag: () => activateField(null),
    onScroll({ nativeEvent: { contentOffset } }) {
      viewportRef.current.top = contentOffset.y;
    },
    onLayout({ nativeEvent: { layout } }) {
      const hasShrunk = layout.height < viewportRef.current.height;
      viewportRef.current.height = layout.height;
      if (hasShrunk) scrollToActiveField();
    },
  };

  return { scrollViewRef, contentRef, scrollHandlers, activateField };
}
