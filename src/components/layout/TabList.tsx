import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../theme/tokens';
import { Screen } from './Screen';

/** The tab bar, and the row of the timer and the plus button, with the gaps around them. */
const FLOATING_CONTROLS_HEIGHT = SIZES.tabBar + SIZES.addButton + 3 * SPACING.md;

/** A whole tab screen: one virtualized list whose end clears the floating controls. */
export function TabList<Item>(listProps: FlatListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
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
          { paddingBottom: insets.bottom + FLOATING_CONTROLS_HEIGHT },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page },
});
