import type { ChangeOfKind } from '../changes/change';
import type { DocumentKind, DocumentLine } from '../model/document';
import type { Order } from '../model/order';
import type { DocumentContent } from './content';
import { EMPTY_FACTS, type DocumentState } from './facts';
import { loadDocumentMaster, type DocumentMasterLookup, type DocumentMasterSource } from './master-lookup';
import { measureSiteRoutes, resolveDocumentContent, type DocumentOwner } from './resolve-content';

type Unfinished<Values> = { [Key in keyof Values]?: Values[Key] | null };

/** The values of a form that is being filled in. Any of them may be missing or empty. */
export interface DocumentDraft extends Unfinished<{
  haulierId: string;
  locationId: string;
  destinationId: string;
  lines: Unfinished<DocumentLine>[];
  /** The report's note, or the transport's service description. */
  remark: string;
  plannedStart: string;
  plannedEnd: string;
  deliveryNumber: string;
  eudrReference: string;
  /** The number of the felling order that a transport hauls from. */
  sourceNumber: string;
  completedOn: string;
  readyForPickup: boolean;
}> {
  kind: Exclude<DocumentKind, 'deliveryNote'>;
  /** Map pins placed in the form, which are not stored yet. */
  newLocations?: ChangeOfKind<'createLocation'>[];
}

function completeLine(line: Unfinished<DocumentLine>): DocumentLine {
  return {
    number: line.number || null,
    articleCode: line.articleCode ?? '',
    quantity: line.quantity || 0,
    unit: line.unit ?? 'fm',
    lat: line.lat ?? null,
    lng: line.lng ?? null,
  };
}

function completeDraft(draft: DocumentDraft, contactId: string | null): DocumentState {
  const facts = {
    ...EMPTY_FACTS,
    contactId,
    locationId: draft.locationId || null,
    destinationId: draft.destinationId || null,
    lines: (draft.lines ?? []).map(completeLine),
    remark: draft.remark?.trim() ?? '',
    plannedStart: draft.plannedStart || null,
    plannedEnd: draft.plannedEnd || null,
    deliveryNumber: draft.deliveryNumber || null,
    eudrReference: draft.eudrReference?.trim() || null,
    sourceNumber: draft.sourceNumber || null,
    completedOn: draft.completedOn || null,
    readyForPickup: draft.readyForPickup ?? true,
  };
  return { documentId: 'draft', kind: draft.kind, haulierId: draft.haulierId || null, facts };
}

/** Builds the document that the hub would make from `draft`. */
export async function buildDraftContent(
  draft: DocumentDraft,
  order: DocumentOwner & Pick<Order, 'creatorId' | 'foresterId'>,
  source: DocumentMasterSource,
): Promise<DocumentContent> {
  const state = completeDraft(draft, draft.kind === 'harvestReport' ? order.foresterId : order.creatorId);
  const storedMaster = await loadDocumentMaster([{ ...state, orgId: order.orgId }], source);
  const master: DocumentMasterLookup = {
    ...storedMaster,
    getLocation: (locationId) => {
      const pin = draft.newLocations?.find((location) => location.locationId === locationId);
      return pin ? { ...pin.fields, approachPath: [], exitPath: [] } : storedMaster.getLocation(locationId);
    },
  };
  const facts = { ...state.facts, ...measureSiteRoutes(state, master) };
  return resolveDocumentContent({ ...state, facts }, order, master);
}
