import {
  bordersPromotion,
  consistsOfLinks,
  DEICTIC_LINK_PATTERN,
  endsParagraph,
  endsWithDeicticLink,
  hasContactDetails,
  hasDeicticLink,
  hasLink,
  hasPhrase,
  isBrief,
  isButton,
  isButtonLink,
  isClosing,
  isLabelledLink,
  isOutsideList,
  isQuestion,
  isSetApart,
  leadsToLink,
  linksToPublisher,
  namesPublisher,
  requireAll,
  requireAny,
  requireTwo,
  type Signal,
  startsWithArrow,
} from './signals';

const MAX_REFERRAL_LENGTH = 60;
/** A verb and the name of a work. After the name, "for" or "on" would say where to find something. */
const RECOMMENDATION_PATTERN =
  /^(?:Read|Watch|Listen to|Check out)(?! More| Now| Here)(?: [A-Z][a-z][\w'’-]*){1,4}(?:[.,]| if | by )/;

const addressesReader = hasPhrase('reader');
const speaksAsPublisher = hasPhrase('publisher');
const namesProduct = hasPhrase('products');

/** "Read Moby Dick.", with a link to another site. */
const isRecommendation: Signal = (candidate) =>
  RECOMMENDATION_PATTERN.test(candidate.sentence.text) &&
  !linksToPublisher(candidate) &&
  !namesPublisher(candidate) &&
  !namesProduct(candidate);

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
  (candidate) => !isRecommendation(candidate),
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
const isCrossPromotion = requireAll(
  isSetApart,
  isOutsideList,
  leadsToLink,
  linksToPublisher,
  requireAny(addressesReader, namesProduct, isQuestion, hasPhrase('requests')),
);

/** "Compare the two with this guide." A longer sentence makes a claim of its own. */
const isShortReferral: Signal = (candidate) =>
  candidate.text.length <= MAX_REFERRAL_LENGTH &&
  linksToPublisher(candidate) &&
  DEICTIC_LINK_PATTERN.test(candidate.text) &&
  namesProduct(candidate);

/** Whether the sentence only sends the reader to another page. */
export const isReferral = requireAny(
  isPointer,
  requireAll(
    hasLink,
    requireAny(
      isCrossLink,
      isButtonLink,
      isCrossPromotion,
      isShortReferral,
      requireAll(isOutsideList, endsWithDeicticLink),
    ),
  ),
);
