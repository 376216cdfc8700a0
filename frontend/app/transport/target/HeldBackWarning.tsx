import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../src/components';

/** Explains why a form does not offer the exchange. Render it only if the source's timber is held back. */
export function HeldBackWarning(): ReactElement {
  const { t } = useTranslation();
  return <Banner tone="amber" icon="lock-closed-outline" message={t('orders.banner.heldBackUnassigned')} />;
}
