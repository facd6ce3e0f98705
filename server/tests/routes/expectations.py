"""Who may call each operation of the OpenAPI file. A new route fails the walk until it is here."""

from dataclasses import dataclass
from enum import Enum, auto

from app.users.models import Role


class Scope(Enum):
    """What the id in a route's path names."""

    # The path has no id, or the id of a catalogue entry.
    NO_RECORD = auto()
    # One of the caller's own records. Another student's id reaches nothing of that student's.
    CALLER = auto()
    # A record of one school. Callers from another school get 404.
    SCHOOL = auto()


@dataclass(frozen=True)
class Access:
    # None when the route needs no sign-in.
    roles: tuple[Role, ...] | None
    scope: Scope = Scope.NO_RECORD


OPERATION_IDS_BY_ACCESS = {
    Access(roles=None): """
    checkAge createAccount getHealth getReadiness lookUpSchool refreshTokens requestPasswordReset
    signInWithEmail signInWithSchoolCode signOut
    """,
    Access(tuple(Role)): """
    changePassword exportAccount getApprenticeship getCareer getCourse getLeagueTable
    getMembership getProfile getStrongestFits listApprenticeships listCareers listCourseSubjects
    listOpenDays listQualifications listSectors requestAccountDeletion requestConsent
    searchCourses
    """,
    Access((Role.TEACHER, Role.MODERATOR)): """
    getSchoolChat setSchoolChat
    """,
    Access((Role.STUDENT,)): """
    addChoice addGoal adoptPet askBoothQuestion assignDormSlot assignHouse bookOpenDay
    buyDecoration changeAccountSettings clearGuideConversation completeActivity
    completeChallengeItem completeOnboarding exploreApprenticeship exploreCareer exploreCourse
    feedPet getAccountSettings getActivity getApplication getArcadeContent getArcadeProgress
    getAvatarStudio getBusiness getCareerMatches getChatOverview getCv getDorm getGrades
    getGuideConversation getInterestQuiz getLeaderboard getLifeDesignQuestions getOnboarding
    getPassport getPetCare getQuestBoard getSkillsGarden getStatement getStatementStudio
    getTrophyCabinet getWorld joinSchool listActivityStates listApprenticeshipApplications
    listAssessmentAttempts listAssessmentScenarios listBlockedPlayers listBookings
    listBoothQuestions listBooths listCareerActivities listChatMessages listInterviewAttempts
    listInterviewFormats listLessons listLetters listMemories listPins listPlacements
    listProgrammes listSkillEvidence listTasters recordArcadePlay recordAvatarStudioVisit
    recordCourseComparison removeChoice renamePet rerollDisplayName saveActivityAnswers saveAvatar
    saveBusiness saveCv saveGardenTheme saveGrades saveInterestAnswers saveMemorySettings
    saveStatement sendChatMessage sendGuideMessage submitAssessment submitInterviewAnswer
    suggestCvWording tickRubricItem untickRubricItem updateChoice visitBooth
    """,
    Access((Role.STUDENT,), Scope.CALLER): """
    cancelBooking createLetter deleteApprenticeshipApplication deleteLetter deleteMemory
    deletePassportEntry deletePin deletePlacement saveApprenticeshipApplication savePassportEntry
    savePin savePlacement unblockPlayer
    """,
    Access((Role.STUDENT,), Scope.SCHOOL): """
    blockPlayer claimQuest reportChatMessage setChatReaction
    """,
    Access((Role.TEACHER,)): """
    createClass getQuestOptions getTeacherOverview
    """,
    Access((Role.TEACHER,), Scope.SCHOOL): """
    assignStudent createClassQuest deleteClass deleteClassQuest exportClassRecord
    exportStudentRecord getClass getClassQuest getStudentRecord importRoster listClassQuests
    previewRoster releaseStudent removeStudent renameClass renameStudent replaceClassCode
    replaceUnusedCards resetStudentPassword
    """,
    Access((Role.MODERATOR,)): """
    listModerationItems listModerationLogEntries listModerationQuestions
    """,
    Access((Role.MODERATOR,), Scope.SCHOOL): """
    answerModerationQuestion decideModerationItem getModerationItem muteItemAuthor
    rejectModerationQuestion unmuteItemAuthor
    """,
}
EXPECTED_ACCESS = {
    operation_id: access
    for access, operation_ids in OPERATION_IDS_BY_ACCESS.items()
    for operation_id in operation_ids.split()
}
