import type { DocumentContent, DocumentItem, DocumentParty } from './content';
import { listArticleProblems, listOrganisationProblems } from './master-data-checks';
import { composeRemark, MAX_REMARK_LENGTH } from './remarks';
import { listDocumentTags } from './write/write-parts';

/** Who can supply what is missing. A document with a blocking problem would not be valid. */
const PROBLEM_RULES = {
  siteMissing: { supplier: 'author', isBlocking: true },
  destinationMissing: { supplier: 'author', isBlocking: true },
  windowMissing: { supplier: 'author', isBlocking: true },
  completionDateMissing: { supplier: 'author', isBlocking: true },
  timberMissing: { supplier: 'author', isBlocking: true },
  pileNumberMissing: { supplier: 'author', isBlocking: true },
  pilePositionMissing: { supplier: 'author', isBlocking: true },
  articleMissing: { supplier: 'author', isBlocking: true },
  quantityMissing: { supplier: 'author', isBlocking: true },
  articleCodesInvalid: { supplier: 'operator', isBlocking: true },
  addressIncomplete: { supplier: 'operator', isBlocking: true },
  contactIncomplete: { supplier: 'operator', isBlocking: true },
  remarkShortened: { supplier: 'author', isBlocking: false },
} as const;

export type DocumentProblemCode = keyof typeof PROBLEM_RULES;

export interface DocumentProblem {
  code: DocumentProblemCode;
  /** The name of the organisation or article, or the number of the pile, that the problem is about. */
  subject: string | null;
  supplier: 'author' | 'operator';
  isBlocking: boolean;
}

function collectProblems(
  conditions: Partial<Record<DocumentProblemCode, boolean>>,
  subject: string | null = null,
): DocumentProblem[] {
  const codes = (Object.keys(conditions) as DocumentProblemCode[]).filter((code) => conditions[code]);
  return codes.map((code) => ({ code, subject, ...PROBLEM_RULES[code] }));
}

function listPartyProblems(party: DocumentParty | null): DocumentProblem[] {
  if (!party) return [];
  const problems = listOrganisationProblems({ ...party, certificateType: null, certificateNumber: null });
  const conditions = {
    addressIncomplete: problems.some(({ field }) => !field.startsWith('contact')),
    contactIncomplete: problems.some(({ field }) => field.startsWith('contact')),
  };
  return collectProblems(conditions, party.name);
}

function listItemProblems(item: DocumentItem, isReport: boolean): DocumentProblem[] {
  const pileConditions = {
    pileNumberMissing: isReport && !item.pileNumber,
    pilePositionMissing: isReport && item.position === null,
    articleMissing: item.articleName === null,
    quantityMissing: item.quantity <= 0,
  };
  return [
    ...collectProblems(pileConditions, isReport ? item.pileNumber : null),
    ...collectProblems({ articleCodesInvalid: listArticleProblems(item).length > 0 }, item.articleName),
  ];
}

/** Returns what `content` lacks for a valid ELDAT file, and what the file will not carry in full. */
export function listDocumentProblems(content: DocumentContent): DocumentProblem[] {
  const isReport = content.kind === 'harvestReport';
  const isTransportOrder = content.kind === 'transportRequest' || content.kind === 'freightOrder';
  const fullRemark = composeRemark(listDocumentTags(content), content.remark);
  return [
    ...collectProblems({
      siteMissing: isTransportOrder && content.site === null,
      destinationMissing: isTransportOrder && content.destination === null,
      windowMissing: isTransportOrder && (content.windowStart === null || content.windowEnd === null),
      completionDateMissing: isReport && content.completedOn === null,
      timberMissing: content.items.length === 0,
    }),
    ...content.items.flatMap((item) => listItemProblems(item, isReport)),
    ...listPartyProblems(content.client),
    ...listPartyProblems(content.haulier),
    ...collectProblems({ remarkShortened: fullRemark.length > MAX_REMARK_LENGTH }),
  ];
}
