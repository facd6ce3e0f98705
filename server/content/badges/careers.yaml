- id: first-steps
  name: First Steps
  description: Explore your first career.
  art: compass
  district: careers
  rule: { activity: career_explored }
- id: job-spotter
  name: Job Spotter
  description: Explore 10 careers.
  art: magnifying_glass_tilted_left
  district: careers
  rule: { activity: career_explored, count: 10 }
- id: career-expert
  name: Career Expert
  description: Explore 50 careers.
  art: globe_showing_europe_africa
  district: careers
  rule: { activity: career_explored, count: 50 }
- id: know-yourself
  name: Know Yourself
  description: Finish the interests quiz.
  art: puzzle_piece
  district: careers
  rule: { activity: interest_quiz_completed }
- id: out-there
  name: Out There
  description: Log a real work placement.
  art: hiking_boot
  district: careers
  rule: { activity: placement_logged }
- id: first-day
  name: First Day
  description: Finish a work experience programme.
  art: briefcase
  district: careers
  rule: { activity: programme_completed }
- id: all-rounder
  name: All-rounder
  description: Finish 5 work experience programmes.
  art: office_building
  district: careers
  rule: { activity: programme_completed, count: 5 }
- id: earn-and-learn
  name: Earn and Learn
  description: Explore 5 apprenticeships.
  art: hammer_and_wrench
  district: careers
  rule: { activity: apprenticeship_explored, count: 5 }
- id: networker
  name: Networker
  description: Visit 10 booths at the Employer Fair.
  art: handshake
  district: careers
  rule: { activity: employer_visited, count: 10 }
- id: paper-trail
  name: Paper Trail
  description: Complete 4 sections of your CV.
  art: memo
  district: careers
  rule: { activity: cv_section_completed, count: 4 }
- id: cool-head
  name: Cool Head
  description: Practise all 5 kinds of interview.
  art: microphone
  district: careers
  rule: { activity: interview_completed, count: 5, distinct: true }
- id: centre-stage
  name: Centre Stage
  description: Finish a whole assessment centre.
  art: clipboard
  district: careers
  rule: { activity: assessment_completed }
