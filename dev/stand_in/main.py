"""The stand-in for every external service. Run `uvicorn stand_in.main:app` from dev/."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from stand_in import channels, faults, health, opml, proxy
from stand_in.fever.router import router as fever_router
from stand_in.illustrations.router import router as illustrations_router
from stand_in.loopback import LOOPBACK_ORIGIN_PATTERN
from stand_in.podcasts.router import router as podcasts_router
from stand_in.providers.router import router as providers_router
from stand_in.publishers.router import router as publishers_router
from stand_in.speech.router import router as speech_router
from stand_in.translation.router import router as translation_router

app = FastAPI(title="Earshot stand-in")

app.add_middleware(faults.FaultMiddleware)
# The last middleware added is the outermost, so injected faults also carry CORS headers.
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)

app.include_router(health.router)
app.include_router(faults.router)
app.include_router(proxy.router)
app.include_router(illustrations_router)
app.include_router(publishers_router)
app.include_router(podcasts_router)
app.include_router(channels.router)
app.include_router(opml.router)
app.include_router(speech_router)
app.include_router(translation_router)
app.include_router(providers_router)
app.include_router(fever_router)
