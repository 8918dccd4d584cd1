"""Phrases that mark boilerplate, matched against lowercase text. `_` stands for a space."""

from earshot.extraction.text import compile_alternatives

_RELATED_LABELS = r"""
    read_(?:more|also|next|on)\b  also_(?:read|see|on)\b  see_(?:also|more)  related  recommended
    more(?:_\w+){0,2}_(?:stories|news|coverage|articles)  more_(?:on|from|in|about|like_this)\b
    (?:more|read|watch|next|previous|previously|earlier)(?=:)  up_next  don.t_miss  must.read
    you_(?:may|might)(?:_also)?_(?:like|enjoy|be_interested)  further_reading  trending
    most_(?:read|popular)  similar_(?:posts|articles|stories)  editors?.?s?_picks
    lesen?_sie_(?:auch|hier|mehr|dazu)  lies_auch  auch_(?:interessant|lesenswert|spannend)
    mehr_(?:zum_thema|dazu|zu|aus|von|lesen)\b  siehe_auch  zum_(?:thema|weiterlesen)  lesetipp
    (?:ähnliche|weitere|verwandte|empfohlene)_(?:artikel|beiträge|themen)  passend_dazu
    das_könnte_(?:sie|dich|dir|ihnen|euch)(?:_auch)?  (?:[àa]_)?(?:lire|voir)_(?:aussi|également)
    sur_le_même_sujet  le[ae]r?_(?:también|más)  (?:también_)?te_puede_interesar
    (?:notas|noticias)_relacionadas  (?:leia|veja)_(?:também|mais)  leggi_anche  lees_ook
    (?:czytaj|zobacz)_(?:też|także|również|więcej)  читайте_также  baca_juga  dowiedz_się_więcej
    関連記事  相关(?:阅读|文章|新闻)  延伸阅读  관련_?기사
"""
RELATED_PREFIX = compile_alternatives(_RELATED_LABELS, r"\W*{}")
RELATED_LABEL = compile_alternatives(
    _RELATED_LABELS, r"\W*{}(?: (?:stor|article|post|link|news|content|cover|read|inter)\w*)?\W*$"
)

# The start of a link's text that is a command, an address, a credit or a date.
NON_HEADLINE = compile_alternatives(
    r"""
    https?://  www\.  (?:buy|shop|order|download|subscribe|follow|join|visit|hier|jetzt|zurück)\b
    sign_(?:up|in)  log_?in  share_(?:on|this|via)  (?:view|see|show|browse)_(?:all|more)  leave_a
    (?:more|all)_(?:posts|articles|stories|from|info)  learn_more  continue_reading  back_to
    read_(?:the_)?(?:full|rest|more)  \d+_comments  check_out_our  weiterlesen  mehr_erfahren
    (?:mehr|weitere?)_info  alle_(?:artikel|beiträge)  zur_(?:\w+_)?\w*übersicht
    (?:previous|next|vorherige\w?|nächste\w?)(?:_\w+){1,2}\W*$
    ©  (?:\d\d?\.?_\w+|\w+_\d\d?,)_\d{4}(?:$|_\d)
    """,
    r"^\W*{}",
)

# A breadcrumb trail, or a name followed by its item count.
CATEGORY_LABEL = compile_alternatives(r"\w_(?:-?>|›)_\w  _\(\d{1,3}\)$")

# A phrase anywhere in a link's text that makes the link a button.
CALL_TO_ACTION = compile_alternatives(
    r"""
    (?:click|tap)(?:p?ing)?_here  ^click_to  hier_klicken  (?:sie|ihr|du|es)_hier\W*$
    (?:bestellen|spenden|unterstützen|sichern)[.!]
    """,
    r"\b{}",
)

# The whole text of a block. Bare punctuation matches too.
INTERFACE_LABEL = compile_alternatives(
    r"""
    advert(?:isement|ising)?s?  ads?  sponsored(?:_\w+)?  anzeige  werbung  publicité  publicidade?
    pubblicità  reklama  реклама  广告  広告  スポンサーリンク  광고
    (?:advertisement\W+)?(?:story|article|content)_continues(?:_\w+){0,4}
    (?:advertisement\W+)?(?:scroll_to_)?continue_(?:reading|with_content)(?:_\w+){0,3}
    share(?:_(?:this|on|via|it|article|story|post)(?:_\w+){0,2})?  like  (?:\w+_)?teilen(?:_mit)?
    partager  compartir  compartilhar  gefällt_mir  tweet(?:en)?  pin_it  print  drucken  copy_link
    (?:(?:facebook|twitter|whatsapp|linkedin|pinterest|reddit|flipboard|e-?mail|share)\W*)+
    (?:\d+_|no_|keine_|view_|show_)?(?:comments?|kommentare?|shares)  leave_a_(?:comment|reply)
    loading  close  subscribe  newsletter  sign_up  back_to_top  nach_oben  zurück  weiterlesen
    \d+.min(?:ute)?s?_read  (?:reading_time|lesezeit|lesedauer).{0,20}  listen_to_this_\w+
    (?:click|tap)_(?:\w+_)?to_(?:enlarge|expand|zoom)  (?:show|load)_(?:more|less)
    """,
    r"\W*{}?\W*$",
)

