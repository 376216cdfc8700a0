import {
  describeAmount,
  describeWood,
  type ArticleMatch,
  type ImportChoices,
  type PartnerMatch,
  type PlaceMatch,
} from '@stammweg/domain/eldat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ContentCard,
  HStack,
  ListRow,
  RowGroup,
  Section,
  SelectInput,
  ToneChip,
} from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { joinMetaParts } from '../../../src/lib';
import { useDocumentLocale } from '../use-document-locale';

interface MatchListProps<Match> {
  matches: Match[];
  choices: ImportChoices;
  onChoose: (key: string, value: string) => void;
}

export function ArticleMatches({
  matches,
  choices,
  onChoose,
}: MatchListProps<ArticleMatch>): ReactElement | null {
  const { t } = useTranslation();
  const locale = useDocumentLocale();
  if (matches.length === 0) return null;
  return (
    <Section title={t('documents.import.articlesTitle')}>
      <ContentCard>
        {matches.map(({ key, item, matchedCode, candidates }) => {
          const missingText = t(
            candidates.length > 0
              ? 'documents.import.articleUnmatched'
              : 'documents.import.articleUnavailable',
            {
              amount: describeAmount(item, locale),
            },
          );
          return (
            <SelectInput
              key={key}
              label={item.articleName ?? (describeWood(item, locale.language) || t('common.term.article'))}
              options={candidates.map((article) => ({
                value: article.code,
                label: article.name,
                description: describeWood(article, locale.language),
              }))}
              value={choices[key] ?? null}
              onChange={(code) => onChoose(key, code)}
              isDisabled={candidates.length === 0}
              hint={choices[key] === matchedCode ? t('documents.import.articleMatched') : undefined}
              error={choices[key] ? undefined : missingText}
            />
          );
        })}
      </ContentCard>
    </Section>
  );
}

export function PlaceMatches({
  matches,
  choices,
  onChoose,
}: MatchListProps<PlaceMatch>): ReactElement | null {
  const { t } = useTranslation();
  if (matches.length === 0) return null;
  return (
    <Section title={t('documents.import.placesTitle')}>
      <ContentCard>
        {matches.map(({ key, kind, place, matchedId, candidates }) => {
          const canCreate = place.position !== null && !candidates.some(({ id }) => id === key);
          const matchText = t(matchedId ? 'documents.import.placeMatched' : 'documents.import.placeNew');
          return (
            <SelectInput
              key={key}
              label={joinMetaParts([t(`common.locationKind.${kind}`), place.name])}
              options={[
                ...(canCreate
                  ? [{ value: key, label: t('documents.import.newPlace'), description: place.name }]
                  : []),
                ...candidates.map(({ id, name, forestDistrict }) => ({
                  value: id,
                  label: name,
                  description: forestDistrict,
                })),
              ]}
              value={choices[key] ?? null}
              onChange={(locationId) => onChoose(key, locationId)}
              hint={choices[key] === (matchedId ?? key) ? matchText : undefined}
              error={choices[key] ? undefined : t('documents.import.placeWithoutPosition')}
            />
          );
        })}
      </ContentCard>
    </Section>
  );
}

interface PartnerMatchesProps {
  matches: PartnerMatch[];
  createsOrders: boolean;
}

export function PartnerMatches({ matches, createsOrders }: PartnerMatchesProps): ReactElement {
  const { t } = useTranslation();
  const { orgId } = useCurrentUser();
  const namesHaulier = matches.some(({ role }) => role === 'haulier');
  return (
    <Section
      title={t('documents.import.partnersTitle')}
      subtitle={createsOrders && namesHaulier ? t('documents.import.haulierHint') : undefined}
    >
      <RowGroup>
        {matches.map(({ role, party, organisation }) => (
          <ListRow
            key={role}
            icon={role === 'haulier' ? 'material:truck-outline' : 'business-outline'}
            tone="grey"
            title={party.name}
            meta={joinMetaParts([
              t(`documents.import.partnerRole.${role}`),
              party.city,
              organisation?.name !== party.name && organisation?.name,
            ])}
          >
            <HStack>
              {organisation ? (
                <ToneChip
                  tone="green"
                  icon="checkmark-outline"
                  label={t(
                    organisation.id === orgId
                      ? 'documents.import.partnerOwn'
                      : 'documents.import.partnerKnown',
                  )}
                />
              ) : (
                <ToneChip label={t('documents.import.partnerUnknown')} />
              )}
            </HStack>
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
