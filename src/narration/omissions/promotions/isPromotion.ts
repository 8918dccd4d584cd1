import { getQuoteId } from '../paragraphs';
import {
  bordersPromotion,
  consistsOfLinks,
  DEICTIC_LINK_PATTERN,
  endsParagraph,
  isButtonLink,
  isQuestion,
  leadsToLink,
  endsWithDeicticLink,
  isIncidental,
  isLabelledLink,
  startsWithArrow,
  linksToOffer,
  linksToProfiles,
  type Candidate,
  hasContactDetails,
  hasDeicticLink,
  hasLink,
  hasPhrase,
  hasPublisherAddress,
  isBanner,
  isBrief,
  isBriefParagraph,
  isDigression,
  opensWithName,
  isButton,
  isClosing,
  isOutsideBody,
  isOutsideList,
  isSetApart,
  linksToPublisher,
  namesPublisher,
  requireAll,
  requireAny,
  requireTwo,
  startsParagraph,
  type Signal,
} from './signals';

/** A longer text is several sentences that were not split. */
const MAX_SENTENCE_LENGTH = 360;
const MAX_REFERRAL_LENGTH = 60;

const addressesReader = hasPhrase('reader');
const speaksAsPublisher = hasPhrase('publisher');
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

/** "Ada Marsh contributed to this report." */
const isNotice = requireAll(
  requireAny(isOutsideBody, bordersPromotion, isSetApart),
  requireAny(hasPhrase('notices'), linksToProfiles, hasPublisherAddress),
);

/** "Our boats are serviced every week.", in italics after the story. */
const isPostscript = requireAll(
  isClosing,
  isSetApart,
  requireAny(requireAll(speaksAsPublisher, namesProduct), requireAll(isDigression, namesPublisher)),
);

/** "For more on knots, see our guide." */
const isPointer = requireAll(
  requireAny(hasLink, isButton, isClosing, bordersPromotion, speaksAsPublisher),
  hasPhrase('pointers'),
  requireAny(hasLink, namesProduct, namesPublisher, hasContactDetails),
  requireTwo(
    hasLink,
    linksToPublisher,
    hasDeicticLink,
    namesProduct,
    consistsOfLinks,
    hasContactDetails,
    isClosing,
    isSetApart,
    isBrief,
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
    namesProduct,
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

/** "Worth a read: Fares rise again", or "Our chart has every buoy", with a link to the same site. */
const isCrossLink = requireAll(
  linksToPublisher,
  isOutsideList,
  requireAny(
    isLabelledLink,
    startsWithArrow,
    requireAll(isClosing, endsParagraph, speaksAsPublisher, namesProduct),
  ),
);

/** "Sail for less with these ten tips.", in bold or italics and with a link to the same site. */
const isPlug = requireAll(
  isSetApart,
  isOutsideList,
  leadsToLink,
  linksToPublisher,
  requireAny(addressesReader, namesProduct, isQuestion, hasPhrase('requests')),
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

/** "Compare the two with this guide." A longer sentence makes a claim of its own. */
const isShortReferral: Signal = (candidate) =>
  candidate.text.length <= MAX_REFERRAL_LENGTH &&
  linksToPublisher(candidate) &&
  DEICTIC_LINK_PATTERN.test(candidate.text) &&
  namesProduct(candidate);

const isFirstPersonPraise = requireAll(speaksAsPublisher, hasPhrase('pitches'));
const isThirdPersonPraise = requireAll(isDigression, namesPublisher, hasPhrase('benefits'));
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

const isQuoted: Signal = ({ sentence, block }) => {
  const markCount = block.text.slice(0, sentence.startOffset + 1).match(/["“”„«»]/g)?.length ?? 0;
  return markCount % 2 === 1;
};

/** Publishers also use a `blockquote` as a box around a link to their own pages. */
const isInQuotation: Signal = (candidate) =>
  getQuoteId(candidate.block) !== undefined &&
  !linksToPublisher(candidate) &&
  !hasPublisherAddress(candidate);

const hasEvidence = requireAny(
  isAppeal,
  isNotice,
  isPointer,
  isCrossLink,
  isButtonLink,
  isPlug,
  isBrandBanner,
  isShortReferral,
  isProfile,
  requireAll(isOutsideList, endsWithDeicticLink),
  isPostscript,
  isCallToAction,
  isPitch,
  extendsPromotion,
);

/** "Our review has the details, but in short it is fast." */
const hasOwnClaim: Signal = (candidate) =>
  hasLink(candidate) && !isClosing(candidate) && hasPhrase('contrasts')(candidate);

const isExempt = requireAny(isQuoted, isInQuotation, hasOwnClaim, hasPhrase('exemptions'));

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
