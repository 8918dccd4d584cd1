"""Online voices from an engine that implements `/v1/audio/speech`."""
