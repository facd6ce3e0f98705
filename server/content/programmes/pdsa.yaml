employer_id: pdsa
title: Biscuit ate the brownies
role: Student veterinary nurse
art: dog
brief: Sort the morning’s calls, treat a poisoned spaniel and support his worried owner.
skills: [empathy, problem_solving]
career_ids:
  - veterinary-nurse
  - vet
  - animal-care-worker
host:
  name: Sam
  role: Vet
  art: man_health_worker_medium_light_skin_tone
steps:
  - scene: Our patients can’t tell us what’s wrong, and each comes with a worried human. You need to be good with both. The phones are already going.
  - sort: Which animals need to come in right now?
    groups:
      Emergency:
        - A male cat straining but unable to wee
        - A rabbit that has stopped eating
        - A spaniel that ate dark chocolate
      Book a visit:
        - A dog with an itchy ear
        - A kitten due its vaccination
    explanation: A blocked bladder or a rabbit’s stalled gut can kill within a day. Sorting by urgency is called triage.
  - read: What dose has he had?
    document:
      title: 'Poison check: Biscuit'
      lines:
        - 'Weight: 10 kg'
        - 'Dark chocolate eaten: 100 g, an hour ago'
        - 'Toxin in this chocolate: 5 mg in each gram'
        - 'Treat if over: 20 mg for each kg of dog'
    correct: 50 mg per kg
    incorrect:
      - 5 mg per kg
      - 500 mg per kg
    explanation: 100 × 5 is 500 mg, shared over 10 kg. That’s well above the line. The toxin, theobromine, upsets a dog’s heart.
  - choice: Biscuit is backed into a corner, licking his lips and showing the whites of his eyes.
    best:
      text: Crouch side-on and let him come to you
      outcome: He creeps over for a sniff, and you can hold him gently for the vet.
    fair:
      text: Ask his owner to lift him on to the table
      outcome: It works, but he’s trembling and his heart rate is hard to judge.
    poor:
      text: Reach over and grab his collar quickly
      outcome: He snaps. Those signals meant that he was frightened.
  - order: Put his treatment in order.
    items:
      - Weigh and examine him
      - The vet gives an injection to make him sick
      - Feed charcoal to soak up what’s left
      - Monitor his heart overnight
    explanation: Doses depend on weight, so that comes first. Charcoal given before the injection would come straight back up.
  - read: Sam wants it under 120. When was that first recorded?
    chart:
      style: line
      title: Biscuit’s heart rate
      unit: beats a minute
      points:
        - { label: '12:00', value: 168 }
        - { label: '16:00', value: 156 }
        - { label: '20:00', value: 132 }
        - { label: '00:00', value: 112 }
        - { label: '04:00', value: 96 }
    correct: Midnight
    incorrect:
      - '20:00'
      - 04:00
    explanation: It was 112 at midnight and kept falling. Overnight checks like these are a big part of veterinary nursing.
  - write: His owner says, “It’s all my fault.” What do you say?
    model_answer: Spaniels are expert thieves, and you rang us straight away, which is what helped him most. Keep chocolate, grapes and raisins in a high cupboard, and call us if he’s sick or restless.
    criteria:
      - Kind, with no blame
      - One way to prevent it
      - What to watch for
ending: Biscuit goes home the next morning, wagging and not at all sorry.
