employer_id: national-trust
title: Bring back the meadow
role: Assistant ranger
art: butterfly
brief: Work out why a hay meadow is losing its wildlife, and agree a plan with the farmer.
skills: [teamwork, problem_solving]
career_ids:
  - countryside-ranger
  - ecologist
  - farmer
  - environmental-consultant
  - gardener
  - zoologist
host:
  name: Fern
  role: Area ranger
  art: woman_farmer_medium_dark_skin_tone
steps:
  - scene: This field used to hum with insects. Now it’s mostly grass. Conservation is part science, part hard graft and part getting on with the neighbours.
  - quiz: You’re surveying plants with a square frame called a quadrat. Where do you put it?
    correct: At randomly chosen points
    incorrect:
      - Wherever the flowers look best
      - Near the gate, to avoid trampling
    explanation: Choosing the pretty patches would make the meadow seem healthier than it is.
  - read: 'The farm diary says: Year 2, new fence. Year 3 autumn, fertiliser started. Year 5, new footpath. What’s the best suspect?'
    chart:
      style: line
      title: Kinds of plant found
      unit: species
      points:
        - { label: Year 1, value: 24 }
        - { label: Year 2, value: 23 }
        - { label: Year 3, value: 24 }
        - { label: Year 4, value: 16 }
        - { label: Year 5, value: 11 }
    correct: The fertiliser
    incorrect:
      - The new footpath
      - The fence
    explanation: The fall begins just after it. Rich soil lets a few strong grasses crowd out everything else.
  - order: Plan the meadow’s year, starting in spring.
    items:
      - Take the sheep off so that plants can grow
      - Let the flowers set seed
      - Cut the hay and carry it away
      - Graze the regrowth in autumn
    explanation: Removing the hay slowly lowers the soil’s richness. A meadow needs farming, or it turns to scrub.
  - choice: The tenant farmer says that without fertiliser he won’t have enough hay for winter.
    best:
      text: Go through the sums with him and look for a grant
      outcome: A nature payment covers the gap, and he knows where orchids used to grow.
    fair:
      text: Offer to try it on one corner only
      outcome: He agrees. It’s a start, though too small for many insects.
    poor:
      text: Tell him that wildlife matters more than his sheep
      outcome: He stops answering your calls, and nothing changes.
  - sort: Volunteers are coming in May. What can they do?
    groups:
      Good for May:
        - Count butterflies
        - Mend the gate
      Wait for winter:
        - Cut back the hedge
        - Plant bare-root trees
    explanation: Birds nest in hedges in spring and their nests are protected by law. Bare-root trees move best while they’re dormant.
  - write: Write a sign that makes dog walkers want to stay on the path.
    model_answer: Skylarks are raising chicks on the ground, just a few steps from you. Please keep to the path with your dog on a lead until August. Listen, and you might hear one singing overhead!
    criteria:
      - Gives the reason
      - Asks for one clear thing
      - Sounds friendly
ending: Two summers later the survey finds 17 kinds of plant, and skylarks are nesting again.
