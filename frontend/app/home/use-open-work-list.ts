import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/use-app-navigation';
import type { WorkList } from './use-home-content';

/** Opens the screen that lists exactly what `list` counts. */
export function useOpenWorkList(): (list: WorkList) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return ({ name, filter }) => {
    switch (name) {
      case 'postings':
        return navigation.popTo('Tabs', { screen: 'Exchange' });
      case 'readyTimber':
      case 'unassigned':
      case 'delivered':
        return navigation.popTo('Tabs', { screen: 'Dispatch', params: { queue: name } });
      default:
        return navigation.popTo('Tabs', {
          screen: 'Orders',
          params: { filter, title: t(`home.list.${name}`) },
        });
    }
  };
}
