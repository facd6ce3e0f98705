employer_id: football-association-of-wales
title: Match week
role: Assistant coach and analyst
art: soccer_ball
brief: Prepare an under-17 squad for Saturday using data, good training and good judgement.
skills: [leadership, teamwork]
career_ids:
  - sports-coach
  - footballer
  - sports-scientist
  - athlete
  - pe-teacher
  - personal-trainer
host:
  name: Rhian
  role: Youth team coach
  art: woman_bouncing_ball_medium_skin_tone
steps:
  - scene: We keep throwing away leads, and the players think it’s bad luck. Saturday is ninety minutes, but matches are mostly won in the week before.
  - read: Which idea is most worth checking on the video?
    chart:
      style: bar
      title: Goals conceded this season
      unit: goals
      points:
        - { label: 0-30 min, value: 3 }
        - { label: 31-60 min, value: 4 }
        - { label: 61-90 min, value: 13 }
    correct: We tire and lose our shape
    incorrect:
      - Our warm-up is too short
      - Our goalkeeper is poor at penalties
    explanation: 13 of 20 goals came late. The numbers tell you which clips to watch, and they show midfielders no longer tracking back.
  - order: Plan Tuesday’s session.
    items:
      - Warm up
      - Practise defending in pairs
      - Play a small game protecting a lead
      - Cool down and review
    explanation: Build from a simple skill to something like the real match, so that players practise making decisions.
  - read: Who needs a lighter week?
    document:
      title: Minutes played in the last 7 days
      lines:
        - 'Mali: 90, feels fresh'
        - 'Efa: 260 for school, club and county, sore shins'
        - 'Jas: 45, feels fresh'
        - 'Seren: 120, slept well'
    correct: Efa
    incorrect:
      - Jas
      - Seren
    explanation: A heavy load plus pain is how overuse injuries begin. Rest is part of an athlete’s training, so she sees the physio.
  - choice: On Saturday your captain, Seren, clashes heads. She’s dizzy but begs to stay on.
    best:
      text: Take her off for the rest of the day
      outcome: If in doubt, sit them out. She’s assessed and begins a gradual return.
    fair:
      text: Take her off, but say she might go back on
      outcome: Off is right, but a player with suspected concussion can’t return that day.
    poor:
      text: Give her five minutes to run it off
      outcome: A second knock to a concussed brain can be fatal. The medic overrules you.
  - sort: What will help from the touchline?
    groups:
      Useful:
        - Jas, stay close to number 8
        - Good recovery run, Mali
      Just noise:
        - Come on, concentrate!
        - Referee, that’s a joke!
    explanation: Tired players can use one short, specific instruction. They also copy how you treat officials.
  - write: It’s half-time and 1–1. Give your team talk.
    model_answer: 'Get a drink and breathe. You’re winning the ball well out wide, so keep that up. One job this half: when we lose it, midfield sprints back together, like on Tuesday. You’re ready for this.'
    criteria:
      - One thing that’s going well
      - One clear instruction
      - Ends with belief
ending: It ends 2–1, with no late goal conceded. Seren is back three weeks later, fully fit.
