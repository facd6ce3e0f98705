# max_score and score_step define the scores that the rules can produce; the server refuses the others.
# A play earns the full reward from target_score upwards.
- id: higher-or-lower
  skill: problem_solving
  max_score: 50
  score_step: 1
  target_score: 10
- id: salary-or-bluff
  skill: problem_solving
  max_score: 500
  score_step: 10
  target_score: 300
- id: sixty-second-ceo
  skill: leadership
  max_score: 1500
  score_step: 1
  target_score: 650
- id: survival-simulator
  skill: resilience
  max_score: 1000
  score_step: 1
  target_score: 800
- id: who-am-i
  skill: empathy
  max_score: 500
  score_step: 10
  target_score: 320
- id: sector-sort
  skill: problem_solving
  max_score: 800
  score_step: 10
  target_score: 600
- id: route-builder
  skill: creativity
  max_score: 600
  score_step: 5
  target_score: 500
- id: tool-match
  skill: resilience
  max_score: 600
  score_step: 15
  target_score: 480
- id: cv-doctor
  skill: communication
  max_score: 450
  score_step: 10
  target_score: 350
- id: inbox-rush
  skill: teamwork
  max_score: 480
  score_step: 10
  target_score: 400
- id: scam-spotter
  skill: problem_solving
  max_score: 500
  score_step: 1
  target_score: 420
- id: jargon-buster
  skill: communication
  max_score: 600
  score_step: 1
  target_score: 480
- id: robot-route
  skill: problem_solving
  max_score: 1250
  score_step: 50
  target_score: 600
- id: market-stall
  skill: creativity
  max_score: 2500
  score_step: 1
  target_score: 350
