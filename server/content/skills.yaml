- id: leadership
  description: Making a call, and bringing other people with you.
  suggestions:
    - {title: Run your business for a month, art: rocket, screen: Business}
    - {title: Take on the assessment centre, art: clipboard, screen: AssessmentCentre}
    - {title: Plan a university open day, art: spiral_calendar, screen: OpenDays}
- id: resilience
  description: Keeping going when the first try doesn't work.
  suggestions:
    - {title: See a taster week through to the end, art: test_tube, screen: Tasters}
    - {title: Track an apprenticeship application, art: hammer_and_wrench, screen: ApprenticeshipBrowser}
- id: empathy
  description: Noticing how someone else feels, and what they need.
  suggestions:
    - {title: Find out what a nurse does all day, art: ambulance, screen: CareerProfile, id: nurse}
    - {title: Look after your pet, art: dog_face, screen: Dorm}
- id: communication
  description: Saying it clearly, and listening properly.
  suggestions:
    - {title: Practise an interview, art: microphone, screen: InterviewRooms}
    - {title: Finish a section of your CV, art: memo, screen: CvWorkshop}
    - {title: Visit a booth at the Employer Fair, art: circus_tent, screen: EmployerFair}
- id: creativity
  description: Coming up with something that wasn't there before.
  suggestions:
    - {title: Design and test a brand, art: artist_palette, screen: Business}
    - {title: Get a letter from your future self, art: love_letter, screen: LifeDesign}
- id: teamwork
  description: Doing your part, so that everyone can do theirs.
  suggestions:
    - {title: Try a group exercise, art: handshake, screen: AssessmentCentre}
    - {title: Join a team for work experience, art: briefcase, screen: WorkExperience}
- id: problem_solving
  description: Breaking a hard thing into pieces that you can crack.
  suggestions:
    - {title: Program a robot's route, art: robot, screen: ArcadeGame, id: robot-route}
    - {title: Crack a case in a course taster, art: microscope, screen: Tasters}
