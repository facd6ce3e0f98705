- id: warmed-up
  name: Warmed Up
  description: Play 3 arcade rounds.
  art: joystick
  district: arcade
  rule: { activity: arcade_game_played, count: 3 }
- id: pier-regular
  name: Pier Regular
  description: Play 25 arcade rounds.
  art: admission_tickets
  district: arcade
  rule: { activity: arcade_game_played, count: 25 }
- id: game-hopper
  name: Game Hopper
  description: Try 7 different arcade games.
  art: game_die
  district: arcade
  rule: { activity: arcade_game_played, count: 7, distinct: true }
- id: full-house
  name: Full House
  description: Try all 14 arcade games.
  art: ferris_wheel
  district: arcade
  rule: { activity: arcade_game_played, count: 14, distinct: true }
- id: scam-proof
  name: Scam-proof
  description: Play Scam Spotter 3 times.
  art: shield
  district: arcade
  rule: { activity: arcade_game_played, ref_id: scam-spotter, count: 3 }
- id: robot-tamer
  name: Robot Tamer
  description: Play Robot Route 5 times.
  art: robot
  district: arcade
  rule: { activity: arcade_game_played, ref_id: robot-route, count: 5 }
