import { listParties } from '@stammweg/domain';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { ColumnGrid, VStack } from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import type { OrderDetail } from '../../../src/services/order-detail';
import { DocumentsSection } from '../../documents/DocumentsSection';
import { FeedbackSection } from '../../felling/FeedbackSection';
import { LinesSection } from '../../felling/LinesSection';
import { HarvestReportSection } from '../../harvest/HarvestReportSection';
import { MapSection } from '../../map/MapSection';
import { PhotosSection } from '../../media/PhotosSection';
import { OrderOverviewCard } from '../../shared/order/OrderOverviewCard';
import { TimelineSection } from '../../shared/order/TimelineSection';
import { TransportSection } from '../../transport/TransportSection';
import { SharingSection } from '../sharing/SharingSection';
import { ContactsSection } from './ContactsSection';
import { DescriptionSection } from './DescriptionSection';
import { NotesSection } from './NotesSection';
import { RelatedOrdersSection } from './RelatedOrdersSection';

interface SectionsProps {
  detail: OrderDetail;
}

function useIsHaulier({ aggregate }: OrderDetail): boolean {
  return listParties(aggregate.order, useCurrentUser()).includes('haulier');
}

const WorkSections = memo(function WorkSections({ detail }: SectionsProps): ReactElement {
  const isHaulier = useIsHaulier(detail);
  return (
    <>
      <RelatedOrdersSection detail={detail} relation="children" />
      {isHaulier && <DescriptionSection detail={detail} />}
      <TransportSection detail={detail} />
      <HarvestReportSection detail={detail} />
      <LinesSection detail={detail} />
      {!isHaulier && <DescriptionSection detail={detail} />}
      <MapSection detail={detail} />
      <ContactsSection detail={detail} />
    </>
  );
});

const RecordSections = memo(function RecordSections({ detail }: SectionsProps): ReactElement {
  const { order } = detail.aggregate;
  const isHaulier = useIsHaulier(detail);
  return (
    <>
      <RelatedOrdersSection detail={detail} relation="linkedTransports" />
      {!isHaulier && <TimelineSection aggregate={detail.aggregate} />}
      <PhotosSection detail={detail} />
      <NotesSection detail={detail} />
      <FeedbackSection detail={detail} />
      <DocumentsSection orderId={order.id} />
      <RelatedOrdersSection detail={detail} relation="parent" />
      <RelatedOrdersSection detail={detail} relation="source" />
      <SharingSection detail={detail} />
      {isHaulier && <TimelineSection aggregate={detail.aggregate} />}
    </>
  );
});

/** The work itself, then its records. A wide pane shows the two side by side. */
export const OrderSections = memo(function OrderSections({ detail }: SectionsProps): ReactElement {
  // The overview shows at once. The other sections, with the map, follow in an interruptible render.
  const deferredDetail = useDeferredValue<OrderDetail | null>(detail, null);
  return (
    <ColumnGrid minColumnWidth={340} maxColumns={2} gap="xl">
      <VStack gap="xl">
        <OrderOverviewCard detail={detail} />
        {deferredDetail && <WorkSections detail={deferredDetail} />}
      </VStack>
      <VStack gap="xl">{deferredDetail && <RecordSections detail={deferredDetail} />}</VStack>
    </ColumnGrid>
  );
});
