import {
  buildOutboxItem,
  listAvailableDeliveryNumbers,
  listTargetOrderIds,
  type Actor,
  type Change,
  type ChangeKind,
  type ChangeOfKind,
  type DecisionContext,
  type DeliveryNumber,
  type Location,
  type MasterLookup,
  type OrderAggregate,
  type OutboxItem,
  type Rejection,
} from '@stammweg/domain';
import { getSubjectId, type OutboxEntry } from '../../db/outbox';
import { assignDeliveryNumbers } from './delivery-number-assignment';
import { buildAmendedCreation, ChangeRejectedError, decideItem, parseItem } from './local-decision';
import { expandToFamilies } from './split-family';

export interface BatchState {
  /** The orders that the changes refer to, as the user sees them. */
  orders: Map<string, OrderAggregate>;
  changedLocations: Map<string, Location>;
  /** The unsent entries of those orders, by order id. The arrays are replaced, never mutated. */
  entriesBySubject: Map<string, readonly OutboxEntry[]>;
  pool: readonly DeliveryNumber[];
  lastSequence: number;
}

interface BatchContext {
  actor: Actor;
  master: MasterLookup;
  confirmedVersions: Map<string, number>;
  now: string;
  createId: () => string;
}

type OrderCreationEntry = OutboxEntry & { createdRecord: OrderAggregate | null };

/** Each of these states its result in full, so a new one is the correction of a failed one. */
const SUPERSEDING_KINDS: readonly ChangeKind[] = ['dispatchTransport', 'scheduleWork', 'saveHarvestReport'];

/** Turns the user's changes into outbox entries, in memory. The caller stores `state` afterwards. */
export class ChangeBatch {
  state: BatchState;
  private readonly context: BatchContext;

  constructor(state: BatchState, context: BatchContext) {
    this.state = state;
    this.context = context;
  }

  /** Adds all of `changes`, or none of them. `correctedItemId` names a failed item that they replace. */
  addChanges(changes: readonly Change[], correctedItemId?: string): Rejection | null {
    const previousState = this.state;
    this.state = {
      ...previousState,
      orders: new Map(previousState.orders),
      changedLocations: new Map(previousState.changedLocations),
      entriesBySubject: new Map(previousState.entriesBySubject),
    };
    try {
      for (const change of changes) this.addChange(change, correctedItemId);
      return null;
    } catch (error) {
      if (!(error instanceof ChangeRejectedError)) throw error;
      this.state = previousState;
      return error.rejection;
    }
  }

  private addChange(change: Change, correctedItemId: string | undefined): void {
    if (change.kind === 'createOrder' && this.linkHeldCreation(change)) return;
    const subjectId = getSubjectId(change);
    const isNewOrder = !this.state.orders.has(subjectId);
    const correctedEntry = this.findCorrectedEntry(change, correctedItemId);
    const item = this.buildItem(change);
    // The user has seen their own pending changes, so none of those can make this one late.
    const version = this.state.orders.get(subjectId)?.order.version ?? 0;
    const { orders, locations } = decideItem({ ...item, version }, this.buildDecisionContext());
    const subject = orders.find(({ order }) => order.id === subjectId);
    const isHeld = isNewOrder
      ? change.kind === 'createOrder' && !correctedEntry
      : this.isUnsentDraft(subjectId);
    this.storeResults(orders, locations);
    if (change.kind === 'amendOrder' && subject && this.foldIntoCreation(subject)) return;

    const createdLocation = change.kind === 'createLocation' ? locations[0] : undefined;
    this.putEntry(
      {
        sequence: correctedEntry?.sequence ?? this.takeSequence(),
        state: isHeld ? 'held' : 'queued',
        item,
        createdRecord: (isNewOrder ? subject : undefined) ?? createdLocation ?? null,
        rejection: null,
        acknowledgedVersion: null,
      },
      correctedEntry,
    );
    if (isHeld && orders.some(({ order }) => order.status !== 'draft')) this.releaseDraft(subjectId);
  }

  private findCorrectedEntry(change: Change, correctedItemId: string | undefined): OutboxEntry | undefined {
    const entries = this.listEntries(getSubjectId(change));
    // A correction keeps the failed entry's sequence, so a later entry of its kind would overwrite it.
    const supersededEntry = SUPERSEDING_KINDS.includes(change.kind)
      ? entries.findLast(({ item }) => item.payload.kind === change.kind)
      : undefined;
    return entries.find(
      (entry) => entry.state === 'failed' && (entry.item.id === correctedItemId || entry === supersededEntry),
    );
  }

  private buildItem(change: Change): OutboxItem {
    const { confirmedVersions, createId, now } = this.context;
    const subjectId = getSubjectId(change);
    const numberedChange = assignDeliveryNumbers(
      change,
      this.state.orders.get(subjectId)?.order,
      this.listAvailableNumbers(),
    );
    const version = confirmedVersions.get(subjectId) ?? 0;
    return parseItem(buildOutboxItem(numberedChange, { id: createId(), version, createdAt: now }));
  }

  private buildDecisionContext(): DecisionContext {
    const { actor, master } = this.context;
    const { orders, changedLocations } = this.state;
    return {
      actor,
      orders: {
        getOrder: (orderId) => orders.get(orderId),
        listLinkedTransports: (orderId) =>
          [...orders.values()].filter(({ order }) => order.sourceOrderId === orderId),
        listChildOrders: (orderId) =>
          [...orders.values()].filter(({ order }) => order.parentOrderId === orderId),
      },
      master: {
        ...master,
        getLocation: (locationId) => changedLocations.get(locationId) ?? master.getLocation(locationId),
        canUseDeliveryNumber: (value) => this.listAvailableNumbers().includes(value),
      },
    };
  }

