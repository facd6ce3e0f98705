employer_id: sumo-digital
title: Fix level three
role: Game designer
art: video_game
brief: Players keep quitting a new platform game at the same spot. Find out why and redesign it.
skills: [creativity, problem_solving]
career_ids:
  - games-developer
  - games-tester
  - ux-designer
host:
  name: Ash
  role: Lead designer
  art: person_red_hair
steps:
  - scene: Our game stars a moth with a lantern. We love level three. Playtesters hate it. When that happens the players are right, so let’s see where it hurts.
  - read: Where is the game losing people?
    chart:
      style: bar
      title: Testers who reached each point
      unit: players
      points:
        - { label: Start, value: 40 }
        - { label: Caves, value: 38 }
        - { label: Bridge, value: 36 }
        - { label: Tower, value: 14 }
        - { label: Boss, value: 13 }
    correct: Between bridge and tower
    incorrect:
      - Between the caves and the bridge
      - At the boss
    explanation: 22 of 36 players gave up there. Data shows you where the problem is. Watching people play shows you why.
  - choice: The bridge needs a glide move that players have never used, and one slip restarts the level.
    best:
      text: Add a safe spot to learn gliding first
      outcome: Players discover it for themselves and feel clever on the bridge.
    fair:
      text: Pause the game with a box of instructions
      outcome: Some read it. Most tap straight past and fall.
    poor:
      text: Remove the gaps so that nobody can fall
      outcome: Everyone finishes, and nobody remembers the level.
  - order: Arrange the new level so that it teaches gliding.
    items:
      - A small gap with soft ground below
      - A wider gap over a real drop
      - Gaps with a crosswind
      - A chase that uses all of it
    explanation: Introduce, develop, twist, test. Each challenge builds on what the player has just learned.
  - sort: The testers found bugs too, and there’s one week left. Sort them.
    groups:
      Must fix:
        - Save file vanishes after the boss
        - Moth gets stuck in a wall for good
      Can wait:
        - One leaf flickers
        - Footsteps are slightly loud in the caves
    explanation: Teams rank bugs by how badly they hurt and how often. Anything that loses progress goes to the top.
  - quiz: Safe platforms are green and crumbling ones are red. What helps colour-blind players?
    correct: Add cracks to the crumbling ones
    incorrect:
      - Make the red and the green much brighter
      - Explain the colours on the loading screen
    explanation: A shape or a sound carries the message without colour, and makes it clearer for everyone.
  - write: Pitch one new twist on gliding to the team.
    model_answer: Chimneys puff warm air that lifts the moth, but only every three seconds. Players already know how to glide, so now they learn timing. We can reuse the crosswind code.
    criteria:
      - Says what the player does
      - Says why it’s fun
      - Is small enough to build
ending: In the next playtest nearly everyone crosses the bridge, and several replay it for fun.
