import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayoutSize } from '../../lib';
import { VStack } from './Stacks';

interface FormLayoutProps {
  children: ReactNode;
  /** A live summary or document, beside the fields on a tablet. */
  summary: ReactNode;
  /** Whether a phone shows `summary` below the fields. */
  showsSummaryOnPhone?: boolean;
}

export function FormLayout({ children, summary, showsSummaryOnPhone }: FormLayoutProps): ReactElement {
  const isTablet = useLayoutSize() !== 'phone';
  return (
    <VStack gap={isTablet ? 'xl' : 'lg'} style={isTablet && styles.columns}>
      <VStack gap="lg" style={isTablet && styles.fields}>
        {children}
      </VStack>
      {(isTablet || showsSummaryOnPhone) && (
        <VStack gap="lg" style={isTablet && styles.summary}>
          {summary}
        </VStack>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  fields: { flex: 3 },
  summary: { flex: 2 },
});
