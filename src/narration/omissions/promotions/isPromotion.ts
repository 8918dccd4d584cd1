import { isExempt } from './isExempt';
import { isReferral } from './isReferral';
import {
  bordersPromotion,
  type Candidate,
  comparesEntries,
  consistsOfLinks,
  endsParagraph,
  hasContactDetails,
  hasDeicticLink,
  hasLink,
  hasPhrase,
  hasPublisherAddress,
  isBanner,
  isBrief,
  isBriefParagraph,
  isButton,
  isClosing,
  isDigression,
  isIncidental,
  isOutsideBody,
  isOutsideList,
  isQuestion,
  isSetApart,
  linksToOffer,
  linksToProfiles,
  linksToPublisher,
  namesPublisher,
  opensWithName,
  requireAll,
  requireAny,
  requireTwo,
  type Signal,
  startsParagraph,
} from './signals';

/** A longer text is several sentences that were not split. */
const MAX_SENTENCE_LENGTH = 360;

const addressesReader = hasPhrase('reader');
const speaksAsPublisher = hasPhrase('publisher');
const speaksAsAuthor: Signal = ({ text }) => text.includes(' my ');
const namesProduct = hasPhrase('products');
const refersToPage = requireAll(isBrief, hasPhrase('pageReferences'));
const hasIncentive = hasPhrase('incentives');

/** "Tell us what you think in the comments." */
const isAppeal = requireAll(
  requireAny(
    isOutsideBody,
    bordersPromotion,
    isButton,
    addressesReader,
    speaksAsPublisher,
    isSetApart,
    refersToPage,
    requireAll(hasLink, requireAny(isBrief, hasPhrase('pointers'), hasPhrase('requests'))),
  ),
  hasPhrase('appeals'),
);

/** "Ada Marsh contributed to this report." An opening question leads into the story. */
const isNotice = requireAll(
  requireAny(
    isClosing,
    requireAll(isOutsideBody, (candidate) => !isQuestion(candidate)),
    bordersPromotion,
    isSetApart,
  ),
  requireAny(hasPhrase('notices'), linksToProfiles, hasPublisherAddress),
);

/** "Our boats are serviced every week.", in italics after the story. */
const isPostscript = requireAll(
  isClosing,
  isSetApart,
  requireAny(requireAll(speaksAsPublisher, namesProduct), requireAll(isDigression, namesPublisher)),
);

/** With nothing to act on, "Buy this book" is the verdict of a review. */
const offersProduct = requireAll(
  namesProduct,
  requireAny(
    hasLink,
    speaksAsPublisher,
    speaksAsAuthor,
    hasIncentive,
    isButton,
    isSetApart,
    bordersPromotion,
  ),
);

/** "Book a trip today." A request that does not serve the publisher is the author's advice. */
const isCallToAction = requireAll(
  isOutsideList,
  requireAny(hasLink, isOutsideBody, isButton, bordersPromotion, speaksAsPublisher, namesPublisher),
  requireAny(
    hasPhrase('requests'),
    requireAll(linksToOffer, requireAny(speaksAsPublisher, namesPublisher)),
  ),
  requireAny(
    linksToPublisher,
    namesPublisher,
    offersProduct,
    hasDeicticLink,
    requireAll(hasIncentive, requireAny(hasLink, speaksAsPublisher, isButton, bordersPromotion)),
  ),
  requireTwo(
    requireAny(linksToPublisher, requireAll(hasLink, requireAny(namesProduct, hasIncentive))),
    hasDeicticLink,
    namesPublisher,
    namesProduct,
    hasIncentive,
    consistsOfLinks,
    isSetApart,
    hasContactDetails,
    isClosing,
    isButton,
    bordersPromotion,
  ),
);

/** "Scroll down for the recipe." */
const isPageNote = requireAll(
  requireAny(startsParagraph, endsParagraph, bordersPromotion),
  hasPhrase('pageNotes'),
);

/** "Harbor Boats is a leading supplier of dinghies.", after the story. */
export const isProfile = requireAll(
  isClosing,
  startsParagraph,
  isOutsideList,
  namesPublisher,
  opensWithName,
  (candidate) => !isBrief(candidate) || !endsParagraph(candidate),
  hasPhrase('profiles'),
);

/** "Get afloat with Harbor Boats, and see the plans that suit you!", as a heading. */
const isBrandBanner = requireAll(
  isBanner,
  namesPublisher,
  isDigression,
  ({ position }) => position !== 'opening',
);

const isFirstPersonPraise = requireAll(speaksAsPublisher, hasPhrase('pitches'));
const isThirdPersonPraise = requireAll(
  isDigression,
  namesPublisher,
  hasPhrase('benefits'),
  (candidate) => !comparesEntries(candidate),
);
export const isSelfPraise = requireAny(isFirstPersonPraise, isThirdPersonPraise);

/** "At Harbor Boats, we help you to find a mooring." */
const isPitch = requireAll(
  isOutsideList,
  isSelfPraise,
  requireAny(
    requireAll(namesPublisher, requireAny(hasPhrase('pitches'), isBanner)),
    requireAll(isClosing, requireAny(opensWithName, requireAll(namesPublisher, speaksAsPublisher))),
    requireAll(
      endsParagraph,
      isIncidental,
      addressesReader,
      requireAny(namesPublisher, namesProduct),
    ),
    requireTwo(
      requireAny(addressesReader, linksToPublisher),
      isClosing,
      isSetApart,
      bordersPromotion,
    ),
  ),
);

/** A sentence about the publisher between a closing promotion and the story belongs to the former. */
const extendsPromotion = requireAll(
  bordersPromotion,
  isClosing,
  isOutsideList,
  requireAny(
    requireAll(
      isDigression,
      namesPublisher,
      requireAny(addressesReader, speaksAsPublisher, linksToPublisher),
    ),
    requireAll(speaksAsPublisher, namesProduct),
  ),
);

const hasEvidence = requireAny(
  isAppeal,
  isNotice,
  isReferral,
  isBrandBanner,
  isProfile,
  isPostscript,
  isCallToAction,
  isPitch,
  extendsPromotion,
);

/** Within the story, a promotion has a link or the publisher's name, or is at a paragraph's edge. */
const isExposed = requireAny(
  isOutsideBody,
  hasLink,
  bordersPromotion,
  namesPublisher,
  isSetApart,
  requireAll(
    requireAny(endsParagraph, startsParagraph),
    isOutsideList,
    requireAny(
      isButton,
      speaksAsPublisher,
      requireAll(isBriefParagraph, addressesReader),
      refersToPage,
    ),
  ),
);

/** Whether the sentence serves the publisher and not the story. Cheap signals are tested first. */
export function isPromotion(candidate: Candidate): boolean {
  return (
    candidate.text.length <= MAX_SENTENCE_LENGTH &&
    ((isExposed(candidate) && hasEvidence(candidate)) || isPageNote(candidate)) &&
    !isExempt(candidate)
  );
}
