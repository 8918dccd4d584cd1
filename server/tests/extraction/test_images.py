import pytest

from tests.extraction.pages import SITE_URL, extract_between_paragraphs, select_all

IMAGE = '<img src="/mill.jpg">'


@pytest.mark.parametrize(
    "markup",
    [
        IMAGE,
        '<img src="data:image/gif;base64,R0lG" data-src="/mill.jpg">',
        '<img src="/placeholder.png" data-large="/mill.jpg">',
        '<img src="/small.jpg" srcset="/small.jpg 400w,/mill.jpg 1200w, /huge.jpg 4000w">',
        '<picture><source srcset="/small.jpg, /mill.jpg 2x"><img></picture>',
        f'<img data-src="/mill.jpg"><noscript>{IMAGE}</noscript>',
        f"<noscript>{IMAGE}</noscript>",
        '<img srcset="/dot.gif" data-srcset="/mill.jpg 900w">',
        '<div data-src="/mill.jpg"></div>',
        f'<a class="popup" href="/mill-full.jpg">{IMAGE}</a>',
        f"<button>{IMAGE}Enlarge</button>",
        '<img id="archive-search-photo" src="/mill.jpg">',
    ],
)
def test_keeps_an_image_once_and_in_position(markup):
    article = extract_between_paragraphs(markup)

    assert select_all(article, "p[1]/following::img/@src") == [f"{SITE_URL}/mill.jpg"]


@pytest.mark.parametrize(
    "markup",
    [
        '<img src="/count.gif" width="1" height="1">',
        '<img src="/emoji/smile.png">',
        '<img src="/plugins/consent-gate/assets/blocked.png">',
        f'<div class="banner"><a href="https://shop.example/sale">{IMAGE}</a></div>',
        f'<div class="author-box">{IMAGE}</div>',
    ],
)
def test_removes_a_decorative_image(markup):
    assert select_all(extract_between_paragraphs(markup), ".//img") == []


@pytest.mark.parametrize(
    "markup",
    [
        f"<figure>{IMAGE}<figcaption>The mill pond</figcaption></figure>",
        f'<div class="wp-caption">{IMAGE}<p class="wp-caption-text">The mill pond</p></div>',
        f'<p>{IMAGE}</p><p class="imageCaption">The mill pond</p>',
        f'<div class="photo">{IMAGE}<span>The mill pond</span></div>',
        '<img src="/mill.jpg" alt="The mill pond"><p>The mill pond</p>',
        f'{IMAGE}<p class="caption"><span class="sr-only">Caption</span>The mill pond</p>',
        f'{IMAGE}<div class="caption"><p>The mill…</p><p>The mill pond</p></div>',
        f"<p>{IMAGE}</p><p><em>The mill pond</em></p>",
        f'<p>{IMAGE}</p><p style="text-align: center">The mill pond</p>',
    ],
)
def test_moves_a_caption_into_its_figure(markup):
    article = extract_between_paragraphs(markup)

    assert [element.tag for element in select_all(article, ".//*[text()='The mill pond']")] == [
        "figcaption"
    ]


@pytest.mark.parametrize("label", ["Credit...", "Image source,", "hide caption", "Pin"])
def test_removes_an_interface_label_from_a_caption(label):
    article = extract_between_paragraphs(
        f'<figure>{IMAGE}<figcaption>The pond.<span class="css-1a">{label}</span>'
        "<span>Edda Quill</span></figcaption></figure>"
    )

    assert select_all(article, ".//figcaption/text()") == ["The pond. Edda Quill"]


def test_puts_a_credit_on_a_line_of_its_own():
    article = extract_between_paragraphs(
        f'<figure>{IMAGE}<figcaption>The pond</figcaption><p class="credit">Edda Quill</p></figure>'
    )

    assert "<figcaption>The pond<br> Edda Quill</figcaption>" in article.html


def test_groups_the_slides_of_a_gallery():
    article = extract_between_paragraphs(
        '<ul class="slideshow"><li><img src="/wheel.jpg"><p class="caption">Wheel</p>1 of 2</li>'
        '<li hidden><img src="/stones.jpg"><p class="caption">Stones</p>2 of 2</li></ul>'
    )

    captions = select_all(article, "figure[@data-block='gallery']/figure/figcaption/text()")
    assert captions == ["Wheel", "Stones"]


def test_fills_the_width_of_a_url_template():
    article = extract_between_paragraphs('<img data-src="/{width}{density}/mill.jpg">')

    assert select_all(article, ".//img/@src") == [f"{SITE_URL}/1200/mill.jpg"]


def test_keeps_images_that_differ_only_in_their_query():
    article = extract_between_paragraphs('<img src="/photo.jpg?id=1"><img src="/photo.jpg?id=2">')

    assert len(select_all(article, ".//img")) == 2


@pytest.mark.parametrize(
    "template",
    [
        "<figure>{}<figcaption>{}</figcaption></figure>",
        "<div>{}<div>{}</div></div>",
        "{}<p><i>{}</i>",
    ],
)
def test_keeps_a_link_in_a_caption(template):
    article = extract_between_paragraphs(template.format(IMAGE, 'The <a href="/pond">pond</a>'))

    assert select_all(article, "figure/figcaption/a/@href") == [f"{SITE_URL}/pond"]


@pytest.mark.parametrize("tag", ["p", "div"])
def test_keeps_a_paragraph_that_an_image_floats_in(tag):
    article = extract_between_paragraphs(f"<{tag}><span>The pond is full. {IMAGE}</span></{tag}>")

    assert select_all(article, "p[2]/text()") == ["The pond is full."]


def test_moves_the_text_beside_a_credit_into_the_figure():
    text = '<div class="image-text">The pond. <span class="credit">Edda Quill</span></div>'

    article = extract_between_paragraphs(IMAGE + text)

    assert select_all(article, "figure/figcaption/text()") == ["The pond. Edda Quill"]
