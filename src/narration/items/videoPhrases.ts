/** What marks a sentence of a video's description as being about something other than the video. */

/** A URL or an e-mail address, unless it is an aside in parentheses. */
export const ADDRESS_PATTERN =
  /(?<![(/])\b(?:https?:\/\/|www\.)|(?<!\S)[a-z\d.-]{1,60}\.[a-z]{2,6}\/\w|\w@\w{1,60}\.[a-z]/i;

// prettier-ignore
const PROMOTIONS = [
  // Requests to subscribe, follow, rate and comment.
  'subscrib(?:e|ing)\\b', 'abonn(?:ier|ez|e-toi|eer)', 'suscr[ií]b', 'iscriv[ie]', 'inscreva', 'notification bell', '(?:hit|ring|smash) (?:the|that) (?:bell|like)', 'thumbs up',
  '(?:follow|find|join|support|like|contact|connect with) (?:us|me)(?: on| at| here|:)', 'follow .{1,40} on (?:twitter|x|instagram|facebook|tiktok|social)\\b', 'folg(?:t|e|en sie) (?:uns|mir)', 'suivez-(?:nous|moi)', 's[ií]gue(?:nos|me)', 'seguici',
  'in the comments', 'comment below', 'leave a (?:like|comment)', 'in (?:die|den) kommentare', 'links? (?:below|above|in the description)', 'thanks? (?:you )?for watching',
  // Sponsors, shops and donations.
  'sponsor(?:ed by|ing)', '(?:our|today.s|video.s) sponsor', 'brought to you by', 'gesponsert', 'sponsoris', 'patrocin', 'affiliate', 'amazon associate', '(?:earn|receive) a (?:small )?commission',
  '(?:promo|discount|coupon|use(?: my| our)?) code', 'rabattcode', '\\d ?% (?:off|discount|rabatt)', 'free trial', 'patreon', '(?:our|my) (?:patrons|supporters|members|newsletter|discord|store|shop)', 'merch\\b', 'support (?:the|this|our|my) (?:channel|show|work)', 'join this channel', 'channel member',
  // Small print.
  'business [ie]nquir', 'all rights reserved', 'licensed under', 'copyright (?:disclaimer|act|infringement intended)', '(?:educational|entertainment|informational) purposes', 'not (?:\\w+ ){0,3}(?:financial|legal|medical|investment) advice',
];
export const PROMOTION_PATTERN = new RegExp(`©|(?<![a-z])(?:${PROMOTIONS.join('|')})`, 'i');

/** A line that starts with a role, as in "Edited by" or "Sound design:". */
export const CREDIT_PATTERN =
  /^\W{0,4}(?:[\w&,-]+ ){0,3}(?:(?:hosted|written|directed|produced|edited|filmed|animated|narrated|music|graphics|animations?|art|footage) by(?<!\b(?:is|was|are|were|been|the|an?) .{1,30})\b|(?:music|musik|sound|camera|kamera|schnitt|edit(?:or|ing)|producers?|director|credits?|thumbnail|disclaimer|sources?|tags|keywords)(?: \w+){0,2} ?:)/i;
