from app.catalogue.documents import ContentDocument
from app.catalogue.reader import ContentReader
from app.core.vocabulary import Skill
from app.skills.schemas import SkillGuide

SKILLS_PATH = "skills.yaml"


def load_skill_guides(reader: ContentReader) -> list[SkillGuide]:
    guides = reader.read_items(SKILLS_PATH, SkillGuide)
    missing_skills = sorted(set(Skill) - {guide.id for guide in guides})
    if guides and missing_skills:
        reader.report_problem(guides[-1], "id", f"no entry for {', '.join(missing_skills)}")
    return guides


SKILL_GUIDES = ContentDocument("skill-guides", list[SkillGuide], load_skill_guides)

IMPORTERS = [SKILL_GUIDES.importer]
