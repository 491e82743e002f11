import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';
import { SPACE } from '../../lib/theme';
import { Stack } from './Layout';
import { BODY_PROPS } from './Screen';

export type ScreenListProps<Item> = FlatListProps<Item> & {
  header?: ReactNode;
  /** The least room that a row takes, which tells how many fill the window. */
  rowHeight?: number;
  /** The least room that the screen's bars and the header take from the rows. */
  takenHeight?: number;
};

/** A screen's body as a list that draws only the rows near the window. */
export function ScreenList<Item>({
  header,
  rowHeight = 120,
  takenHeight = 0,
  ...list
}: ScreenListProps<Item>): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <FlatList
      {...BODY_PROPS}
      initialNumToRender={Math.max(
        1,
        Math.ceil((height - takenHeight) / (rowHeight + SPACE.tight)),
      )}
      maxToRenderPerBatch={4}
      windowSize={5}
      // Android closes a row's sheet when it clips the row, as it would for the keyboard.
      removeClippedSubviews={false}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={
        <Stack>
          {header}
          {/* The gap before this end mark appears only if the header shows something. */}
          <View />
        </Stack>
      }
      ListFooterComponentStyle={styles.footer}
      {...list}
    />
  );
}

function RowGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: SPACE.tight },
  footer: { marginTop: SPACE.gap },
});
