"""Reduces the many spellings of a message to the two forms that the detectors match."""

import re
import unicodedata

from glin_profanity import convert_homoglyphs

# Combining marks, enclosing marks (keycap digits) and format characters (zero-width joiners).
INVISIBLE_CATEGORIES = frozenset({"Mn", "Me", "Cf"})

SENTENCE_END = "."

EXPANSIONS = {
    "abt": "about",
    "addy": "address",
    "any1": "anyone",
    "aint": "are not",
    "anybody": "anyone",
    "arent": "are not",
    "bout": "about",
    "cannot": "can not",
    "cant": "can not",
    "couldnt": "could not",
    "cud": "could",
    "didnt": "did not",
    "disapear": "disappear",
    "dissapear": "disappear",
    "dissappear": "disappear",
    "doesnt": "does not",
    "dont": "do not",
    "every1": "everyone",
    "everybody": "everyone",
    "everyones": "everyone is",
    "gimme": "give me",
    "gona": "going to",
    "gonna": "going to",
    "hadnt": "had not",
    "hasnt": "has not",
    "havent": "have not",
    "hes": "he is",
    "id": "i would",
    "idk": "i do not know",
    "ill": "i will",
    "im": "i am",
    "imma": "i am going to",
    "ima": "i am going to",
    "irl": "in real life",
    "isnt": "is not",
    "ive": "i have",
    "lemme": "let me",
    "meself": "myself",
    "msg": "message",
    "msgs": "messages",
    "mustnt": "must not",
    "no1": "no one",
    "nobody": "no one",
    "nobodys": "no one is",
    "noone": "no one",
    "num": "number",
    "ppl": "people",
    "r": "are",
    "rly": "really",
    "rents": "parents",
    "shes": "she is",
    "shud": "should",
    "shouldnt": "should not",
    "shouldve": "should have",
    "some1": "someone",
    "somebody": "someone",
    "thats": "that is",
    "theres": "there is",
    "theyd": "they would",
    "theyll": "they will",
    "theyre": "they are",
    "tryna": "trying to",
    "txt": "text",
    "u": "you",
    "ur": "your",
    "urs": "yours",
    "urself": "yourself",
    "urselves": "yourselves",
    "wana": "want to",
    "wanna": "want to",
    "wasnt": "was not",
    "wat": "what",
    "wats": "what is",
    "wer": "where",
    "werent": "were not",
    "whats": "what is",
    "wheres": "where is",
    "wont": "will not",
    "wot": "what",
    "wots": "what is",
    "wouldnt": "would not",
    "y": "why",
    "ya": "you",
    "yer": "your",
    "youd": "you would",
    "youll": "you will",
    "youre": "you are",
    "yr": "your",
}

PUNCTUATION_VARIANTS = str.maketrans("’‘。", "''.")
DIGITS_AS_LETTERS = str.maketrans("01345", "oieas")
DIGIT_INSIDE_WORD = re.compile(r"(?<=[a-z])[01345]{1,2}(?=[a-z])")
STRETCHED_LETTER = re.compile(r"([a-z])\1{2,}")
MISSPELT_HAVE = re.compile(r"\b(should|would|could|must) of\b")
# "2" is "to" after these words, and a number elsewhere.
DIGIT_AS_TO = re.compile(
    r"\b(want|need|going|have|got|talk|speak|come|go|used|like|love|not|deserve|scared|move) 2\b"
)
# "ur" is "you are" before a word that cannot follow a possessive.
MISSPELT_YOU_ARE = re.compile(
    r"\b(?:ur|your) (?=(?:a|an|at|in|on|not|so|such|the|with|going|gonna|never|always|really|too"
    r"|actually|literally|just|still|getting|being|my|like|as|way (?:too|more))\b)"
)
FILLER_WORD = re.compile(
    r"(?<!\S)(?:so|really|just|actually|literally|honestly|genuinely|seriously|lowkey|kinda|very"
    r"|even|ever|still|totally|proper|properly|tbh|ngl|btw|rn|omg|bro|mate|please|pls|plz) "
)
SPACED_CHARACTERS = re.compile(r"(?<!\S)(?:\S ){3,}\S(?!\S)")
WORD_OR_SENTENCE_END = re.compile(r"[a-z0-9]+|[.!?](?= |$)")


def normalize_characters(text: str) -> str:
    """Return `text` in lower case with single spaces, without accents or look-alike letters."""
    decomposed = unicodedata.normalize("NFKD", text.translate(PUNCTUATION_VARIANTS))
    visible = "".join(
        character
        for character in decomposed
        if unicodedata.category(character) not in INVISIBLE_CATEGORIES
    )
    return " ".join(convert_homoglyphs(visible).lower().split())


def normalize_words(characters: str) -> str:
    """Return the words of `characters`, each followed by a space, with slang spelled out.

    Every sentence ends with the token `SENTENCE_END`, so that a phrase cannot span two sentences.
    """
    text = DIGIT_INSIDE_WORD.sub(
        lambda match: match[0].translate(DIGITS_AS_LETTERS), characters.replace("'", "")
    )
    text = MISSPELT_YOU_ARE.sub("you are ", MISSPELT_HAVE.sub(r"\1 have", text))
    text = DIGIT_AS_TO.sub(r"\1 to", text)
    tokens = WORD_OR_SENTENCE_END.findall(STRETCHED_LETTER.sub(r"\1", text))
    words = [EXPANSIONS.get(token, token) if token.isalnum() else SENTENCE_END for token in tokens]
    return " ".join([*words, SENTENCE_END, ""])


def join_spaced_characters(characters: str) -> str:
    """Return `characters` with each run such as "w w w ." written without its spaces."""
    return SPACED_CHARACTERS.sub(lambda match: match[0].replace(" ", ""), characters)


def remove_filler_words(words: str) -> str:
    """Return `words` without the intensifiers and interjections that can interrupt a phrase."""
    return FILLER_WORD.sub("", words)


def compile_phrases(*phrases: str) -> re.Pattern[str]:
    """Compile `phrases` into one pattern of whole words over the output of `normalize_words`.

    Slang is already spelled out in that text: "im" is "i am" and "nobody" is "no one".

    A phrase is a regular expression with two additions: ` ~ ` stands for up to three words, and
    `$` for the end of a sentence. Phrases use bounded repetition only, so matching is linear.
    """
    source = "|".join(f"(?:{phrase})" for phrase in phrases)
    source = source.replace(" ~ ", r" (?:\w{1,20} ){0,3}").replace("$", re.escape(SENTENCE_END))
    return re.compile(rf"(?<!\S)(?:{source})(?= )")
