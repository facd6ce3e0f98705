# max_score and score_step define the scores that the rules can produce; the server refuses the others.
# A play earns the full reward from target_score upwards.
- id: higher-or-lower
  title: Higher or Lower
  skill: problem_solving
  max_score: 50
  score_step: 1
  target_score: 10
- id: salary-or-bluff
  title: Salary or Bluff
  skill: problem_solving
  max_score: 500
  score_step: 10
  target_score: 300
- id: sixty-second-ceo
  title: Sixty Second CEO
  skill: leadership
  max_score: 1500
  score_step: 1
  target_score: 480
- id: survival-simulator
  title: Survival Simulator
  skill: resilience
  max_score: 1000
  score_step: 1
  target_score: 700
- id: who-am-i
  title: Who Am I
  skill: empathy
  max_score: 500
  score_step: 10
  target_score: 320
- id: sector-sort
  title: Sector Sort
  skill: problem_solving
  max_score: 800
  score_step: 10
  target_score: 600
- id: route-builder
  title: Route Builder
  skill: creativity
  max_score: 600
  score_step: 5
  target_score: 500
- id: tool-match
  title: Tool Match
  skill: resilience
  max_score: 600
  score_step: 15
  target_score: 480
- id: cv-doctor
  title: CV Doctor
  skill: communication
  max_score: 450
  score_step: 10
  target_score: 350
- id: inbox-rush
  title: Inbox Rush
  skill: teamwork
  max_score: 480
  score_step: 10
  target_score: 400
- id: scam-spotter
  title: Scam Spotter
  skill: problem_solving
  max_score: 500
  score_step: 1
  target_score: 420
- id: jargon-buster
  title: Jargon Buster
  skill: communication
  max_score: 600
  score_step: 1
  target_score: 480
- id: robot-route
  title: Robot Route
  skill: problem_solving
  max_score: 1250
  score_step: 50
  target_score: 600
- id: market-stall
  title: Market Stall
  skill: creativity
  max_score: 1500
  score_step: 1
  target_score: 380
