import type { Change, LineInput, OrderFields } from '@stammweg/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { CORNER } from '../../constants';
import { KeyValueRow, TouchTarget } from '../../src/components';
import { useArticles, useHauliers, useStoredLocation } from '../../src/hooks/use-master-data';
import { usePhotoUri } from '../../src/hooks/use-photos';
import { joinMetaParts, useFormatters } from '../../src/lib';
import { useAppNavigation } from '../navigation/use-app-navigation';

function LineDetail({ label, line }: { label: string; line: LineInput }): ReactElement {
  const { formatAmount } = useFormatters();
  const article = useArticles().data?.find(({ code }) => code === line.articleCode);
  return <KeyValueRow label={label} value={joinMetaParts([formatAmount(line), article?.name])} />;
}

function HaulierDetail({ haulierId }: { haulierId: string }): ReactNode {
  const { t } = useTranslation();
  const haulier = useHauliers().data?.find(({ id }) => id === haulierId);
  return haulier && <KeyValueRow label={t('common.role.haulier')} value={haulier.name} />;
}

function LocationDetail({ label, locationId }: { label: string; locationId?: string | null }): ReactNode {
  const { data: location } = useStoredLocation(locationId);
  return location && <KeyValueRow label={label} value={location.name} />;
}

function PhotoDetail({ orderId, photoId }: { orderId: string; photoId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: uri } = usePhotoUri({ id: photoId, orderId });
  if (!uri) return null;
  return (
    <TouchTarget
      aria-label={t('media.openPhoto')}
      onPress={() => navigation.navigate('PhotoViewer', { orderId, photoId })}
      style={styles.thumbnail}
    >
      <Image aria-hidden source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
    </TouchTarget>
  );
}

function OrderFieldDetails({ fields }: { fields: Partial<OrderFields> }): ReactElement {
  const { t } = useTranslation();
  const { formatWindow } = useFormatters();
  const { lines = [], plannedStart = null, plannedEnd = null, serviceDescription } = fields;
  return (
    <>
      <LocationDetail label={t('common.orderField.locationId')} locationId={fields.locationId} />
      <LocationDetail label={t('common.orderField.destinationId')} locationId={fields.destinationId} />
      {lines.map((line) => (
        <LineDetail key={line.id} label={t('common.term.quantity')} line={line} />
      ))}
      {plannedStart || plannedEnd ? (
        <KeyValueRow
          label={t('account.failedItems.detail.window')}
          value={formatWindow(plannedStart, plannedEnd)}
        />
      ) : null}
      {serviceDescription ? (
        <KeyValueRow
          isStacked
          label={t('account.failedItems.detail.description')}
          value={serviceDescription}
        />
      ) : null}
    </>
  );
}

function KindSpecificDetails({ change }: { change: Change }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDay, formatNumber } = useFormatters();
  const quantityLabel = t('common.term.quantity');
  switch (change.kind) {
    case 'createOrder':
    case 'amendOrder':
      return <OrderFieldDetails fields={change.fields} />;
    case 'scheduleWork':
      return <OrderFieldDetails fields={change} />;
    case 'dispatchTransport':
      return change.target.type === 'haulier' && <HaulierDetail haulierId={change.target.haulierId} />;
    case 'splitOrder':
      return (
        <KeyValueRow
          label={t('account.failedItems.detail.parts')}
          value={change.parts.map((part) => formatNumber(part.quantity)).join(' + ')}
        />
      );
    case 'addNote':
      return <KeyValueRow isStacked label={t('common.term.note')} value={change.text} />;
    case 'addPhoto':
      return <PhotoDetail orderId={change.orderId} photoId={change.photoId} />;
    case 'saveFeedback':
      return (
        <>
          <KeyValueRow label={t('common.term.date')} value={formatDay(change.date)} />
          <KeyValueRow label={quantityLabel} value={formatNumber(change.quantityDone)} />
          <KeyValueRow label={t('felling.feedback.hours')} value={formatNumber(change.hours)} />
        </>
      );
    case 'saveHarvestReport':
      return change.report.lines.map((pile) => (
        <LineDetail key={pile.id} label={t('common.pile.name', { number: pile.number })} line={pile} />
      ));
    case 'writeOffPile':
      return <KeyValueRow label={quantityLabel} value={formatNumber(change.quantity)} />;
    case 'recordLoad':
    case 'correctLoad':
      return (
        <>
          <KeyValueRow
            label={quantityLabel}
            value={change.kind === 'recordLoad' ? formatAmount(change) : formatNumber(change.quantity)}
          />
          <KeyValueRow label={t('transport.load.plate')} value={change.plate} />
        </>
      );
    case 'advanceLoad':
      return <KeyValueRow label={t('common.term.status')} value={t(`common.status.${change.loadStatus}`)} />;
    default:
      return null;
  }
}

/** What the user entered in `change`, so that they can read it even if its order is gone. */
export function ChangeDetails({ change }: { change: Change }): ReactElement {
  const { t } = useTranslation();
  const noteSource = change.kind === 'saveHarvestReport' ? change.report : change;
  const note = 'note' in noteSource ? noteSource.note : undefined;
  return (
    <>
      <KindSpecificDetails change={change} />
      {note ? <KeyValueRow isStacked label={t('common.term.note')} value={note} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 96, height: 96, borderRadius: CORNER.md, overflow: 'hidden' },
});
