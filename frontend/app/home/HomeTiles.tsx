import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ColumnGrid, HomeTile, VStack } from '../../src/components';
import { useFormatters, useLayoutSize } from '../../src/lib';
import type { HomeContent } from './use-home-content';
import { useOpenWorkList } from './use-open-work-list';
import { LIST_APPEARANCE } from './work-lists';

export function HomeTiles({ tileGroups }: Pick<HomeContent, 'tileGroups'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const openWorkList = useOpenWorkList();
  const maxColumns = useLayoutSize() === 'phone' ? 2 : 4;

  return (
    <VStack gap="lg">
      {tileGroups.map(({ role, lists }) => (
        <VStack key={role} gap="sm">
          {tileGroups.length > 1 && (
            <AppText role="heading" variant="label" color="textSecondary">
              {t(`common.role.${role}`)}
            </AppText>
          )}
          <ColumnGrid minColumnWidth={130} maxColumns={maxColumns}>
            {lists.map((list) => (
              <HomeTile
                key={list.name}
                icon={LIST_APPEARANCE[list.name].icon}
                tone={list.count > 0 ? LIST_APPEARANCE[list.name].tone : 'grey'}
                label={t(`home.list.${list.name}`)}
                figure={formatNumber(list.count)}
                onPress={() => openWorkList(list)}
              />
            ))}
          </ColumnGrid>
        </VStack>
      ))}
    </VStack>
  );
}
