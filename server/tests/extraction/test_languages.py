import pytest

from tests.extraction.pages import (
    BODY,
    CLOSING,
    OPENING,
    extract_between_paragraphs,
    extract_content,
    get_block_texts,
)


@pytest.mark.parametrize(
    "text",
    [
        "La suite après cette publicité",
        "Partager sur Facebook",
        "Crédit photo\u00a0: Edda Quill",
        "Il vous reste 62,5 % de cet article à lire.",
        "Sigue leyendo después de la publicidad",
        "Suscríbete a la Gaceta y recibe las noticias del molino.",
        "Actualizado el 3 de mayo de 2026",
        "Condividi questo articolo",
        "RIPRODUZIONE RISERVATA",
        "Questo sito utilizza i cookie per migliorare la visita.",
        "CONTINUA DEPOIS DA PUBLICIDADE",
        "Siga-nos nas redes sociais.",
        "Receba as notícias do moinho no seu e-mail.",
        "Tekst gaat verder onder de foto",
        "Schrijf je in voor de wekelijkse nieuwsbrief.",
        "Beeld: Edda Quill",
    ],
)
def test_removes_a_boilerplate_line(text):
    assert get_block_texts(extract_between_paragraphs(f"<p>{text}</p>")) == [OPENING, CLOSING]


@pytest.mark.parametrize(
    "text",
    [
        "La publicité a payé la première roue.",
        "Publié le 3 mai, le rapport salue les bénévoles.",
        "«Abonnez-vous», a lancé le meunier.",
        "Publicado en 1921, el plano estuvo perdido durante décadas.",
        "Las ventas subieron tras la publicidad.",
        "La stampa locale ha seguito i lavori.",
        "Le vendite crescono dopo la pubblicità.",
        "Os moradores vão compartilhar a farinha.",
        "As vendas subiram após a publicidade.",
        "Delen van het wiel zijn van eikenhout.",
        "Het artikel gaat verder in op de kosten.",
    ],
)
def test_keeps_a_sentence_that_resembles_boilerplate(text):
    assert text in get_block_texts(extract_between_paragraphs(f"<p>{text}</p>"))


@pytest.mark.parametrize(
    "text",
    [
        "Edda Quill est rédactrice à la Gazette.",
        "Edda Quill es corresponsal en la costa.",
        "Edda Quill è una giornalista e vive al mare.",
        "Edda Quill é jornalista e vive no litoral.",
        "Edda Quill is verslaggever bij de Gazette.",
    ],
)
def test_removes_a_closing_biography(text):
    assert get_block_texts(extract_content(f"{BODY}<p>{text}</p>")) == [OPENING, CLOSING]
