employer_id: toni-and-guy
title: From dark brown to silver
role: Apprentice stylist
art: scissors
brief: Guide a client who wants a dramatic change, using chemistry, tact and a good eye.
skills: [creativity, communication]
career_ids:
  - hairdresser
  - barber
  - beauty-therapist
host:
  name: Remy
  role: Colour specialist
  art: man_curly_hair
steps:
  - scene: Tasha has brought a photo of silver hair and wants it for a wedding next week. In hair and beauty, the most important ten minutes come before you pick up a single tool.
  - read: What rules out any colour today?
    document:
      title: Consultation card
      lines:
        - 'Age: 24'
        - 'Natural colour: mid brown'
        - 'History: dark box dye for three years'
        - 'Ends: dry, snap when stretched'
        - 'Allergy alert test: none on record'
    correct: No allergy test
    incorrect:
      - Her natural colour
      - Her age
    explanation: Hair dye can cause severe reactions. The test is done at least 48 hours ahead, even for people who have coloured before.
  - choice: A test strand turns orange and goes stretchy. Silver in one visit would wreck her hair.
    best:
      text: Show her the strand and offer caramel as a first stage
      outcome: She’s disappointed for a moment, then excited. Seeing it for herself convinced her.
    fair:
      text: Tell her that it can’t be done
      outcome: It’s true, but she leaves to try it at home.
    poor:
      text: Go ahead, because the client is always right
      outcome: Her hair breaks off at the basin, days before the wedding.
  - quiz: Her lightened hair is a little too orange. Which toner cancels that?
    correct: Blue
    incorrect:
      - Red
      - Gold
    explanation: Opposites on the colour wheel neutralise each other. Blue calms orange and violet calms yellow.
  - read: How much developer do you add?
    document:
      title: Mixing instructions
      lines:
        - 'Ratio: 1 part colour to 1.5 parts developer'
        - 'Colour in the bowl: 40 g'
    correct: 60 g
    incorrect:
      - 41.5 g
      - 100 g
    explanation: 40 × 1.5 is 60 g. Colourists weigh everything and record it, so they can match the shade next time.
  - sort: Reset your station for the next client.
    groups:
      Clean and disinfect:
        - Combs
        - Scissors
        - Section clips
      Throw away:
        - Used gloves
        - A used razor blade, in the sharps bin
    explanation: Tools pass from head to head, so hygiene protects every client. Gloves protect your own skin from dermatitis.
  - write: Give Tasha her aftercare advice.
    model_answer: Wash it in cool water with a shampoo for coloured hair, and use a mask once a week. Always use heat protection, and please, no box dye! Come back in eight weeks and we’ll see if it’s strong enough to go lighter.
    criteria:
      - Easy to follow
      - Suits her damaged ends
      - Says when to return
ending: Tasha leaves with glossy caramel waves, a plan for going lighter and her next visit booked.
