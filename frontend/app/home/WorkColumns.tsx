import type { ReactElement } from 'react';
import { HStack, VStack } from '../../src/components';
import { useLayoutSize } from '../../src/lib';
import { PREVIEW_ROW_COUNT, type WorkList } from './use-home-content';
import { WorkSection } from './WorkSection';

/** A heading is about half as high as a row. */
function estimateHeight(sections: readonly WorkList[]): number {
  return sections.reduce(
    (sum, { count, rows }) => sum + 0.5 + Math.min(rows?.length ?? count, PREVIEW_ROW_COUNT),
    0,
  );
}

/** Returns the number of leading sections that makes both columns most nearly equal in height. */
function findSplitIndex(sections: readonly WorkList[]): number {
  const imbalances = sections.map((_section, index) =>
    Math.abs(estimateHeight(sections.slice(0, index + 1)) - estimateHeight(sections.slice(index + 1))),
  );
  return imbalances.indexOf(Math.min(...imbalances)) + 1;
}

/** Two columns, which a phone stacks. A section stays in its column on rotation, so an open sheet survives. */
export function WorkColumns({ sections }: { sections: readonly WorkList[] }): ReactElement {
  const isPhone = useLayoutSize() === 'phone';
  const splitIndex = findSplitIndex(sections);
  const columns = [sections.slice(0, splitIndex), sections.slice(splitIndex)].filter(
    ({ length }) => length > 0,
  );

  return (
    <HStack gap="lg" align="stretch" style={isPhone && { flexDirection: 'column' }}>
      {columns.map((column, columnIndex) => (
        <VStack key={columnIndex} gap="lg" isFlexible={!isPhone}>
          {column.map((list) => (
            <WorkSection key={list.name} list={list} />
          ))}
        </VStack>
      ))}
    </HStack>
  );
}
