from fastapi import APIRouter, Response

from stand_in.content_files import get_or_404
from stand_in.illustrations.drawing import PALETTES, render_illustration

router = APIRouter(prefix="/illustrations")


@router.get("/{palette_name}/{seed}.png")
def get_illustration(palette_name: str, seed: str) -> Response:
    palette = get_or_404(PALETTES, palette_name)
    return Response(render_illustration(palette, seed), media_type="image/png")
