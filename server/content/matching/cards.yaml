- id: fix-bike
  interest: realistic
  art: bicycle
  text: Take a bike apart and get it working again

- id: design-cover
  interest: artistic
  art: artist_palette
  text: Design the cover for a new album

- id: teach-swimming
  interest: social
  art: person_swimming_medium_skin_tone
  text: Help a nervous child learn to swim

- id: test-river
  interest: investigative
  art: test_tube
  text: Run tests to find out what is polluting a river

- id: run-stall
  interest: enterprising
  art: shopping_bags
  text: Start a stall and win your first customers

- id: plan-budget
  interest: conventional
  art: abacus
  text: Keep track of every pound in a club’s budget

- id: listen-friend
  interest: social
  art: hot_beverage
  text: Listen to someone who is having a hard week

- id: build-treehouse
  interest: realistic
  art: carpentry_saw
  text: Build a treehouse with real tools

- id: sort-collection
  interest: conventional
  art: card_index_dividers
  text: Put a jumbled collection into perfect order

- id: write-story
  interest: artistic
  art: fountain_pen
  text: Invent characters and write their story

- id: captain-team
  interest: enterprising
  art: trophy
  text: Captain a team and make the big calls

- id: study-planet
  interest: investigative
  art: telescope
  text: Work out what a distant planet is made of

- id: perform-stage
  interest: artistic
  art: performing_arts
  text: Act, dance or play music for an audience

- id: win-debate
  interest: enterprising
  art: megaphone
  text: Win a room over to your side in a debate

- id: work-outdoors
  interest: realistic
  art: tractor
  text: Spend all day outside with plants or animals

- id: crack-code
  interest: investigative
  art: puzzle_piece
  text: Stick with a tough puzzle until you crack it

- id: spot-mistakes
  interest: conventional
  art: magnifying_glass_tilted_left
  text: Check a document and catch every mistake

- id: care-patient
  interest: social
  art: adhesive_bandage
  text: Look after someone until they feel better

- id: study-brain
  interest: investigative
  art: brain
  text: Read up on why our brains need sleep

- id: plan-timetable
  interest: conventional
  art: spiral_calendar
  text: Make the timetable and checklist for a big trip

- id: explain-homework
  interest: social
  art: books
  text: Explain something until a classmate gets it

- id: pitch-idea
  interest: enterprising
  art: rocket
  text: Pitch your idea to people who could fund it

- id: drive-machine
  interest: realistic
  art: building_construction
  text: Learn to control a crane or a digger

- id: make-film
  interest: artistic
  art: clapper_board
  text: Make a short film in a style all of your own
