import { SPACE } from '@wagelight/theme/metrics';
import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

/** A field passes itself while it is being typed in, and null afterwards. */
export const KeepInViewContext = createContext<(field: View | null) => void>(() => {});

/** Scrolls, and keeps the field being typed in on view when the keyboard takes its room. */
export function Scroller({
  children,
  contentStyle,
}: {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const field = useRef<View>(null);
  const view = useRef({ top: 0, height: 0 });

  const keepInView = useCallback((typedIn: View | null) => {
    field.current = typedIn;
    if (!content.current) return;
    typedIn?.measureLayout(content.current, (_left, top, _width, height) => {
      const shown = view.current;
      const toShowEnd = top + height + SPACE.xs - shown.height;
      // A field that fills the view is left where it is, as iOS follows its caret.
      const y = Math.min(Math.max(shown.top, Math.min(top, toShowEnd)), Math.max(top, toShowEnd));
      if (shown.height > 0 && y !== shown.top) scroller.current?.scrollTo({ y, animated: false });
    });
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
        keepInView(field.current);
      }}
    >
      <View ref={content} style={contentStyle}>
        <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