# The whole text of an element inside a caption.
CAPTION_LABEL = compile_alternatives(
    r"(?:image_|photo_|media_)?(?:credits?|caption)  (?:show|hide|toggle)_caption  image_source",
    r"{}[.,…]*$",
)

# A photo credit at the end of a caption.
TRAILING_CREDIT = compile_alternatives(
    r"credits?:  (?:photo|image|foto|bild)s?(?::|_(?:by|via|courtesy)\b)  ©", r"(?<!\w){}.{2,60}$"
)

# The start of a short line about the article.
METADATA_LINE = compile_alternatives(
    r"""
    (?:last_|first_|originally_)?(?:published|updated|posted|modified)_(?:on|at|in|by)\b
    (?:last_)?(?:published|updated|posted).{0,12}\d  filed_(?:under|in)  tagged\b
    (?:veröffentlicht|aktualisiert|geschrieben|gepostet|erstellt)(?::|_(?:am|in|von)\b)
    """,
    r"\W*{}",
)

# The start of a credit or a taxonomy line, which may be a full sentence.
CREDIT_LINE = compile_alternatives(
    r"""
    (?:tags?|topics|categor(?:y|ies)|kategorien?|schlagw\w+|themen)_?:  permali(?:nk|en)\b
    this_entry_was_posted  dieser_(?:beitrag|eintrag)_wurde_(?:am|unter|in|veröffentlicht)
    (?:featured_|header_|lead_|cover_|top_)?(?:photo|image)s?(?:_credits?|_source)?_?:
    (?:featured_|header_|lead_|cover_|top_)?(?:photo|image)s?_(?:by|via|courtesy)\b
    (?:fotos?|bild(?:er|quelle|nachweis)?|titelbild|beitragsbild)_?:
    (?:additional_reporting|reporting|editing)_by  ©
    (?:published|posted):  copyright_(?:©|\(c\)|\d{4})
    """,
    r"\W*?{}",
)

# An appeal to the visitor, anywhere in a short paragraph.
SOLICITATION = compile_alternatives(
    r"""
    (?:sign_up|subscribe)\b.{0,60}\bnewsletter  ^(?:sign_up|subscribe)_(?:to|for|now|today|here)\b
    (?:to|in)_your_inbox  (?:our|unsere[nm]?|notre|nuestr[oa])_(?:\S+_){0,3}\S*newsletter
    newsletter_(?:abonnieren|anmelden)  like_us_on  folgen?_(?:sie_)?uns_(?:auf|bei)  suivez-nous
    follow_(?:\S+_){1,4}on_(?:twitter|facebook|instagram|x\b)  follow_(?:\S+_){0,3}@  síguenos
    (?:enable|activate)_javascript  javascript_(?:is_disabled|is_required|aktivier)
    aktivieren?_sie_javascript  your_browser_does(?:_not|n.t)_support  (?:disable|turn_off)_your_ad
    all_rights_reserved  alle_rechte_vorbehalten  appeared_first_on  click_here_(?:to|for)
    (?:may|might|we)_(?:earn|receive|get)_(?:\w+_){0,3}commission  affiliate.links
    share_this_(?:article|story|post)  support_(?:our|independent)_journalism
    already_a_subscriber  (?:can|may)_be_reached_(?:at|by|via)_.{0,40}@  got_a_(?:news_)?tip
    to_(?:reach|contact)_the_(?:reporter|author|editor)  contributed_(?:reporting|to_this_report)
    (?:donate|subscribe)_(?:now|today)  jetzt_(?:\w+_){0,2}(?:spenden|abonnieren)  spenden_sie
    """,
    r"\b{}",
)

CONSENT_NOTICE = compile_alternatives(
    r"""
    (?:we|partners|this_(?:web)?site)_uses?_cookies  (?:wir|webse?ite)_(?:verwende|nutz)\w+_cookies
    (?:verwenden|nutzen)_wir_cookies  nous_utilisons_des_cookies  (?:utilizamos|usamos)_cookies
    (?:please|you)_(?:\w+_){0,3}(?:accept|allow|agree_to|consent_to)_(?:\w+_){0,3}cookies
    """,
    r"\b{}",
)

# The title of an error page or an interstitial.
ERROR_TITLE = compile_alternatives(
    r"""
    (?:error\W+)?40[34]\b  (?:page|file)_not_found  not_found$  access_denied  just_a_moment\W*$
    attention_required  are_you_a_robot  before_you_continue  (?:sign|log)_?in$
    seite_nicht_gefunden
    """,
    r"\W*{}",
)
