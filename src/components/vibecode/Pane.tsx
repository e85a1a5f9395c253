import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, createThemedStyles, MIN_TOUCH_SIZE, Pinned } from '../../design';

/** The frame of the preview and of the code view. */
export function Pane({
  toolbar,
  children,
}: {
  toolbar: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.pane}>
      <View style={styles.toolbar}>
        <Pinned>{toolbar}</Pinned>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    pane: { flex: 1, padding: 0, gap: 0 },
    toolbar: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
  })
);