  private storeResults(orders: readonly OrderAggregate[], locations: readonly Location[]): void {
    for (const location of locations) this.state.changedLocations.set(location.id, location);
    for (const aggregate of orders) {
      const { id, deliveryNumber, orgId } = aggregate.order;
      this.state.orders.set(id, aggregate);
      this.state.pool = this.state.pool.map((number) =>
        number.value === deliveryNumber && number.orgId === orgId ? { ...number, usedByOrderId: id } : number,
      );
    }
  }

  /** Writes an edit into the order's held or failed `createOrder`, so that the earlier wording is never sent. */
  private foldIntoCreation(amended: OrderAggregate): boolean {
    const [entry] = this.listEntries(amended.order.id);
    if (entry?.item.payload.kind !== 'createOrder' || entry.state === 'queued') return false;
    const rewritten = this.rewriteCreation(entry, buildAmendedCreation(entry.item.payload, amended));
    this.putEntry({ ...rewritten, state: entry.state === 'held' ? 'held' : 'queued' }, entry);
    return true;
  }

  /** A transport's source is set only at its creation, so an unsent draft gets one by being created again. */
  private linkHeldCreation({ orderId, fields, source }: ChangeOfKind<'createOrder'>): boolean {
    const [entry] = this.listEntries(orderId);
    if (entry?.state !== 'held' || entry.item.payload.kind !== 'createOrder') return false;
    if (!source || entry.item.payload.source || this.state.orders.get(orderId)?.order.isContainer)
      return false;
    const rewritten = this.rewriteCreation(entry, { ...entry.item.payload, fields, source });
    if (rewritten.createdRecord) this.state.orders.set(orderId, rewritten.createdRecord);
    this.putEntry(rewritten, entry);
    return true;
  }

  /** Decides a creation again, against the current master data. It keeps its time and its delivery number. */
  private rewriteCreation(entry: OutboxEntry, change: ChangeOfKind<'createOrder'>): OrderCreationEntry {
    const { copiedFromId } = change;
    const isOriginalDeleted = copiedFromId !== undefined && !this.state.orders.has(copiedFromId);
    const payload = isOriginalDeleted ? { ...change, copiedFromId: undefined } : change;
    // The hub answers a known id from its receipt.
    const id = entry.state === 'failed' ? this.context.createId() : entry.item.id;
    const item = parseItem({ ...entry.item, id, payload });

    const { actor, orders, master } = this.buildDecisionContext();
    const decision = decideItem(item, {
      actor,
      orders: {
        ...orders,
        getOrder: (orderId) => (orderId === change.orderId ? undefined : orders.getOrder(orderId)),
      },
      master: { ...master, canUseDeliveryNumber: () => true },
    });
    return { ...entry, item, createdRecord: decision.orders[0] ?? null };
  }

  /** Queues the held entries of the draft and its split family, behind everything that they may depend on. */
  private releaseDraft(orderId: string): void {
    const heldEntries = [...this.state.entriesBySubject.values()]
      .flat()
      .filter(({ state }) => state === 'held');
    const familyIds = expandToFamilies(
      [orderId],
      heldEntries.map(({ item }) => listTargetOrderIds(item.payload)),
    );
    const familyEntries = heldEntries.filter(({ item }) => familyIds.has(getSubjectId(item.payload)));
    for (const entry of familyEntries.sort((a, b) => a.sequence - b.sequence)) {
      this.putEntry({ ...this.prepareForHub(entry), state: 'queued', sequence: this.takeSequence() }, entry);
    }
  }

  private prepareForHub(entry: OutboxEntry): OutboxEntry {
    const { payload } = entry.item;
    if (payload.kind !== 'createOrder' || !entry.createdRecord) return entry;
    // The hub refuses a reference to an order that it does not have.
    const isOriginalUnsent = payload.copiedFromId !== undefined && this.isUnsentDraft(payload.copiedFromId);
    return this.rewriteCreation(entry, isOriginalUnsent ? { ...payload, copiedFromId: undefined } : payload);
  }

  private isUnsentDraft(orderId: string): boolean {
    const parentOrderId = this.state.orders.get(orderId)?.order.parentOrderId;
    if (parentOrderId) return this.isUnsentDraft(parentOrderId);
    return this.listEntries(orderId).some(({ state }) => state === 'held');
  }

  private listAvailableNumbers(): string[] {
    return listAvailableDeliveryNumbers(this.state.pool, this.context.now).map(({ value }) => value);
  }

  private listEntries(subjectId: string): readonly OutboxEntry[] {
    return this.state.entriesBySubject.get(subjectId) ?? [];
  }

  private putEntry(entry: OutboxEntry, replacedEntry: OutboxEntry | undefined): void {
    const subjectId = getSubjectId(entry.item.payload);
    const entries = this.listEntries(subjectId);
    this.state.entriesBySubject.set(
      subjectId,
      replacedEntry
        ? entries.map((current) => (current === replacedEntry ? entry : current))
        : [...entries, entry],
    );
  }

  private takeSequence(): number {
    this.state.lastSequence += 1;
    return this.state.lastSequence;
  }
}
