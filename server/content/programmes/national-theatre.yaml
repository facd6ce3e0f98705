employer_id: national-theatre
title: Opening night
role: Assistant stage manager
art: performing_arts
brief: Bring actors, musicians and designers together to get a shipwreck on stage.
skills: [teamwork, creativity]
career_ids:
  - stage-manager
  - actor
  - dancer
  - musician
  - sound-engineer
  - events-manager
host:
  name: Lola
  role: Stage manager
  art: woman_artist_dark_skin_tone
steps:
  - scene: We open a new play about a shipwreck on Thursday. Twelve actors and a band are on stage, and far more people are behind it. We’re the ones who join them all up.
  - sort: The director had ideas in rehearsal. Who needs each note?
    groups:
      Costume:
        - The captain’s coat needs a pocket
        - Ana must be able to dance in her boots
      Props:
        - The map gets torn every night
        - The lantern must survive a drop
      Sound:
        - Thunder starts two lines earlier
    explanation: One small idea can make work for several departments. Torn every night means a new map for every show.
  - write: There’s no budget for real water. How would you create a storm at sea?
    model_answer: The actors stretch a huge grey silk across the stage and whip it higher as the drums build. One lantern swings overhead, and everyone leans together as if the deck has tipped.
    criteria:
      - Uses sound, light or movement
      - Could be repeated every night
      - Lets the audience imagine
  - order: Put the production in order.
    items:
      - Read-through
      - Rehearsals
      - Technical rehearsal
      - Dress rehearsal
      - Previews, then press night
    explanation: The tech is the slow one, where every light, sound and scene change is fitted together.
  - read: How can she make her entrance?
    document:
      title: Ana’s quick change
      lines:
        - 'Time off stage: 45 seconds'
        - 'Walk to the dressing room: 20 seconds each way'
        - 'Change of costume: 30 seconds'
    correct: Change in the wings
    incorrect:
      - Run to the dressing room and back
      - Cut the change to 20 seconds
    explanation: The walk alone takes 40 seconds. A booth by the stage, with a dresser ready, leaves 15 to spare.
  - choice: Mid-show, the lantern smashes. Barefoot dancers enter in two minutes.
    best:
      text: Tell Lola on the headset right away
      outcome: She stretches the blackout while the crew sweep, and the band repeats eight bars.
    fair:
      text: Whisper to the dancers to avoid that side
      outcome: Most hear you. The last one doesn’t, and only just misses the pieces.
    poor:
      text: Say nothing, because the show must go on
      outcome: A dancer cuts her foot, and the show stops after all.
  - quiz: Lola says, “Lighting cue 52, stand by.” When does the operator press the button?
    correct: On the word “go”
    incorrect:
      - As soon as they are ready
      - When the actor looks up at them
    explanation: One voice calls every cue, so light, sound and scenery move at the same instant.
ending: The storm gets a gasp, the cast take three bows and nobody out front knows about the lantern.
