import { listParties } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { ColumnGrid, VStack } from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import type { OrderDetail } from '../../../src/services/order-detail';
import { DocumentsSection } from '../../documents/DocumentsSection';
import { FeedbackSection } from '../../felling/FeedbackSection';
import { LinesSection } from '../../felling/LinesSection';
import { HarvestReportSection } from '../../harvest/HarvestReportSection';
import { MapSection } from '../../map/MapSection';
import { PhotosSection } from '../../media/PhotosSection';
import { TransportSection } from '../../transport/TransportSection';
import { SharingSection } from '../sharing/SharingSection';
import { ContactsSection } from './ContactsSection';
import { DescriptionSection } from './DescriptionSection';
import { NotesSection } from './NotesSection';
import { OrderOverviewCard } from './OrderOverviewCard';
import { RelatedOrdersSection } from './RelatedOrdersSection';
import { TimelineSection } from './TimelineSection';

/** The work itself, then its records. A wide pane shows the two side by side. */
export function OrderSections({ detail }: { detail: OrderDetail }): ReactElement {
  const { order } = detail.aggregate;
  const isHaulier = listParties(order, useCurrentUser()).includes('haulier');
  return (
    <ColumnGrid minColumnWidth={340} maxColumns={2} gap="xl">
      <VStack gap="xl">
        <OrderOverviewCard detail={detail} />
        <RelatedOrdersSection detail={detail} relation="children" />
        <TransportSection detail={detail} />
        <HarvestReportSection detail={detail} />
        <LinesSection detail={detail} />
        <DescriptionSection detail={detail} />
        <MapSection detail={detail} />
        <ContactsSection detail={detail} />
      </VStack>
      <VStack gap="xl">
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
      </VStack>
    </ColumnGrid>
  );
}
