# rows: S start (facing east), P parcel, # shelf, . floor. Levels unlock in this order.
# target_block_count is the length of a known solution; a loop counts as one block plus its body.
- name: First delivery
  tip: A program is a list of steps, run in order.
  target_block_count: 3
  rows:
    - '####'
    - S..P
    - '####'
- name: Round the corner
  tip: A turn spins the robot on the spot.
  target_block_count: 5
  rows:
    - S..#
    - '##.#'
    - '##P#'
- name: The long aisle
  tip: A loop repeats the steps inside it.
  target_block_count: 2
  rows:
    - '#######'
    - S.....P
    - '#######'
- name: Two aisles
  tip: A program can have more than one loop.
  target_block_count: 5
  rows:
    - S...P
    - '####.'
    - '####.'
    - '####.'
    - '####P'
- name: Staircase
  tip: Look for a pattern that repeats.
  target_block_count: 5
  rows:
    - S.###
    - '#..##'
    - '##P.#'
    - '###..'
    - '####P'
- name: Lap of the floor
  tip: A turn can go inside a loop too.
  target_block_count: 5
  rows:
    - S..P
    - .##.
    - .##.
    - P..P
- name: Going up
  tip: The same pattern can work in a mirror.
  target_block_count: 6
  rows:
    - '######P'
    - '####...'
    - '##..P##'
    - S..####
- name: There and back
  tip: Big problems are small problems joined together.
  target_block_count: 8
  rows:
    - S....P
    - '#####.'
    - P....P
- name: Hook
  tip: Start with the part that repeats.
  target_block_count: 9
  rows:
    - S.####
    - '#..###'
    - '##P.##'
    - '###..#'
    - P...P#
- name: Windmill
  tip: Follow one arm, then see whether the rest match.
  target_block_count: 8
  rows:
    - '#S..#'
    - .P#.P
    - .###.
    - P.#..
    - '#..P#'
- name: Mountain
  tip: When the pattern changes, start a new loop.
  target_block_count: 10
  rows:
    - '###.P##'
    - '##....#'
    - '#P.##..'
    - S.####P
- name: Spiral
  tip: The same pattern comes in two sizes.
  target_block_count: 10
  rows:
    - S...P
    - '####.'
    - ..P#.
    - .###.
    - P...P
