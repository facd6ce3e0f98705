# Houses: 1 Ember (makers), 2 Tide (helpers), 3 Grove (thinkers), 4 Gale (leaders).
- id: island
  art: desert_island
  text: Your class is stranded on an island. What are you doing in the first hour?
  options:
    - id: a
      house_id: 4
      text: Getting everyone together to agree a plan
    - id: b
      house_id: 1
      text: Building a shelter out of whatever washed up
    - id: c
      house_id: 3
      text: Working out where we are from the sun and tides
    - id: d
      house_id: 2
      text: Checking that nobody is hurt or panicking
- id: group-chat
  art: mobile_phone
  text: Who are you in the group chat?
  options:
    - id: a
      house_id: 2
      text: The one people message when they need to talk
    - id: b
      house_id: 3
      text: The fact-checker. Source, please?
    - id: c
      house_id: 4
      text: The reason any plan actually happens
    - id: d
      house_id: 1
      text: The maker of the edits and memes
- id: superpower
  art: high_voltage
  text: Pick a superpower. No swaps.
  options:
    - id: a
      house_id: 1
      text: Anything I draw becomes real
    - id: b
      house_id: 4
      text: People believe in themselves when I speak
    - id: c
      house_id: 2
      text: I can heal anyone with a high five
    - id: d
      house_id: 3
      text: I know the answer to any one question a day
- id: game
  art: video_game
  text: New game, open world. Where do you head first?
  options:
    - id: a
      house_id: 3
      text: To the puzzle that nobody online has cracked
    - id: b
      house_id: 2
      text: Off to revive my teammates. Again
    - id: c
      house_id: 1
      text: Straight to build mode
    - id: d
      house_id: 4
      text: To start a squad and take on the boss
- id: money
  art: money_bag
  text: 'Your school gives you £1,000 and one rule: make it count.'
  options:
    - id: a
      house_id: 2
      text: Start a free breakfast club
    - id: b
      house_id: 1
      text: Kit out a studio for music, art and 3D printing
    - id: c
      house_id: 4
      text: Put on a festival and double the money
    - id: d
      house_id: 3
      text: Send a camera up on a weather balloon
- id: rabbit-hole
  art: popcorn
  text: You meant to watch one video. An hour later you are watching...
  options:
    - id: a
      house_id: 4
      text: An underdog team pulling off the comeback
    - id: b
      house_id: 3
      text: What would happen if you fell into a black hole
    - id: c
      house_id: 2
      text: A rescued puppy finding a home
    - id: d
      house_id: 1
      text: Someone turning an old van into a house
- id: show
  art: performing_arts
  text: The school show opens in an hour and it is all going wrong. You...
  options:
    - id: a
      house_id: 3
      text: Trace why the lights keep cutting out
    - id: b
      house_id: 1
      text: Rebuild the broken set with tape and cardboard
    - id: c
      house_id: 4
      text: Grab the clipboard and give everyone a job
    - id: d
      house_id: 2
      text: Talk the lead actor out of hiding in the toilets
- id: headline
  art: newspaper
  text: It is 20 years from now and you are in the news. What is the headline?
  options:
    - id: a
      house_id: 1
      text: The invention that everybody wants
    - id: b
      house_id: 2
      text: The person who changed a thousand lives
    - id: c
      house_id: 3
      text: Century-old mystery finally solved
    - id: d
      house_id: 4
      text: From one small idea to a worldwide movement
