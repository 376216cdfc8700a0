import { hasHoldBackNotice } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Button, HStack, ProgressBar, ToneChip, VStack } from '../../src/components';
import type { OrderListRow } from '../../src/db/order-list';
import { useOrderCount, useOrderDetail } from '../../src/hooks/use-orders';
import { useFormatters, useToday } from '../../src/lib';
import { ScheduleSheet } from '../felling/ScheduleSheet';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { HoldBackNotice } from '../orders/detail/HoldBackNotice';
import { isOpenJob } from '../transport/job/job-step';
import { JobNextStep } from '../transport/job/JobNextStep';

export interface ShortcutProps {
  order: OrderListRow;
}

/** A driver can set off and record loads from Home, without opening the job. */
export function JobNotice({
  order,
  style,
}: ShortcutProps & { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { data: detail } = useOrderDetail(order.id);
  if (!detail || !hasHoldBackNotice(detail.aggregate)) return null;
  return (
    <View style={style}>
      <HoldBackNotice detail={detail} />
    </View>
  );
}

/** The progress of a job under way, and the same next-step button as on its detail. */
export function JobShortcut({ order }: ShortcutProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatters();
  const { data: detail } = useOrderDetail(order.id);
  const progressText = t('transport.load.progress', {
    hauled: formatNumber(order.hauledQuantity),
    total: formatAmount(order),
  });
  return (
    <VStack>
      <VStack gap="xs">
        <ProgressBar label={progressText} fraction={order.hauledQuantity / order.quantity} />
        <AppText variant="caption">{progressText}</AppText>
      </VStack>
      {detail && isOpenJob(detail) && <JobNextStep detail={detail} onDeclined={() => undefined} />}
    </VStack>
  );
}

export function FeedbackShortcut({ order }: ShortcutProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: missingCount } = useOrderCount({ ids: [order.id], lacksFeedbackOn: useToday() });
  if (missingCount === undefined) return null;
  if (missingCount === 0) {
    return (
      <HStack>
        <ToneChip tone="green" icon="checkmark" label={t('home.reportedToday')} />
      </HStack>
    );
  }
  return (
    <Button
      icon="clipboard-outline"
      label={t('home.reportToday')}
      accessibilityLabel={`${t('home.reportToday')}: ${order.locationName}`}
      onPress={() => navigation.navigate('DailyFeedback', { orderId: order.id })}
    />
  );
}

export function ScheduleShortcut({ order }: ShortcutProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon="calendar-outline"
        label={t('felling.action.schedule')}
        accessibilityLabel={`${t('felling.action.schedule')}: ${order.locationName}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ScheduleSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
