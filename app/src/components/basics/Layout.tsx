import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, stylesFor } from '../../themes';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...view }: LayoutProps): ReactElement {
  return <View style={[gap && styles[gap], grow && styles.grow, style]} {...view} />;
}

export function Row({ gap = 'sm', style, ...layout }: LayoutProps): ReactElement {
  return <Column gap={gap} style={[styles.row, style]} {...layout} />;
}

/** Children in equal columns. A short last row keeps the same widths. */
export function Grid({
  columns,
  children,
}: {
  columns: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

/** For text in a Row: `grow` takes the spare room, `shrink` wraps rather than push its neighbours out. */
export const flexible = StyleSheet.create({ grow: { flex: 1 }, shrink: { flexShrink: 1 } });

const styles = StyleSheet.create({
  ...stylesFor(space, (gap) => ({ gap })),
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
