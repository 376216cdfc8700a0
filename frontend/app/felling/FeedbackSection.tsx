import { hasFeedbackContent } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../src/components';
import type { OrderDetail } from '../../src/services/order-detail';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { FeedbackDayList } from './feedback/FeedbackDayList';

export function FeedbackSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { order, feedback } = detail.aggregate;
  if (!feedback.some(hasFeedbackContent)) return null;
  return (
    <Section title={t('felling.feedback.listTitle')}>
      <FeedbackDayList
        detail={detail}
        onEditDay={(date) => navigation.navigate('DailyFeedback', { orderId: order.id, date })}
      />
    </Section>
  );
}
