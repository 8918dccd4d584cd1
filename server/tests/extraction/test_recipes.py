import json

import pytest

from tests.extraction.pages import BODY, TITLE, extract_page, get_block_texts, select_all

INGREDIENTS = ["500 g rye flour", "2 eggs"]
RECIPE = {"@type": "Recipe", "recipeIngredient": INGREDIENTS}
METHOD = "<h2>Method</h2><ol><li>Mix everything.</li></ol>"


def extract_recipe(content, entity=RECIPE):
    head = f'<script type="application/ld+json">{json.dumps(entity)}</script>'
    return extract_page(f"<article><h1>{TITLE}</h1>{BODY}{content}</article>", head=head)


@pytest.mark.parametrize(
    "markup",
    [
        pytest.param("", id="missing"),
        pytest.param("<table><tr><td>500 g<td>rye flour<tr><td>2<td>eggs</table>", id="table"),
        pytest.param("<ul><li>500 g rye flour</li><li>2 eggs</li></ul>", id="list"),
    ],
)
def test_lists_the_declared_ingredients_once_above_the_method(markup):
    article = extract_recipe(markup + METHOD)

    assert select_all(article, "h2/preceding-sibling::ul/li/text()") == INGREDIENTS


def test_lists_the_ingredients_below_their_heading():
    article = extract_recipe(f"<h2>Ingredients</h2><p>Serves four.</p>{METHOD}")

    assert get_block_texts(article)[2:4] == ["Ingredients", " ".join(INGREDIENTS)]


@pytest.mark.parametrize("entity", [[RECIPE, RECIPE], {"recipeIngredient": [7, None]}])
def test_ignores_ambiguous_or_invalid_ingredients(entity):
    assert select_all(extract_recipe(METHOD, entity), "ul") == []
