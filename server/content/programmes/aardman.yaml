employer_id: aardman
title: Five seconds of pigeon
role: Assistant animator
art: clapper_board
brief: Plan and shoot one stop-motion shot in which a pigeon steals a chip.
skills: [creativity, resilience]
career_ids:
  - animator
  - film-director
  - vfx-artist
  - camera-operator
  - video-editor
  - illustrator
  - artist
host:
  name: Theo
  role: Animation director
  art: man_artist_light_skin_tone
steps:
  - scene: 'Here’s your star: a clay pigeon called Maureen. She sees a chip, checks that nobody’s looking and grabs it. No words. The audience has to see her think.'
  - order: How does a shot get made?
    items:
      - Write the script
      - Draw the storyboard
      - Time the drawings to sound
      - Animate the puppet
      - Add final music and effects
    explanation: The timed drawings are called an animatic. Changing a sketch takes minutes, but reshooting takes days.
  - read: How many poses do you need?
    document:
      title: Shot sheet
      lines:
        - 'Length: 5 seconds'
        - 'Film speed: 24 frames a second'
        - Each pose is held for 2 frames
    correct: '60'
    incorrect:
      - '120'
      - '48'
    explanation: 5 × 24 is 120 frames, and each pose fills two. That’s called shooting on twos, and it could be several days’ work.
  - sort: Pick the camera shot for each moment.
    groups:
      Wide shot:
        - Showing the whole seafront
        - Showing how far away the chip is
      Close-up:
        - Her eyes sliding sideways
        - A drop of vinegar falling
    explanation: Wide shots tell us where we are. Close-ups tell us what matters and how someone feels.
  - quiz: The grab happens so fast that test viewers miss it. What do you add?
    correct: A pull back just before she lunges
    incorrect:
      - A caption explaining what she did
      - More seagulls moving in the background
    explanation: It’s called anticipation. A small move the opposite way tells the eye where to look.
  - choice: Forty poses in, you knock a lamp. The shadows have shifted.
    best:
      text: Stop and get the lighting crew
      outcome: They match it against your last frame. You lose twenty minutes.
    fair:
      text: Nudge it back by eye
      outcome: It’s close, but the flicker takes someone a day to fix on a computer.
    poor:
      text: Carry on, because nobody will notice
      outcome: On the big screen the light jumps. The shot has to be done again.
  - write: Describe three poses that show Maureen feeling guilty.
    model_answer: She freezes with her cheeks bulging. Her eyes slide slowly towards the camera. Then she sinks her head into her feathers and pushes the empty wrapper away with one foot.
    criteria:
      - Actions that we can see
      - Uses her eyes or posture
      - Has a pause or change of speed
ending: Your five seconds get the biggest laugh at the morning screening.
