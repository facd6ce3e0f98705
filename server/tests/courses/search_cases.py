"""Queries that the sample archive and the full dataset must both answer."""

TITLE_CASES = [
    ("law", "Law"),
    ("@law", "Law"),
    ("law -", "Law"),
    ("AI", "Artificial Intelligence"),
    ("PE", "Physical Education"),
    ("maths", "Mathematics"),
    ("psy", "Psychology"),
    ("phsycology", "Psychology"),
    ("psychology leeds", "Psychology"),
    ("C++", "Software Engineering"),
]
PROVIDER_CASES = [
    ("kings college", "King's College London"),
    ("King’s College", "King's College London"),
    ("university of leeds", "University of Leeds"),
    ("leeds uni", "University of Leeds"),
    ("psychology leeds", "University of Leeds"),
    ("Goldsmiths, University of London", "Goldsmiths, University of London"),
    ("london school of economics", "LSE"),
    ("northumbria", "Northumbria University"),
]
SYMBOL_QUERIES = ["C++", "@law", "law -", '"', "%", "*", "\U0001f600", "title:(law", "\0"]
