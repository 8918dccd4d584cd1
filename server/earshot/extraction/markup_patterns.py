"""The roles that tags, ARIA roles, classes and ids imply."""

import re
from enum import IntEnum, auto


class Role(IntEnum):
    """The function of an element in its page. The first member that applies takes precedence."""

    COMMENTS = auto()
    BODY = auto()
    RELATED = auto()  # Articles that the publisher associates with this one.
    CHROME = auto()  # Navigation, sharing, sign-up and advertising.
    TEASER = auto()  # Any other presentation of other articles.
    CAPTION = auto()
    WIDGET = auto()  # Boilerplate text, which may surround one of the article's embeds.
    HIDDEN = auto()
    NOTE = auto()  # Text that accompanies the article, and so is shown but not spoken.
    DROP_CAP = auto()
    GALLERY = auto()
    PRODUCT = auto()
    FIGURE = auto()
    ENCODED_ADDRESS = auto()
    LINE_BREAK = auto()
    CODE = auto()
    QUOTE = auto()
    BLOCK = auto()  # An inline element that is displayed on a line of its own.


BOILERPLATE_ROLES = {
    Role.COMMENTS,
    Role.RELATED,
    Role.CHROME,
    Role.TEASER,
    Role.WIDGET,
    Role.HIDDEN,
}

TAG_ROLES = {
    "aside": Role.TEASER,
    "button": Role.WIDGET,
    "figcaption": Role.CAPTION,
    "figure": Role.FIGURE,
    "footer": Role.CHROME,
    "label": Role.WIDGET,
    "menu": Role.CHROME,
    "nav": Role.CHROME,
    "noscript": Role.HIDDEN,
    "small": Role.NOTE,
}

# Words of class names, ids and ARIA roles. An entry also matches two adjacent words, so `readmore`
# matches `read-more`. With a trailing `*` it matches anywhere inside a longer word too.
ROLE_KEYWORDS = {
    Role.COMMENTS: """
        comment* kommentar* comentario* disqus* respond replies trackback* pingback*
        userreview userreviews customerreview customerreviews
    """,
    Role.RELATED: """
        related* recommend* recirc* readmore readnext readalso alsoread alsolike seealso morestories
        morearticles morenews moreposts morefrom moreon morelinks similar yarpp crp verwandt*
        mehrzum lesetipp* empfehl* relacionad* lireaussi correlati leggianche leiatambem
        leesook gerelateerd* furtherreading mustread dontmiss
    """,
    Role.CHROME: """
        sidebar* footer* contentinfo nav navi navbar navigation* menu submenu menubar breadcrumb*
        masthead pagination pager toolbar* login search rail toc ofcontents dialog alertdialog
        newsletter* subscribe subscription signup* mailchimp optin cta toaction donat* spenden
        ad ads advert* adsense* adsby* adslot* dfp* sponsor* werbung* anzeige publicid* outbrain*
        taboola* byline* author authors authorbox autor autoren bio avatar* tags taglist tagcloud
        categories postmeta* logo like likes reactions feedback* helpful calltoaction* upsell*
        convertkit* formkit mailerlite mailpoet klaviyo leadmagnet* authorbio* authorinfo*
        aboutauthor* auteur auteurs tableofcontent* lwptoc jumpto skiplink skipto
        inhaltsverzeichnis postcta* subnav publicite pubblicita reklam* annons* advertentie
    """,
    Role.TEASER: """
        complementary popular* trending* mostread* promo promos promobox promotion breakingnews
        upnext recentposts latestposts lateststories latestnews otherposts otherstories nextpost
        nextarticle nextstory prevpost previouspost prevnext
    """,
    Role.CAPTION: """
        caption* credit credits cutline* bildunter* bildtext* legend legende copyright* imagedesc*
        imagedescription imagesource imageinfo imagetitle imagemeta imgdesc* photodesc* photoinfo
        mediainfo mediadescription
    """,
    Role.WIDGET: """
        cookie* consent* gdpr* onetrust didomi borlabs privacy modal popup* popover overlay*
        social* follow meta metadata date timestamp readingtime btn button buttons print
        disclaimer* disclosure* editsection banner tools tooltip* share shares sharing* sharebar
        sharebox sharedaddy sharethis shariff addthis* addtoany readtime readspeaker
        beyondwords speechify texttospeech tts postviews viewcount jwplayer* vjs videofallback
        placeholderimage imageplaceholder tabsheader hatnote codeheader codetitle
    """,
    Role.HIDDEN: """
        sronly screenreader* visuallyhidden noprint offscreen elementinvisible assistivetext
        katexhtml materialicons materialsymbols conditioninvisible dynempty mobileonly
        hiddendesktop hidedesktop
    """,
    Role.NOTE: """
        footnote* endnote* sidenote* marginnote* fussnote* references reflist bibliograph* fngroup
        citations sources acknowledgments rating ratings ratingblock
        nutritionlabel nutritionfacts testimonial* smallprint fineprint boilerplate factbox*
        faktaboks* infokasten* clicktotweet* bctt poll supportus fundraising affiliatenotice
        whytrust trustheader storyhighlights trustbox trustbar trustpanel editorialpolicy
        editorialstandards coupon* offers aisummary sitealert sitenotice
        announcementbar mediacontact presscontact* pressekontakt* contactbox appdownload
        downloadapp googlenews preferredsource membershipbox supportbox affiliatetext
    """,
    Role.DROP_CAP: "dropcap* initial initiale initialletter firstletter lettrine capitular",
    Role.ENCODED_ADDRESS: "cfemail",
    Role.GALLERY: "galler* galeri* slideshow* carousel* slider* swiper splide flickity",
    Role.PRODUCT: "product productcard produkt* affiliate deal buybox",
    Role.FIGURE: "image* img pic photo* picture* figure* bild foto* media video player",
    Role.QUOTE: """
        blockquote quoteblock articlequote contentquote textquote highlightquote pullquote* liftout
        exergue zitat
    """,
    Role.CODE: """
        monospace codeblock codesnippet codesample sourcecode codemirror cmeditor hljs terminal
        crayonpre fontmono mermaid methodsynopsis
    """,
}
# These imply a role only as a whole name: page builders call every section some kind of widget.
NAME_ROLES = {
    **dict.fromkeys(("hidden", "hide", "invisible", "d-none"), Role.HIDDEN),
    # Only a phone displays these, in place of a copy for wider screens.
    **dict.fromkeys(("md:hidden", "lg:hidden", "d-md-none", "d-lg-none"), Role.HIDDEN),
    **dict.fromkeys(("widget", "print:hidden"), Role.WIDGET),
    **dict.fromkeys(("block", "d-block"), Role.BLOCK),
    "br": Role.LINE_BREAK,
    "quote": Role.QUOTE,
}
BODY_NAME = re.compile(r"(?:article|entry|post|story|news) ?(?:body|content|text)$")

# Names that describe a state or a taxonomy term, not the element itself.
NEUTRAL_NAME = re.compile(
    r"^(?:tag|category|format|topic|type|status|series) "
    r"|\b(?:has|with|without|no|not|non|is|and|for) "
    r"|\b(?:enabled|disabled|free)$|commentary"
)
# The keywords that are also what a section of an article can be about.
TOPIC_NAME = re.compile(
    "advertising|banner|button|categories|feedback|login|logo|menu|meta|modal|navigation|overlay"
    "|popular|popup|print|privacy|promotion|recommendation|search|sharing|social|subscription|tags"
    "|tools|trending"
)
