"""Vocabulary that several detectors share, in the notation of `compile_phrases`."""

PARENT = r"(?:(?:step ?)?(?:mum|mom|mam|mother|dad|father)|parents?|carers?|family)"
RELATIVE = (
    rf"(?:{PARENT}|(?:step ?)?(?:brother|sister)|uncle|aunt|auntie|grandad|cousin|coach"
    r"|boyfriend|girlfriend|bf|partner)"
)
