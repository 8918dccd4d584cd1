"""What tags, ARIA roles, classes and ids say about an element.

The regexes match one class name or id, written as lowercase words separated by spaces.
"""

from enum import Enum, auto

from earshot.extraction.text import compile_alternatives


class Role(Enum):
    """The function of an element in its page. The first member that applies takes precedence."""

    COMMENTS = auto()
    RELATED = auto()
    CHROME = auto()
    CAPTION = auto()
    WIDGET = auto()
    HIDDEN = auto()
    GALLERY = auto()
    PRODUCT = auto()
    LEAD = auto()
    BODY = auto()


TAG_ROLES = {
    "aside": Role.RELATED,
    "button": Role.WIDGET,
    "figcaption": Role.CAPTION,
    "footer": Role.CHROME,
    "label": Role.WIDGET,
    "menu": Role.CHROME,
    "nav": Role.CHROME,
    "noscript": Role.HIDDEN,
}
CHROME_ARIA_ROLES = {
    *("alert", "alertdialog", "banner", "complementary", "contentinfo", "dialog"),
    *("menu", "menubar", "navigation", "search", "toolbar", "tooltip"),
}

# Names that describe a state, a taxonomy term or a page builder's grid, not the element itself.
NEUTRAL_NAME = compile_alternatives(r"""
    ^(?:tag|category|format|topic|type|status|series)_  \b(?:has|with|without|no|not|is|and)_
    ^elementor_widget(?:_wrap|_container|_text_editor|_image|_heading|_theme_post_content)?$
    ^hs_cos  ^so_widget  ^siteorigin  \b(?:enabled|disabled|open|free)$  ^overflow
""")

NAME_PATTERNS = {
    Role.COMMENTS: compile_alternatives(r"""
        comment(?!ary)  kommentar  comentario  disqus  \brespond\b  \breplies  trackback  pingback
    """),
    Role.RELATED: compile_alternatives(r"""
        related  recommend  recirc  read_?(?:more|next|also)  also_?(?:read|like)  see_?also
        more_?(?:stories|articles|news|posts|from|on\b|links)  popular  trending  most_?read
        \bsimilar  yarpp  \bcrp\b  verwandt  mehr_?zum  lesetipp  empfehl  relacionad  lire_?aussi
        (?:recent|latest|other|next|prev|previous)_?(?:post|stor|article|news)  up_?next
    """),
    Role.CHROME: compile_alternatives(r"""
        sidebar  footer  \bnav(?:i|bar|igation)?\b  menu\b  breadcrumb  masthead  pagination
        \bpager\b  toolbar  \bskip  \blogin  \bsearch  \brail\b  \btoc\b  table_of_contents
        newsletter  subscri(?:be|ption)\b  sign_?up  mailchimp  mc4wp  \bopt_?in\b  \bcta\b  donat
        \bads?\b  advert  adsense  adsby  \badslot  \bdfp  sponsor  werbung  \banzeige\b  publicid
        outbrain  taboola  promo(?!ted)  \bshar(?:e|ing)  shariff  addthis  addtoany  \ba2a\b
        byline  \bauthors?(?!it)  \bautor(?:en)?\b  \bbio\b  avatar  \btags\b  \btag_?(?:list|cloud)
        \bcategories  \bpost_?meta  \blogo\b  \brating  \blikes?\b  \breactions?\b  feedback
    """),
    Role.CAPTION: compile_alternatives(r"""
        caption  \bcredits?\b  cutline  bildunter  bildtext  \blegende?\b  copyright
        (?:image|img|photo|picture|media|figure)_?(?:desc|source|text|info|title|meta)
    """),
    Role.WIDGET: compile_alternatives(r"""
        cookie  consent  gdpr  onetrust  didomi  borlabs  privacy  modal  popup  overlay  tooltip
        social  widget  \bfollow\b  \bmeta(?:data)?\b  \bdate\b  timestamp  reading_?time  \bbtn\b
        \bbuttons?\b  \bprint\b  disclaimer  disclosure  editsection  \bbanner  \btools\b
    """),
    Role.HIDDEN: compile_alternatives(r"""
        ^hidden$  ^hide$  ^invisible$  sr_only  screen_?reader  visually_?hidden  noprint
    """),
    Role.GALLERY: compile_alternatives("galler[yi]  galerie  slideshow  carousel  slider  swiper"),
    Role.PRODUCT: compile_alternatives(r"\bproduct\b  \bprodukt  affiliate  \bdeal\b  buy_?box"),
    Role.LEAD: compile_alternatives(r"""
        \blea?de?\b  \bintro  standfirst  \bdek\b  \bchapo  vorspann  anriss  einleitung  teaser
        summary  excerpt  abstract  entradilla
    """),
    Role.BODY: compile_alternatives(r"(?:article|entry|post|story|news)_?(?:body|content|text)$"),
}
