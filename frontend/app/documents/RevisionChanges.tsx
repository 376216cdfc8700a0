import { compareDocuments, DOCUMENT_STATUS_NAMES, type DocumentDifference } from '@stammweg/domain/eldat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, ContentCard, HStack, Icon, VStack } from '../../src/components';
import { joinMetaParts } from '../../src/lib';
import type { ReadableRevision } from '../../src/services/document-queries';
import { useDocumentLocale } from './use-document-locale';

function DifferenceRow({ difference }: { difference: DocumentDifference }): ReactElement {
  const { t } = useTranslation();
  const { label, before, after } = difference;
  return (
    <VStack gap="none">
      <AppText variant="label" color="textSecondary">
        {joinMetaParts([
          label,
          !before && t('documents.changes.added'),
          !after && t('documents.changes.removed'),
        ])}
      </AppText>
      <HStack isWrapping style={styles.values}>
        {before ? (
          <AppText
            aria-label={t('documents.changes.before', { value: before })}
            color="textSecondary"
            style={styles.replacedValue}
          >
            {before}
          </AppText>
        ) : null}
        {before && after ? <Icon name="arrow-forward" size={16} /> : null}
        {after ? (
          <AppText
            aria-label={t('documents.changes.after', { value: after })}
            variant="strong"
            style={styles.value}
          >
            {after}
          </AppText>
        ) : null}
      </HStack>
    </VStack>
  );
}

export function DifferenceList({ differences }: { differences: DocumentDifference[] }): ReactElement {
  return (
    <VStack gap="sm">
      {differences.map((difference) => (
        <DifferenceRow key={difference.key} difference={difference} />
      ))}
    </VStack>
  );
}

interface RevisionChangesProps {
  previous: ReadableRevision;
  current: ReadableRevision;
}

export function RevisionChanges({ previous, current }: RevisionChangesProps): ReactElement {
  const { t } = useTranslation();
  const locale = useDocumentLocale();
  const statusDifference = {
    key: 'status',
    label: t('common.term.status'),
    before: previous.status === current.status ? '' : DOCUMENT_STATUS_NAMES[previous.status][locale.language],
    after: DOCUMENT_STATUS_NAMES[current.status][locale.language],
  };
  const differences = [
    ...(current.status === 'changed' ? [] : [statusDifference]),
    ...compareDocuments(previous.content, current.content, locale),
  ];
  return (
    <ContentCard testID="document-changes">
      <AppText role="heading" variant="subheading">
        {t('documents.changes.title')}
      </AppText>
      {differences.length > 0 ? (
        <DifferenceList differences={differences} />
      ) : (
        <AppText>{t('documents.changes.masterData')}</AppText>
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  values: { rowGap: 0 },
  value: { flexShrink: 1 },
  replacedValue: { flexShrink: 1, textDecorationLine: 'line-through' },
});
