import type { Location } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../src/components';
import { useAppNavigation } from '../navigation/use-app-navigation';

interface DrawRoutesButtonProps extends Pick<ButtonProps, 'variant' | 'isLarge' | 'style'> {
  site: Location;
  orderId: string | undefined;
}

export function DrawRoutesButton({ site, orderId, ...buttonProps }: DrawRoutesButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRoutes = site.approachPath.length + site.exitPath.length > 0;
  return (
    <Button
      {...buttonProps}
      icon="material:map-marker-path"
      label={t(hasRoutes ? 'map.editRoutes' : 'map.drawRoutes')}
      onPress={() => navigation.navigate('RouteEditor', { locationId: site.id, orderId })}
    />
  );
}
