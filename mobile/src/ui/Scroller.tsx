import { SPACE } from '@wagelight/theme/metrics';
import { createContext, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface Scrolling {
  /** Scrolls just far enough to show the part, or to fill the view with one that is taller. */
  reveal: (part: View | null) => void;
  /** Reveals it now and whenever the keyboard takes room, until it is given null. */
  follow: (part: View | null) => void;
}

export const ScrollingContext = createContext<Scrolling | null>(null);

export function Scroller({
  children,
  contentStyle,
}: {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const followed = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });

  const scrolling = useMemo((): Scrolling => {
    const reveal = (part: View | null): void => {
      if (!content.current || view.current.height === 0) return;
      part?.measureLayout(content.current, (_left, top, _width, height) => {
        const ends = [top, top + height + SPACE.xs - view.current.height];
        const y = Math.min(Math.max(view.current.top, Math.min(...ends)), Math.max(...ends));
        if (y !== view.current.top) scroller.current?.scrollTo({ y, animated: false });
      });
    };
    return {
      reveal,
      follow(part) {
        followed.current = part;
        reveal(part);
      },
    };
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.grow}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        view.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        scrolling.reveal(followed.current);
      }}
    >
      <View ref={content} style={contentStyle}>
        <ScrollingContext value={scrolling}>{children}</ScrollingContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
