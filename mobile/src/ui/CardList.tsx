import type { ComponentPropsWithRef, ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CONTENT_STYLE } from './Body';

function Space(): ReactElement {
  return <View style={styles.above} />;
}

/** A long list, spaced like any other screen, that draws only the rows near the view. */
export function CardList<Item>(props: ComponentPropsWithRef<typeof FlatList<Item>>): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Space}
      ListHeaderComponentStyle={styles.below}
      ListFooterComponentStyle={styles.above}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A gap belongs to no row, so a list scrolled to one loses its place and draws the wrong rows.
  content: { ...CONTENT_STYLE, gap: 0 },
  above: { paddingTop: CONTENT_STYLE.gap },
  below: { paddingBottom: CONTENT_STYLE.gap },
});
