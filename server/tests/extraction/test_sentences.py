import pytest

from tests.extraction.pages import list_inserted_blocks

START = "At low tide the water leaves the pond by the"
SENTENCE = f"{START} sluice and turns the wheel."
DEFINITION = "A sliding gate that controls a flow of water."


@pytest.mark.parametrize(
    "markup",
    [
        f'<span class="tooltip">sluice<span class="tooltiptext">{DEFINITION * 3}</span></span>',
        'sluice<span class="material-icons">water_drop</span>',
        'sluice<sup><a href="javascript:void(0)">1</a></sup>',
        'sluice <img src="/gate.png">',
    ],
    ids=["popup", "icon font", "footnote marker", "image"],
)
def test_keeps_a_sentence_whole_around_an_insertion(markup):
    blocks = list_inserted_blocks(f"<p>{START} {markup} and turns the wheel.</p>")

    assert blocks[0] == ("p", SENTENCE)


@pytest.mark.parametrize(
    "name", ["Marlow Creek Milling Holdings Inc.", "Who Stopped the Great Wheel?"]
)
def test_keeps_a_styled_name_that_ends_like_a_sentence(name):
    markup = f"<p><span>The village talked of </span><span>{name}</span> all winter.</p>"

    assert list_inserted_blocks(markup) == [("p", f"The village talked of {name} all winter.")]


def test_removes_a_button_that_follows_the_last_sentence():
    assert list_inserted_blocks(f"<p>{SENTENCE} <button>Expand</button></p>") == [("p", SENTENCE)]


def test_removes_the_permalink_of_a_heading():
    markup = '<h2>The pond<a class="headerlink" href="#pond">¶</a></h2>'

    assert list_inserted_blocks(markup) == [("h2", "The pond")]


def test_keeps_a_word_whole_across_styled_elements():
    markup = '<p><span class="highlight">mill</span><span class="plain">stone</span></p>'

    assert list_inserted_blocks(markup) == [("p", "millstone")]


@pytest.mark.parametrize("text", ["[ad_1]", "[letter form=42]", "{{banner}}"])
def test_removes_an_unexpanded_template_tag(text):
    assert list_inserted_blocks(f"<p>{text}</p>") == []


def test_removes_the_copy_of_a_heading_for_phones():
    markup = '<h2 class="d-none d-md-block">The pond</h2><h2 class="d-md-none">The pond</h2>'

    assert list_inserted_blocks(markup) == [("h2", "The pond")]


def test_restores_a_symbol_that_is_displayed_as_an_image():
    markup = '<p>Let <span hidden><math><mi>h</mi></math></span><img src="/h.png"> be low.</p>'

    assert list_inserted_blocks(markup) == [("p", "Let h be low.")]


def test_keeps_a_label_that_is_nested_in_a_list_item():
    markup = "<ul><li><div><label>Two eggs</label></div></li></ul>"

    assert list_inserted_blocks(markup) == [("ul", "Two eggs")]


def test_keeps_the_number_of_a_cross_reference():
    markup = '<p>Equation <a href="#eq-flow">(3)</a> gives the flow.</p>'

    assert list_inserted_blocks(markup) == [("p", "Equation (3) gives the flow.")]
