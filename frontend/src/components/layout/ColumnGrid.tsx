import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../../constants';
import { useContainerWidth } from '../../lib';
import { HStack } from './Stacks';

interface ColumnGridProps {
  children: ReactNode;
  /** At the default text size. It scales with the user's font scale. */
  minColumnWidth: number;
  maxColumns?: number;
  gap?: keyof typeof SPACE;
}

/** Equal columns, as many as fit the container. Children stay mounted when the column count changes. */
export function ColumnGrid({
  children,
  minColumnWidth,
  maxColumns = Infinity,
  gap = 'md',
}: ColumnGridProps): ReactElement {
  const { width, ref, onLayout } = useContainerWidth();
  const { fontScale } = useWindowDimensions();
  const gapWidth = SPACE[gap];
  const fittingCount = Math.floor((width + gapWidth) / (minColumnWidth * fontScale + gapWidth));
  const columnCount = Math.max(1, Math.min(fittingCount, maxColumns));
  // `width` may have been rounded up, and one pixel too many would wrap the last column.
  const availableWidth = width - 1 - gapWidth * (columnCount - 1);
  const columnWidth = columnCount === 1 ? '100%' : availableWidth / columnCount;
  const cells = Children.toArray(children).filter(isValidElement);
  return (
    <HStack
      isWrapping
      gap={gap}
      align="stretch"
      collapsable={false}
      ref={ref}
      onLayout={onLayout}
      style={{ opacity: width > 0 ? 1 : 0 }}
    >
      {cells.map((cell) => (
        <View key={cell.key} style={{ width: columnWidth }}>
          {cell}
        </View>
      ))}
    </HStack>
  );
}
