import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../theme/tokens';
import { Screen } from './Screen';
import { useBottomPadding } from './useBottomPadding';

/** The tab bar, and the row of the timer and the plus button, with the gaps around them. */
const FLOATING_CONTROLS_HEIGHT = SIZES.tabBar + SIZES.addButton + 2 * SPACING.md;

/** A whole tab screen: one virtualized list whose end clears the floating controls. */
export function TabList<Item>(listProps: FlatListProps<Item>): ReactElement {
  const bottomPadding = useBottomPadding();
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <FlatList
        ref={listRef}
        initialNumToRender={12}
        windowSize={7}
        showsVerticalScrollIndicator={false}
        {...listProps}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomPadding + FLOATING_CONTROLS_HEIGHT },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page },
});
